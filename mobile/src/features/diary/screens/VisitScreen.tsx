import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Loaded } from '@/components/feedback/Loaded';
import { Button } from '@/components/ui/Button';
import { MonumentRow } from '@/components/ui/MonumentRow';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Heading, Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { ScreenProps } from '@/navigation/screenSpec';
import { askToConfirm } from '@/services/feedback/dialogs';
import { showToast } from '@/services/feedback/toasts';
import { goBack, goTo } from '@/services/navigation/goTo';
import { useAccess } from '@/data/plan/useAccess';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { WriteEntryPrompt } from '@/features/guestbook/sections/WriteEntryPrompt';
import { useRejectionReason } from '@/features/sync/hooks/useRejectionReason';
import type { LocalVisit } from '@/data/visits/visitStore';
import { VisitPhotosSection } from '@/features/visitPhotos/sections/VisitPhotosSection';
import { NoteField } from '../components/NoteField';
import { VisitFacts } from '../components/VisitFacts';
import { VisitGone } from '../components/VisitGone';
import { useIsGuest } from '@/data/session/useIsGuest';
import { useVisit, useVisitChanges } from '@/data/visits/diary/useVisit';
import { isValidNote } from '@/data/visits/note';

function VisitDetail({ visit }: { visit: LocalVisit }): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const monument = useCatalogue().byId(visit.monumentId);
  const reasonOf = useRejectionReason();
  const isGuest = useIsGuest();
  const { may } = useAccess();
  const { note, removal, resend } = useVisitChanges(visit.id);
  // Undefined until the user types, so that an edit from another phone shows.
  const [draft, setDraft] = useState<string>();
  const isDirty = draft !== undefined && draft.trim() !== (visit.note ?? '');
  useLeaveGuard(isDirty);

  const isManual = visit.method === 'manual';
  const mayEdit = !isManual || may('manualVisits');

  function saveNote(typed: string): void {
    note.mutate(typed, {
      onSuccess(isSaved) {
        setDraft((latest) => (latest === typed ? undefined : latest));
        if (isSaved) showToast(t('note.saved'));
      },
    });
  }

  async function confirmRemoval(): Promise<void> {
    const question = { title: t('remove.title'), message: t('remove.message'), isDestructive: true };
    if (!(await askToConfirm({ ...question, confirmLabel: t('common:delete') }))) return;
    setDraft(undefined);
    removal.mutate(undefined, {
      onSuccess() {
        goBack();
        showToast(t('remove.done'));
      },
    });
  }

  const footer = isDirty && (
    <>
      <FailureBanner error={note.error} />
      <Button
        label={t('note.save')}
        isDisabled={!isValidNote(draft)}
        isBusy={note.isPending}
        onPress={() => saveNote(draft)}
      />
    </>
  );

  return (
    <Page title={t('visit')} footer={footer}>
      {monument ? (
        <MonumentRow
          monument={monument}
          isVisited
          onPress={() => goTo(Route.Monument, { id: monument.id })}
        />
      ) : (
        <Heading>{t('unknownMonument')}</Heading>
      )}
      {visit.syncState === 'failed' && (
        <Banner kind="error" glyph={CircleAlert} message={reasonOf(visit.syncError)}>
          <Button kind="secondary" label={t('common:retry')} onPress={resend.mutate} />
        </Banner>
      )}
      <FailureBanner error={resend.error} />
      <VisitFacts visit={visit} monument={monument} isGuest={isGuest} />
      {mayEdit && <NoteField note={draft ?? visit.note ?? ''} onChange={setDraft} />}
      {!mayEdit && visit.note ? (
        <Section title={t('note.label')}>
          <Words selectable>{visit.note}</Words>
        </Section>
      ) : null}
      {!mayEdit && <Banner kind="neutral" message={t('readOnly')} />}
      <VisitPhotosSection visitId={visit.id} />
      <WriteEntryPrompt visitId={visit.id} monumentId={monument?.id ?? visit.monumentId} />
      {isManual && mayEdit && (
        <Button
          kind="secondary"
          glyph={Pencil}
          label={t('edit')}
          onPress={() => goTo(Route.ManualVisit, { visitId: visit.id })}
          className="mt-2"
        />
      )}
      <FailureBanner error={removal.error} />
      <Button
        kind="danger"
        glyph={Trash}
        label={t('remove.action')}
        isBusy={removal.isPending}
        onPress={() => void confirmRemoval()}
      />
    </Page>
  );
}

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactElement {
  const { t } = useTranslation('diary');
  const visit = useVisit(route.params.id);
  if (visit.data) return <VisitDetail visit={visit.data} />;
  return (
    <Page title={t('visit')}>
      <Loaded query={visit}>{() => <VisitGone onOpenDiary={() => goTo(Route.Diary)} />}</Loaded>
    </Page>
  );
}
