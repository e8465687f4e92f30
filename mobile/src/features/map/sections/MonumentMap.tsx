import { distanceM } from '@castles/core/geo';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationNotice } from '@/components/feedback/LocationNotice';
import { MonumentRow } from '@/components/ui/MonumentRow';
import { Sheet } from '@/components/ui/Sheet';
import { Heading } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { usePosition } from '@/hooks/usePosition';
import { goTo } from '@/services/navigation/goTo';
import { useConnection } from '@/services/network/connection';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { MapCheckIn } from '@/features/checkIn/sections/MapCheckIn';
import { useVisited } from '@/data/visits/diary/useVisited';
import { CameraButtons } from '../components/CameraButtons';
import { LegendSheet } from '../components/LegendSheet';
import { MapCanvas } from '../components/MapCanvas';
import { CREDIT_STRIP } from '../components/MapFrame';
import { MapTopBar } from '../components/MapTopBar';
import { MonumentCard } from '../components/MonumentCard';
import { useCamera } from '../hooks/useCamera';
import { useLocateButton } from '../hooks/useLocateButton';
import { useMonumentLook } from '../hooks/useMonumentLook';
import { useSelection } from '../hooks/useSelection';
import type { Size, Viewport } from '../types';

interface MonumentMapProps {
  size: Size;
  last: Viewport | null;
  showId: string | undefined;
}

const openSearch = (): void => goTo(Route.Search);
const openNearby = (): void => goTo(Route.Nearby);

/** The map of all monuments, with what floats over it. */
export function MonumentMap({ size, last, showId }: MonumentMapProps): ReactElement {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const { monuments } = useCatalogue();
  const visited = useVisited();
  const lookOf = useMonumentLook(visited);
  const isOnline = useConnection((connection) => connection.isOnline);
  const position = usePosition();
  const { fix } = position;
  const camera = useCamera(size, last, fix);
  const locate = useLocateButton(position, camera);
  const { selected, choices, select, openCluster, clear } = useSelection(camera, size, showId);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const openLegend = useCallback(() => setIsLegendOpen(true), []);

  return (
    <>
      {/* The controls come first, so that a keyboard or screen reader meets them before a hundred markers. */}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-3 z-10 gap-2"
        style={{ top: insets.top + 12, bottom: CREDIT_STRIP }}
      >
        <Heading aria-level={1} className="absolute h-px w-px overflow-hidden text-transparent">
          {t('title')}
        </Heading>
        <MapTopBar
          isOnline={isOnline}
          isCompact={Boolean(selected)}
          onSearch={openSearch}
          onNearby={openNearby}
          onLegend={openLegend}
        />
        <View pointerEvents="box-none" className="flex-1 justify-end gap-2">
          {selected ? (
            <MonumentCard
              key={selected.id}
              monument={selected}
              distanceM={fix && distanceM(fix, selected)}
              lastVisitAt={visited.get(selected.id)}
              onOpen={() => goTo(Route.Monument, { id: selected.id })}
              onClose={clear}
            />
          ) : (
            <CameraButtons
              hasFix={Boolean(fix)}
              isInviting={position.access === 'unasked'}
              onZoom={camera.zoomBy}
              onLocate={locate.press}
            />
          )}
          <ScrollView className={`grow-0 ${selected ? 'max-h-[65%] shrink-0' : 'shrink'}`}>
            <MapCheckIn fix={fix} preferredId={selected?.id} />
          </ScrollView>
        </View>
      </View>

      <MapCanvas
        label={t('label')}
        size={size}
        start={camera.start}
        flight={camera.flight}
        points={monuments}
        lookOf={lookOf}
        selectedId={selected?.id}
        fix={fix}
        onSelect={select}
        onOpenCluster={openCluster}
        onPressGround={clear}
        onGesture={camera.yieldToUser}
        onSettle={camera.settle}
      />

      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
      {choices && (
        <Sheet title={t('chooser', { count: choices.length })} onClose={clear}>
          {choices.map((monument) => (
            <MonumentRow
              key={monument.id}
              monument={monument}
              isVisited={visited.has(monument.id)}
              onPress={() => select(monument)}
            />
          ))}
        </Sheet>
      )}
      {locate.obstacle && (
        <Sheet title={t('yourPosition')} onClose={locate.dismiss}>
          <LocationNotice access={locate.obstacle} reason={t('locate.reason')} onAsk={position.ask} />
        </Sheet>
      )}
    </>
  );
}
