import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/ui/LinkRow';
import { Route } from '@/constants/routes';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useDraft, useUnsavedNotes } from '@/data/drafts/useDraft';
import { useVisit } from '@/data/visits/diary/useVisit';
import { goTo } from '@/services/navigation/goTo';
import { useNoteDraft } from '../hooks/useNoteDraft';
import { openNoteOf } from '../services/openVisit';

function UnsavedNote({ visitId }: { visitId: string }): ReactNode {
  const { t } = useTranslation('diary');
  const visit = useVisit(visitId).data;
  const monument = useCatalogue().byId(visit?.monumentId ?? '');
  const { isUnsaved } = useNoteDraft(visitId);
  if (visit === undefined || !isUnsaved) return null;
  return (
    <LinkRow
      glyph={PencilLine}
      title={t('note.unsaved')}
      detail={monument?.name}
      onPress={() => openNoteOf(visitId)}
    />
  );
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
      {useUnsavedNotes().map((visitId) => (
        <UnsavedNote key={visitId} visitId={visitId} />
      ))}
    </>
  );
}
