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
import { useVisited } from '@/data/visits/diary/useVisited';
import { MonumentRows } from '../components/MonumentRows';
import { NEARBY_RADIUS_M, useNearby } from '../hooks/useNearby';

function NearbyContent(): ReactElement {
  const { t } = useTranslation('catalogue');
  const radius = useFormats().distance(NEARBY_RADIUS_M);
  const { access, ask, rows, isWeak } = useNearby();
  const visited = useVisited();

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
  if (rows.length === 0) {
    return (
      <Notice glyph={Compass} title={t('nearby.none', { radius })} message={t('nearby.onlyCzechia')}>
        <Button kind="secondary" label={t('nearby.openMap')} onPress={() => goTo(Route.Map)} />
      </Notice>
    );
  }
  const caption = t(access === 'approximate' ? 'nearby.roughly' : 'nearby.within', { radius });
  return (
    <MonumentRows
      rows={rows}
      visited={visited}
      caption={caption}
      onOpen={(id) => goTo(Route.Monument, { id })}
    />
  );
}

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation('catalogue');
  return (
    <Page isBare title={t('nearby.title')}>
      <NearbyContent />
    </Page>
  );
}
