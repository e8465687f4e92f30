import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Loaded } from '@/components/feedback/Loaded';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Route } from '@/constants/routes';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { ScreenProps } from '@/navigation/screenSpec';
import { showToast } from '@/services/feedback/toasts';
import { goTo } from '@/services/navigation/goTo';
import { useAccess } from '@/data/plan/useAccess';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { NoteField } from '@/features/diary/components/NoteField';
import { VisitGone } from '@/features/diary/components/VisitGone';
import { useVisit } from '@/data/visits/diary/useVisit';
import { openVisit } from '@/features/diary/services/openVisit';
import type { LocalVisit } from '@/data/visits/visitStore';
import { PhotoGrid } from '@/features/visitPhotos/sections/PhotoGrid';
import { ClockInputs } from '../components/ClockInputs';
import { useManualVisitForm } from '../hooks/useManualVisitForm';
import { MonumentField } from '../sections/MonumentField';

function VisitForm({ monumentId, existing }: { monumentId?: string; existing?: LocalVisit }): ReactElement {
  const { t } = useTranslation(['manualVisit', 'visitPhotos']);
  // Held above the Premium gate, so that what was typed outlasts a lapse and a renewal.
  const form = useManualVisitForm(monumentId, existing);
  const { values, change, problems, photos, savedId } = form;
  useLeaveGuard(form.hasUnsavedChanges);

  const showSaved = useEffectEvent((id: string) => {
    openVisit(id);
    showToast(t('saved'));
  });
  // After a render, by which the leave guard has let go.
  useEffect(() => {
    if (savedId) showSaved(savedId);
  }, [savedId]);

  const footer = useAccess().may('manualVisits') && (
    <>
      {problems && <Banner kind="error" message={t('notSaved')} />}
      <FailureBanner error={form.saveError} />
      <Button
        label={t('save')}
        isBusy={form.isSaving}
        isDisabled={photos.adding.isPending}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Page title={t(existing ? 'editTitle' : 'title')} footer={footer}>
      <PremiumOnly feature="manualVisits">
        <MonumentField
          monumentId={values.monumentId}
          isFlagged={Boolean(problems?.lacksMonument)}
          onChange={(id) => change('monumentId', id)}
        />
        <ClockInputs fields={values} problem={problems?.clock} onChange={change} />
        {!existing && (
          <>
            <NoteField note={values.note} onChange={(note) => change('note', note)} />
            <Section title={t('visitPhotos:title')}>
              <PhotoGrid
                photos={photos.ids.map((id) => ({ id }))}
                adding={photos.adding}
                onRemove={photos.remove}
              />
            </Section>
          </>
        )}
      </PremiumOnly>
    </Page>
  );
}

function ExistingVisitForm({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('manualVisit');
  const visit = useVisit(id);
  if (visit.data?.method === 'manual') return <VisitForm existing={visit.data} />;
  return (
    <Page title={t('editTitle')}>
      <Loaded query={visit}>{() => <VisitGone onOpenDiary={() => goTo(Route.Diary)} />}</Loaded>
    </Page>
  );
}

export function ManualVisitScreen({ route }: ScreenProps<'ManualVisit'>): ReactElement {
  const { visitId, monumentId } = route.params ?? {};
  return visitId ? <ExistingVisitForm key={visitId} id={visitId} /> : <VisitForm monumentId={monumentId} />;
}
