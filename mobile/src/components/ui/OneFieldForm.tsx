import { publicName, publicText, textProblem, tidyText } from '@castles/core/textRules';
import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { TextField } from './TextField';

interface OneFieldFormProps {
  label: string;
  initial?: string;
  maxCharacters: number;
  isMultiline?: boolean;
  autoFocus?: boolean;
  blankError: string;
  /** A further rule: gives the error to show, if the text breaks it. */
  refuse?: (text: string) => string | undefined;
  submitLabel: string;
  isBusy: boolean;
  onChange?: (text: string) => void;
  onSubmit: (text: string) => void;
}

/** A form of one public text that must not be blank. */
export function OneFieldForm(props: OneFieldFormProps): ReactElement {
  const { label, initial = '', maxCharacters, isMultiline, blankError, submitLabel, isBusy } = props;
  const { t } = useTranslation();
  const rule = (isMultiline ? publicText : publicName)(maxCharacters);
  const form = useForm({
    defaultValues: { text: initial },
    onSubmit: ({ value }) => props.onSubmit(tidyText(value.text, rule)),
  });
  const submit = (): void => void (isBusy || form.handleSubmit());

  function problemWith({ value }: { value: string }): string | undefined {
    const text = tidyText(value, rule);
    const problem = textProblem(text, rule);
    if (!problem) return props.refuse?.(text);
    return problem === 'tooLong' ? t('tooLong', { max: maxCharacters }) : blankError;
  }

  return (
    <View className="gap-2">
      <form.Field name="text" validators={{ onSubmit: problemWith }}>
        {(field) => (
          <TextField
            autoFocus={props.autoFocus ?? true}
            label={label}
            multiline={isMultiline}
            maxCharacters={maxCharacters}
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={(text) => {
              field.handleChange(text);
              props.onChange?.(text);
            }}
            onSubmitEditing={isMultiline ? undefined : submit}
          />
        )}
      </form.Field>
      <Button label={submitLabel} isBusy={isBusy} onPress={submit} />
    </View>
  );
}
