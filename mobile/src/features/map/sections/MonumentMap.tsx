import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { LocationNotice } from '@/components/feedback/LocationNotice';
import { MonumentRow } from '@/components/ui/MonumentRow';
import { Sheet } from '@/components/ui/Sheet';
import { Heading } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { usePosition } from '@/hooks/usePosition';
import { goTo } from '@/services/navigation/goTo';
import { useConnection } from '@/services/network/connection';
import { useFilteredMonuments } from '@/features/catalogue/hooks/useFilteredMonuments';
import { FilterBar } from '@/features/catalogue/sections/FilterBar';
import { FilterButton } from '@/features/catalogue/sections/FilterButton';
import { MapCheckIn } from '@/features/checkIn/sections/MapCheckIn';
import { useVisited } from '@/data/visits/diary/useVisited';
import { CameraButtons } from '../components/CameraButtons';
import { IntroLine } from '../components/IntroLine';
import { LegendSheet } from '../components/LegendSheet';
import { MapCanvas } from '../components/MapCanvas';
import { MapOverlay } from '../components/MapOverlay';
import { MapTopBar } from '../components/MapTopBar';
import { useCamera } from '../hooks/useCamera';
import { useLocateButton } from '../hooks/useLocateButton';
import { useMonumentLook } from '../hooks/useMonumentLook';
import { useSelection } from '../hooks/useSelection';
import type { Size, Viewport } from '../types';
import { SelectedCard } from './SelectedCard';

interface MonumentMapProps {
  size: Size;
  last: Viewport | null;
  showId: string | undefined;
}

const FILTER_BUTTON = <FilterButton look="framed" />;
const openSearch = (): void => goTo(Route.Search);
const openNearby = (): void => goTo(Route.Nearby);

/** The map of all monuments, with what floats over it. */
export function MonumentMap({ size, last, showId }: MonumentMapProps): ReactElement {
  const { t } = useTranslation('map');
  const { monuments, isOn: isFiltered } = useFilteredMonuments();
  const visited = useVisited();
  const lookOf = useMonumentLook(visited);
  const { isOnline, hasNetwork } = useConnection();
  const position = usePosition();
  const { fix } = position;
  const camera = useCamera(size, last, fix);
  const locate = useLocateButton(position, camera);
  const { selected, choices, select, openCluster, clear } = useSelection(camera, size, showId);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const openLegend = useCallback(() => setIsLegendOpen(true), []);
  const [hasIntro, setHasIntro] = useState(last === null);
  if (hasIntro && selected) setHasIntro(false);

  return (
    <>
      <Heading aria-level={1} className="absolute h-px w-px overflow-hidden text-transparent">
        {t('title')}
      </Heading>
      {/* The controls come first, so that a keyboard or screen reader meets them before a hundred markers. */}
      <MapOverlay
        size={size}
        topBar={
          <MapTopBar
            filterButton={FILTER_BUTTON}
            isCompact={Boolean(selected)}
            onSearch={openSearch}
            onNearby={openNearby}
            onLegend={openLegend}
          />
        }
        notices={
          (isFiltered || !isOnline || hasIntro) && (
            <>
              <FilterBar />
              {!isOnline && (
                <Banner kind="warning" glyph={CloudOff} message={t(hasNetwork ? 'noServer' : 'offline')} />
              )}
              {hasIntro && <IntroLine onDismiss={() => setHasIntro(false)} />}
            </>
          )
        }
        buttons={
          <CameraButtons
            hasFix={Boolean(fix)}
            isInviting={position.access === 'unasked'}
            onZoom={camera.zoomBy}
            onLocate={locate.press}
          />
        }
        card={selected && <SelectedCard key={selected.id} monument={selected} user={fix} onClose={clear} />}
        checkIn={<MapCheckIn fix={fix} preferredId={selected?.id} />}
        onFreeBand={(free) => camera.uncover(selected ?? fix, free)}
      />

      <MapCanvas
        label={t('label')}
        size={size}
        start={camera.start}
        flight={camera.flight}
        points={monuments}
        lookOf={lookOf}
        visited={visited}
        selected={selected}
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
