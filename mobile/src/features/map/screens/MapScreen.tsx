import type { ReactElement } from 'react';
import { FaultBoundary } from '@/components/feedback/FaultBoundary';
import type { ScreenProps } from '@/navigation/screenSpec';
import { MapFrame } from '../components/MapFrame';
import { useLastViewport } from '../hooks/useLastViewport';
import { canShowMap } from '../services/mapKey';
import { MonumentMap } from '../sections/MonumentMap';
import { NoMapPage } from '../sections/NoMapPage';

export function MapScreen({ route }: ScreenProps<'Map'>): ReactElement {
  const last = useLastViewport();
  if (!canShowMap()) return <NoMapPage />;
  return (
    <FaultBoundary where="map" fallback={(retry) => <NoMapPage onRetry={retry} />}>
      <MapFrame>
        {(size) => last !== undefined && <MonumentMap size={size} last={last} showId={route.params?.show} />}
      </MapFrame>
    </FaultBoundary>
  );
}
