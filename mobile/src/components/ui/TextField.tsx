import { countCharacters } from '@castles/core/text';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useReportedTyping } from './unsavedTyping';
import { Words } from './Words';

/** Kept free above the keyboard, so that a field's error and count show too. */
export const ROOM_BELOW_CARET = 48;

interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  error?: string;
  /** Shows a count. Typing past it is allowed and flagged, so that pasted text is never cut. */
  maxCharacters?: number;
}

/** A multiline field grows with its text. */
export function TextField({ label, error, maxCharacters, ...input }: TextFieldProps): ReactElement {
  useReportedTyping(input.value);
  const count = maxCharacters ? countCharacters(input.value) : 0;
  const isOver = count > (maxCharacters ?? Infinity);
  return (
    <View className="gap-1">
      <Words kind="label">{label}</Words>
      <TextInput
        aria-label={label}
        scrollEnabled={!input.multiline}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`rounded-control border px-3 py-2 font-regular text-body text-ink ${input.multiline ? 'min-h-28 web:[field-sizing:content]' : 'min-h-12'} ${error || isOver ? 'border-danger' : 'border-muted'}`}
        {...input}
      />
      <View className="flex-row justify-end gap-3">
        {error ? (
          <Words role="alert" kind="meta" tone="danger" className="flex-1">
            {error}
          </Words>
        ) : null}
        {maxCharacters ? (
          <Words kind="meta" tone={isOver ? 'danger' : 'muted'}>{`${count} / ${maxCharacters}`}</Words>
        ) : null}
      </View>
    </View>
  );
}
