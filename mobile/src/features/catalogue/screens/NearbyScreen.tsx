import Compass from 'lucide-react-native/icons/compass';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationNotice } from '@/components/feedback/LocationNotice';
import { Notice } from '@/components/feedback/Notice';
import { Shimmer } from '@/components/feedback/Shimmer';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import { useFormats } from '@/hooks/useFormats';
import { goTo } from '@/services/navigation/goTo';
import { useFilteredMonuments } from '../hooks/useFilteredMonuments';
import { NEARBY_RADIUS_M, useNearby } from '../hooks/useNearby';
import { FilterBar } from '../sections/FilterBar';
import { FilterButton } from '../sections/FilterButton';
import { FilteredRows } from '../sections/FilteredRows';

function NearbyContent(): ReactElement {
  const { t } = useTranslation('catalogue');
  const radius = useFormats().distance(NEARBY_RADIUS_M);
  const filtered = useFilteredMonuments();
  const { access, ask, rows, isWeak } = useNearby(filtered.monuments);

  // An approximate position is good enough for 25 km.
  if (access && access !== 'precise' && access !== 'approximate') {
    return <LocationNotice access={access} reason={t('nearby.reason', { radius })} onAsk={ask} />;
  }
  if (!rows && isWeak)
    return <Notice glyph={SatelliteDish} title={t('nearby.weak')} message={t('nearby.stillListening')} />;
  if (!rows) {
    return (
      <View className="p-4">
        <Shimmer rows={5} />
      </View>
    );
  }
  if (rows.length === 0 && !filtered.isOn) {
    return (
      <Notice glyph={Compass} title={t('nearby.none', { radius })} message={t('nearby.onlyCzechia')}>
        <Button kind="secondary" label={t('nearby.openMap')} onPress={() => goTo(Route.Map)} />
      </Notice>
    );
  }
  const caption = t(access === 'approximate' ? 'nearby.roughly' : 'nearby.within', { radius });
  return <FilteredRows rows={rows} filtered={filtered} caption={caption} />;
}

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation('catalogue');
  const { isOn } = useFilteredMonuments();
  return (
    <Page isBare title={t('nearby.title')} actions={<FilterButton look="icon" />}>
      {isOn && (
        <View className="px-4 pt-3">
          <FilterBar />
        </View>
      )}
      <NearbyContent />
    </Page>
  );
}
