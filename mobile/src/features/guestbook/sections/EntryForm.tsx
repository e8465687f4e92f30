import { EntryRefusal } from '@castles/core/api/guestbook';
import { ENTRY_LIMITS, ENTRY_RULE } from '@castles/core/models/guestbook';
import { hasOffensiveWord } from '@castles/core/wordFilter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OneFieldForm } from '@/components/ui/OneFieldForm';
import { Words } from '@/components/ui/Words';
import type { Draft } from '@/data/drafts/useDraft';
import { useWithAccount } from '@/data/session/useIntent';
import { CallFailure } from '@/services/api/failure';
import { askToConfirm } from '@/services/feedback/dialogs';
import { showToast } from '@/services/feedback/toasts';
import { useDisplayName, useEntryWriting } from '../hooks/useGuestbook';

const REFUSALS = Object.keys(EntryRefusal) as (keyof typeof EntryRefusal)[];

interface EntryFormProps {
  visitId: string;
  monumentId: string;
  draft: Draft<string>;
  autoFocus: boolean;
}

export function EntryForm({ visitId, monumentId, draft, autoFocus }: EntryFormProps): ReactElement {
  const { t } = useTranslation(['guestbook', 'common']);
  const name = useDisplayName();
  const { mutate, isPending, error } = useEntryWriting(monumentId, visitId, () => {
    draft.clear();
    showToast(t('published'));
  });
  const publish = useWithAccount<string>(`publishEntry:${visitId}`, mutate);
  const refusal = REFUSALS.find((each) => error instanceof CallFailure && error.code === EntryRefusal[each]);
  const hasText = Boolean(draft.value?.trim());

  function askToDiscard(): void {
    const question = {
      title: t('discardQuestion'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      isDestructive: true,
    };
    void askToConfirm(question).then((isYes) => isYes && draft.clear());
  }

  return (
    <Card>
      <Words kind="meta" tone="muted">
        {t('publicHint', { name })}
      </Words>
      <OneFieldForm
        isMultiline
        autoFocus={autoFocus}
        label={t('field')}
        initial={draft.value}
        maxCharacters={ENTRY_RULE.maxCharacters}
        blankError={t('blank')}
        refuse={(text) => (hasOffensiveWord(text) ? t('offensive') : undefined)}
        submitLabel={t('publish')}
        isBusy={isPending}
        onChange={draft.set}
        onSubmit={publish}
      />
      {refusal ? (
        <Banner kind="error" message={t(`refusal.${refusal}`, ENTRY_LIMITS)} />
      ) : (
        <FailureBanner error={error ?? draft.error} />
      )}
      <Button
        kind="plain"
        label={hasText ? t('discard') : t('common:cancel')}
        onPress={hasText ? askToDiscard : draft.clear}
      />
    </Card>
  );
}
