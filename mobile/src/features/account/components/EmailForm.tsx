import { emailAddressSchema } from '@castles/core/models/user';
import { useForm } from '@tanstack/react-form';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';

interface EmailFormProps {
  initialEmail: string;
  isSending: boolean;
  onSend: (email: string) => void;
}

export function EmailForm({ initialEmail, isSending, onSend }: EmailFormProps): ReactElement {
  const { t } = useTranslation('account');
  const form = useForm({
    defaultValues: { email: initialEmail },
    onSubmit: ({ value }) => onSend(emailAddressSchema.parse(value.email)),
  });
  const submit = (): void => void (isSending || form.handleSubmit());
  return (
    <View className="gap-2">
      <form.Field name="email" validators={{ onSubmit: emailAddressSchema }}>
        {({ state, handleChange }) => (
          <TextField
            label={t('signIn.email')}
            value={state.value}
            error={state.meta.isValid ? undefined : t('signIn.emailInvalid')}
            onChangeText={handleChange}
            onSubmitEditing={submit}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      </form.Field>
      <Button glyph={Mail} label={t('signIn.sendLink')} isBusy={isSending} onPress={submit} />
    </View>
  );
}
