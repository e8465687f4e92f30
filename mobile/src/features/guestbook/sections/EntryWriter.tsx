import { ENTRY_MAX_CHARACTERS } from '@castles/core/models/guestbook';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OneFieldForm } from '@/components/ui/OneFieldForm';
import { Words } from '@/components/ui/Words';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { CallFailure } from '@/services/api/failure';
import { showToast } from '@/services/feedback/toasts';
import { useVisit } from '@/data/visits/diary/useVisit';
import { useOwnAccount } from '@/features/moderation/hooks/useModeration';
import { useDisplayName, useEntryWriting } from '../hooks/useGuestbook';

const REFUSALS = new Map<string | undefined, 'noSuchVisit' | 'alreadyWritten'>([
  ['no_such_visit', 'noSuchVisit'],
  ['already_written', 'alreadyWritten'],
]);

/** The way to an entry for one visit: sign in, wait for the backup, write. */
export function EntryWriter({ visitId, monumentId }: { visitId: string; monumentId: string }): ReactElement {
  const { t } = useTranslation(['guestbook', 'common']);
  const { userId, withAccount } = useOwnAccount();
  const name = useDisplayName();
  const isBackedUp = useVisit(visitId).data?.syncState === 'synced';
  const [isOpen, setOpen] = useState(false);
  // Outlives the form, so that closing it loses nothing.
  const [draft, setDraft] = useState('');
  useLeaveGuard(draft.trim() !== '');
  const { mutate, isPending, error } = useEntryWriting(monumentId, visitId, () => {
    setDraft('');
    setOpen(false);
    showToast(t('published'));
  });

  if (!isOpen) {
    if (userId && !isBackedUp) return <Words tone="muted">{t('notBackedUp')}</Words>;
    return (
      <Button
        kind="secondary"
        glyph={PenLine}
        label={t(userId ? 'write' : 'signInToWrite')}
        onPress={() => withAccount(() => setOpen(true))}
      />
    );
  }
  const refusal = error instanceof CallFailure && REFUSALS.get(error.code);
  return (
    <Card>
      <Words kind="meta" tone="muted">
        {t('publicHint', { name })}
      </Words>
      <OneFieldForm
        isMultiline
        label={t('field')}
        initial={draft}
        maxCharacters={ENTRY_MAX_CHARACTERS}
        blankError={t('blank')}
        submitLabel={t('publish')}
        isBusy={isPending}
        onChange={setDraft}
        onSubmit={mutate}
      />
      {refusal ? <Banner kind="error" message={t(refusal)} /> : <FailureBanner error={error} />}
      <Button kind="plain" label={t('common:cancel')} onPress={() => setOpen(false)} />
    </Card>
  );
}
