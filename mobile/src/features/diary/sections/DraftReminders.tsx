import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/ui/LinkRow';
import { Route } from '@/constants/routes';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useDraft, useVisitsWithDraft } from '@/data/drafts/useDraft';
import { useVisit } from '@/data/visits/diary/useVisit';
import { goTo } from '@/services/navigation/goTo';
import { useNoteDraft } from '../hooks/useNoteDraft';
import { openNoteOf, openVisit } from '../services/openVisit';

interface ReminderProps {
  visitId: string;
  title: string;
  onOpen: (visitId: string) => void;
}

function Reminder({ visitId, title, onOpen }: ReminderProps): ReactNode {
  const visit = useVisit(visitId).data;
  const monument = useCatalogue().byId(visit?.monumentId ?? '');
  if (visit === undefined) return null;
  return <LinkRow glyph={PencilLine} title={title} detail={monument?.name} onPress={() => onOpen(visitId)} />;
}

function UnsavedNote({ visitId }: { visitId: string }): ReactNode {
  const { t } = useTranslation('diary');
  if (!useNoteDraft(visitId).isUnsaved) return null;
  return <Reminder visitId={visitId} title={t('note.unsaved')} onOpen={openNoteOf} />;
}

function UnpublishedEntry({ visitId }: { visitId: string }): ReactNode {
  const { t } = useTranslation('diary');
  if (!useDraft<string>('bookEntry', visitId).value?.trim()) return null;
  return <Reminder visitId={visitId} title={t('unpublished')} onOpen={openVisit} />;
}

function UnfinishedVisit(): ReactNode {
  const { t } = useTranslation('diary');
  if (useDraft('manualVisit').value === undefined) return null;
  return <LinkRow glyph={PencilLine} title={t('unfinished')} onPress={() => goTo(Route.ManualVisit)} />;
}

/** The way back to whatever was typed and not saved. */
export function DraftReminders(): ReactElement {
  return (
    <>
      <UnfinishedVisit />
      {useVisitsWithDraft('note').map((visitId) => (
        <UnsavedNote key={visitId} visitId={visitId} />
      ))}
      {useVisitsWithDraft('bookEntry').map((visitId) => (
        <UnpublishedEntry key={visitId} visitId={visitId} />
      ))}
    </>
  );
}
