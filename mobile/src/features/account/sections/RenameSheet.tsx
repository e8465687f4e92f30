import { DISPLAY_NAME_MAX_CHARACTERS, displayNameSchema } from '@castles/core/models/user';
import { hasOffensiveWord } from '@castles/core/wordFilter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/feedback/Failure';
import { OneFieldForm } from '@/components/ui/OneFieldForm';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { useRename } from '../hooks/useRename';

export function RenameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const rename = useRename(onClose);
  const invalid = t('name.invalid', { max: DISPLAY_NAME_MAX_CHARACTERS });

  function refuse(typed: string): string | undefined {
    if (!displayNameSchema.safeParse(typed).success) return invalid;
    return hasOffensiveWord(typed) ? t('name.offensive') : undefined;
  }

  return (
    <Sheet title={t('name.change')} onClose={onClose}>
      <Words tone="muted">{t('name.about')}</Words>
      <OneFieldForm
        label={t('name.label')}
        initial={name}
        maxCharacters={DISPLAY_NAME_MAX_CHARACTERS}
        blankError={invalid}
        refuse={refuse}
        submitLabel={t('common:save')}
        isBusy={rename.isPending}
        onSubmit={rename.mutate}
      />
      <FailureBanner error={rename.error} />
    </Sheet>
  );
}
