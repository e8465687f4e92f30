import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import { usePosition } from '@/hooks/usePosition';
import { goTo } from '@/services/navigation/goTo';
import { MapCheckIn } from '@/features/checkIn/sections/MapCheckIn';

/** The home tab of a build without a Google Maps key. */
export function NoMapPage(): ReactElement {
  const { t } = useTranslation('map');
  const { fix } = usePosition();
  return (
    <Page title={t('title')}>
      <Notice glyph={MapPinOff} title={t('noKey.title')} message={t('noKey.message')}>
        <Button kind="secondary" label={t('noKey.openList')} onPress={() => goTo(Route.List)} />
      </Notice>
      <MapCheckIn fix={fix} />
    </Page>
  );
}
