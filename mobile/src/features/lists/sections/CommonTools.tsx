import type { Monument } from '@castles/core/models/monument';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/feedback/Failure';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { useShareGpx } from '../hooks/useShareGpx';
import { PremiumChip } from './PremiumChip';

interface CommonToolsProps {
  id: string;
  name: string;
  monuments: readonly Monument[];
}

/** Chips for a ChipRow: what can be done with any of the user's lists, Favourites and Notable too. */
export function CommonTools({ id, name, monuments }: CommonToolsProps): ReactElement | null {
  const { t } = useTranslation('lists');
  const gpx = useShareGpx(name, monuments);
  if (monuments.length === 0) return null;
  return (
    <>
      <PremiumChip
        intent={`markVisited:${id}`}
        capability="manualVisits"
        glyph={ListChecks}
        label={t('markVisited')}
        onPress={() => goTo(Route.ManualVisit, { listId: id })}
      />
      <PremiumChip intent={`shareGpx:${id}`} glyph={Share} label={t('shareGpx')} onPress={gpx.share} />
      {gpx.error ? (
        <View className="w-full">
          <FailureBanner error={gpx.error} />
        </View>
      ) : null}
    </>
  );
}
