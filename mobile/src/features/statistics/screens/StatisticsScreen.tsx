import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import type { PlaceTally } from '@/data/visits/diary/types';
import { useCollection, usePlaceTallies } from '@/data/visits/diary/useCollection';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { DiaryTotals } from '@/features/diary/components/DiaryTotals';
import { useFormats } from '@/hooks/useFormats';
import { goTo } from '@/services/navigation/goTo';
import { RegionMap } from '../components/RegionMap';
import { TallyCard } from '../components/TallyRow';
import { Breakdown, CollectedRow } from '../sections/Breakdown';
import { Milestones } from '../sections/Milestones';
import { shareOf, statisticsOf } from '../services/statistics';

function Counts({ places, placeCount }: { places: PlaceTally[]; placeCount: number }): ReactElement {
  const { t } = useTranslation('statistics');
  const catalogue = useCatalogue();
  const statistics = useMemo(() => statisticsOf(places, catalogue), [places, catalogue]);
  const share = t('percent', { share: useFormats().number(shareOf(statistics.whole)) });
  // The breakdown lies below the first screenful, which need not wait for it.
  const breakdown = useDeferredValue<typeof statistics | null>(statistics, null);
  return (
    <>
      <TallyCard>
        <View className="px-3 py-2">
          <RegionMap byRegion={statistics.byRegion} />
        </View>
        <CollectedRow name={t('share')} figure={share} tally={statistics.whole} kind={{}} />
      </TallyCard>
      <Milestones statistics={statistics} placeCount={placeCount} />
      {breakdown && <Breakdown {...breakdown} />}
    </>
  );
}

/** Read from the phone alone. The totals are the Diary's own, so the two screens cannot disagree. */
function OwnStatistics(): ReactElement {
  const { t } = useTranslation('statistics');
  const tallies = usePlaceTallies();
  return (
    <Loaded query={useCollection()}>
      {(collection) => (
        <>
          <DiaryTotals collection={collection} />
          {collection.visitCount > 0 ? (
            <Loaded query={tallies}>
              {(places) => <Counts places={places} placeCount={collection.placeIds.size} />}
            </Loaded>
          ) : (
            <Notice glyph={ChartColumn} title={t('empty.title')} message={t('empty.message')}>
              <Button label={t('empty.action')} onPress={() => goTo(Route.Map)} />
            </Notice>
          )}
        </>
      )}
    </Loaded>
  );
}

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation('statistics');
  return (
    <Page title={t('title')}>
      <PremiumOnly feature="statistics">
        <OwnStatistics />
      </PremiumOnly>
    </Page>
  );
}
