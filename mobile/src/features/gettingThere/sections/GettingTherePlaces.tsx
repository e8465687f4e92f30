import type { MonumentDetail } from '@castles/core/api/monument';
import { nearestFirst } from '@castles/core/geo';
import { POI_REACH_M } from '@castles/core/models/poi';
import { ARRIVALS, bestArrivals } from '@castles/core/wayfinding';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Heading } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { PinMap } from '@/features/map/components/PinMap';
import { useToday } from '@/data/visits/diary/useToday';
import { goTo } from '@/services/navigation/goTo';
import { PlacesFootnote } from '../components/PlacesFootnote';
import { type Places, usePlaces } from '../hooks/usePlaces';
import { NothingFound } from './NothingFound';
import { PlaceEntry } from './PlaceEntry';

function SmallMap({ mapProps }: Pick<Places, 'mapProps'>): ReactElement {
  const { t } = useTranslation('gettingThere');
  const { monument, pins, fitTo, selectedId } = mapProps;
  // This map cannot be moved, so a pin outside its frame would at best peep in at the edge.
  const framedPins = pins.filter((pin) => fitTo.some(({ id }) => id === pin.id));
  return (
    <View className="h-56 overflow-hidden rounded-card border border-line">
      <PinMap {...mapProps} pins={framedPins} isInteractive={false} />
      <View className="absolute right-2 top-2">
        <IconButton
          isFramed
          glyph={Maximize}
          label={t('fullScreen')}
          onPress={() =>
            goTo(Route.Surroundings, { id: monument.id, ...(selectedId && { place: selectedId }) })
          }
        />
      </View>
    </View>
  );
}

/** The best car park, a stop and the railway station. The map and the other places come on request. */
export function GettingTherePlaces({ detail }: { detail: MonumentDetail }): ReactElement {
  const { t } = useTranslation('gettingThere');
  const { monument, pois, surveyed } = detail;
  const { mapProps, cardProps } = usePlaces(detail, { pinOpensCard: false });
  const [isExpanded, setExpanded] = useState(false);
  const best = bestArrivals(pois, useToday());
  const leaders = ARRIVALS.flatMap((arrival) => best[arrival] ?? []);
  const others = pois.filter((poi) => !leaders.includes(poi));
  const stops = pois.filter(({ kind }) => kind === 'stop');
  const nearestStop = nearestFirst(stops, monument, POI_REACH_M.stop)[0]?.place;
  const isStopNearest = surveyed.includes('stop') && best.stop === nearestStop;

  return (
    <>
      {ARRIVALS.map((arrival) => {
        const poi = best[arrival];
        const caption = t(`best.${arrival === 'stop' && isStopNearest ? 'nearestStop' : arrival}`);
        return poi && <PlaceEntry key={arrival} {...cardProps(poi)} caption={caption} />;
      })}
      {!best.parking && <NothingFound kind="parking" detail={detail} />}
      {!best.stop && !nearestStop && <NothingFound kind="stop" detail={detail} />}
      {pois.length > 0 && (
        <Button
          kind="secondary"
          glyph={isExpanded ? ChevronUp : ChevronDown}
          label={
            isExpanded ? t('showLess') : t(others.length > 0 ? 'showAll' : 'showMap', { total: pois.length })
          }
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
      {isExpanded && <SmallMap mapProps={mapProps} />}
      {isExpanded &&
        others.flatMap((poi, at) => [
          poi.kind !== others[at - 1]?.kind && (
            <Heading key={poi.kind} aria-level={3} kind="label" tone="muted" className="pt-1">
              {t(`other.${poi.kind}`)}
            </Heading>
          ),
          <PlaceEntry key={poi.id} {...cardProps(poi)} />,
        ])}
      <PlacesFootnote pois={isExpanded ? pois : leaders} surveyed={surveyed} />
    </>
  );
}
