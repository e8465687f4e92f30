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
  blankError: string;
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
    onSubmit: ({ value }) => props.onSubmit(tidyText(value.text, rule).trim()),
  });
  const submit = (): void => void (isBusy || form.handleSubmit());

  function problemWith({ value }: { value: string }): string | undefined {
    const problem = textProblem(tidyText(value, rule).trim(), rule);
    if (!problem) return undefined;
    return problem === 'tooLong' ? t('tooLong', { max: maxCharacters }) : blankError;
  }

  return (
    <View className="gap-2">
      <form.Field name="text" validators={{ onSubmit: problemWith }}>
        {(field) => (
          <TextField
            autoFocus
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
