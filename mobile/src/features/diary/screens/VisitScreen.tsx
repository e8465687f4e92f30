import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { MonumentRow } from '@/components/ui/MonumentRow';
import { Page } from '@/components/ui/Page';
import { Heading } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useAccess } from '@/data/plan/useAccess';
import { useVisit } from '@/data/visits/diary/useVisit';
import type { LocalVisit } from '@/data/visits/visitStore';
import { WriteEntryPrompt } from '@/features/guestbook/sections/WriteEntryPrompt';
import { useSyncOnFocus } from '@/features/sync/hooks/useSyncOnFocus';
import { VisitBackupSection } from '@/features/sync/sections/VisitBackupSection';
import { VisitPhotosSection } from '@/features/visitPhotos/sections/VisitPhotosSection';
import { useFormats } from '@/hooks/useFormats';
import type { ScreenProps } from '@/navigation/screenSpec';
import { goTo } from '@/services/navigation/goTo';
import { NoteField } from '../components/NoteField';
import { VisitGone } from '../components/VisitGone';
import { useNoteDraft } from '../hooks/useNoteDraft';
import { OwnVisitsSection } from '../sections/OwnVisitsSection';
import { StrandedEntry } from '../sections/StrandedEntry';
import { VisitActions } from '../sections/VisitActions';
import { VisitCover } from '../sections/VisitCover';
import { VisitFacts } from '../sections/VisitFacts';
import { LockedNote, NoteActions, StrandedNote } from '../sections/VisitNote';

// Both are memoised, so that a keystroke in the note draws nothing else.
const AboveNote = memo(function AboveNote({ visit }: { visit: LocalVisit }): ReactElement {
  const { t } = useTranslation('diary');
  const monument = useCatalogue().byId(visit.monumentId);
  return (
    <>
      {monument && <VisitCover visit={visit} monument={monument} />}
      {monument ? (
        <MonumentRow
          monument={monument}
          isVisited
          onPress={() => goTo(Route.Monument, { id: monument.id })}
        />
      ) : (
        <Heading>{t('unknownMonument')}</Heading>
      )}
      <VisitBackupSection visit={visit} />
    </>
  );
});

const BelowNote = memo(function BelowNote(props: { visit: LocalVisit; mayEdit: boolean }): ReactElement {
  const { visit, mayEdit } = props;
  const monument = useCatalogue().byId(visit.monumentId);
  return (
    <>
      <VisitPhotosSection visitId={visit.id} />
      <VisitFacts visit={visit} monument={monument} />
      <WriteEntryPrompt visitId={visit.id} monumentId={monument?.id ?? visit.monumentId} />
      <OwnVisitsSection monumentId={visit.monumentId} besidesId={visit.id} />
      <VisitActions visitId={visit.id} isMovable={mayEdit && visit.method === 'manual'} />
    </>
  );
});

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactElement {
  const { t } = useTranslation('diary');
  const { id, write } = route.params;
  const formats = useFormats();
  const query = useVisit(id);
  const note = useNoteDraft(id);
  const mayEdit = useAccess().may('manualVisits') || query.data?.method === 'gps';
  // Once only: after signing in the field is mounted anew, and must not take the focus from a book entry.
  const [isToFocus, setToFocus] = useState(write === 'note');
  useSyncOnFocus();

  return (
    <Page
      title={query.data ? formats.visitDayInWords(query.data) : t('visit')}
      footer={query.data && mayEdit && note.isUnsaved && <NoteActions note={note} />}
    >
      <Loaded query={query}>
        {(visit) =>
          visit ? (
            <>
              <AboveNote visit={visit} />
              {mayEdit ? (
                note.isLoaded && (
                  <NoteField
                    note={note.text}
                    autoFocus={isToFocus}
                    onFocus={() => setToFocus(false)}
                    onChange={note.type}
                  />
                )
              ) : (
                <LockedNote saved={visit.note} note={note} />
              )}
              <BelowNote visit={visit} mayEdit={mayEdit} />
            </>
          ) : (
            <>
              <StrandedNote note={note} />
              <StrandedEntry visitId={id} />
              <VisitGone onOpenDiary={() => goTo(Route.Diary)} />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
