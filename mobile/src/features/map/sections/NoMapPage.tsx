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

/** The home tab when the map has failed, which is worth a retry, or when the build has no Google Maps key. */
export function NoMapPage({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const cause = onRetry ? 'fault' : 'noKey';
  const { fix } = usePosition();
  return (
    <Page title={t('title')}>
      <Notice glyph={MapPinOff} title={t(`${cause}.title`)} message={t(`${cause}.message`)}>
        {onRetry && <Button kind="secondary" label={t('common:retry')} onPress={onRetry} />}
        <Button kind="secondary" label={t('openList')} onPress={() => goTo(Route.List)} />
      </Notice>
      <MapCheckIn fix={fix} />
    </Page>
  );
}
