import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useDraft } from '@/data/drafts/useDraft';
import { useAccess } from '@/data/plan/useAccess';
import { useVisit } from '@/data/visits/diary/useVisit';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { UnsavedText } from '@/features/diary/components/UnsavedText';
import { VisitGone } from '@/features/diary/components/VisitGone';
import { useDiscardQuestion } from '@/features/diary/hooks/useDiscardQuestion';
import type { ScreenProps } from '@/navigation/screenSpec';
import { goTo } from '@/services/navigation/goTo';
import { VisitForm } from '../sections/VisitForm';
import type { ManualVisitValues } from '../types';

export function ManualVisitScreen({ route }: ScreenProps<'ManualVisit'>): ReactElement {
  const { t } = useTranslation(['manualVisit', 'diary']);
  const { visitId = '', monumentId, listId } = route.params ?? {};
  const { byId } = useCatalogue();
  const draft = useDraft<ManualVisitValues>('manualVisit', visitId);
  const discard = useDiscardQuestion(() => draft.clear());
  const visit = useVisit(visitId);
  const edited = visit.data?.method === 'manual' ? visit.data : undefined;
  const mayAdd = useAccess().may('manualVisits');
  const title = t(visitId ? 'editTitle' : 'title');

  if (mayAdd && draft.isLoaded && (edited || !visitId)) {
    const placeId = byId(edited?.monumentId ?? monumentId ?? '')?.id;
    return (
      <VisitForm
        key={visitId}
        title={title}
        draft={draft}
        monumentId={placeId}
        listId={listId}
        edited={edited}
      />
    );
  }

  const typed = !mayAdd && draft.value;
  return (
    <Page title={title}>
      {typed && (
        <UnsavedText
          title={t('diary:unfinished')}
          text={[typed.monumentIds.map((id) => byId(id)?.name).join(', '), typed.date, typed.note]
            .join('\n')
            .trim()}
          onDiscard={discard}
        />
      )}
      <PremiumOnly feature="manualVisits">
        {visitId !== '' && !edited && (
          <Loaded query={visit}>{() => <VisitGone onOpenDiary={() => goTo(Route.Diary)} />}</Loaded>
        )}
      </PremiumOnly>
    </Page>
  );
}
