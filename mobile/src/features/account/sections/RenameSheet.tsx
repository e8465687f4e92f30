import { DISPLAY_NAME_MAX_CHARACTERS, displayNameSchema } from '@castles/core/models/user';
import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { Words } from '@/components/ui/Words';
import { useRename } from '../hooks/useRename';

export function RenameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const rename = useRename(onClose);
  const form = useForm({ defaultValues: { name }, onSubmit: ({ value }) => rename.mutate(value.name) });
  const submit = (): void => void form.handleSubmit();
  return (
    <Sheet
      title={t('name.change')}
      onClose={onClose}
      footer={<Button label={t('common:save')} isBusy={rename.isPending} onPress={submit} />}
    >
      <Words tone="muted">{t('name.about')}</Words>
      <form.Field name="name" validators={{ onSubmit: displayNameSchema }}>
        {({ state, handleChange }) => (
          <TextField
            label={t('name.label')}
            value={state.value}
            maxCharacters={DISPLAY_NAME_MAX_CHARACTERS}
            error={state.meta.isValid ? undefined : t('name.invalid', { max: DISPLAY_NAME_MAX_CHARACTERS })}
            onChangeText={handleChange}
            onSubmitEditing={submit}
            autoFocus
            autoCapitalize="words"
            autoComplete="nickname"
            enterKeyHint="done"
          />
        )}
      </form.Field>
      <FailureBanner error={rename.error} />
    </Sheet>
  );
}
