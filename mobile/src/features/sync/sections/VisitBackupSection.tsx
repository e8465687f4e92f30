import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { useBackupState } from '@/data/sync/useBackupState';
import { useDisplaced } from '@/data/visits/useDisplaced';
import type { LocalVisit } from '@/data/visits/visitStore';
import { useRejectionReason } from '../hooks/useRejectionReason';
import { useSendVisitAgain } from '../hooks/useSendVisitAgain';
import { BackupStopped } from './BackupStopped';
import { DisplacedCard } from './DisplacedCard';

/** Why one visit is not backed up, and its displaced notes. Usually that is nothing. */
export function VisitBackupSection({ visit }: { visit: LocalVisit }): ReactNode {
  const { t } = useTranslation();
  const reasonOf = useRejectionReason();
  const state = useBackupState()(visit.overallState);
  const resend = useSendVisitAgain(visit.id);
  const notes = useDisplaced().find((displaced) => displaced.visit.id === visit.id)?.notes ?? [];

  return (
    <>
      {state === 'stopped' && <BackupStopped />}
      {visit.syncState === 'failed' && (
        <Banner kind="error" glyph={CircleAlert} message={reasonOf(visit.syncError)}>
          <Button kind="secondary" label={t('retry')} onPress={() => resend.mutate()} />
        </Banner>
      )}
      <FailureBanner error={resend.error} />
      {notes.map((note) => (
        <DisplacedCard key={note.editId} displaced={{ visit, notes: [note], photoIds: [] }} />
      ))}
    </>
  );
}
