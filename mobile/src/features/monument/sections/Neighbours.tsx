import { nearestFirst } from '@castles/core/geo';
import type { Monument } from '@castles/core/models/monument';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MonumentRow } from '@/components/ui/MonumentRow';
import { Section } from '@/components/ui/Section';
import { Route } from '@/constants/routes';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useVisited } from '@/data/visits/diary/useVisited';
import { NEARBY_RADIUS_M } from '@/features/catalogue/hooks/useNearby';
import { useWayText } from '@/features/directions/hooks/useWayText';
import { goTo } from '@/services/navigation/goTo';

const SHOWN = 3;

export function Neighbours({ monument }: { monument: Monument }): ReactElement | null {
  const { t } = useTranslation('monument');
  const { monuments } = useCatalogue();
  const visited = useVisited();
  const wayText = useWayText();
  const neighbours = useMemo(
    () =>
      nearestFirst(monuments, monument, NEARBY_RADIUS_M)
        .filter(({ place }) => place.id !== monument.id)
        .slice(0, SHOWN),
    [monuments, monument],
  );
  if (neighbours.length === 0) return null;
  return (
    <Section title={t('neighbours')}>
      {neighbours.map(({ place }) => (
        <MonumentRow
          key={place.id}
          monument={place}
          isVisited={visited.has(place.id)}
          aside={wayText(monument, place)}
          onPress={() => goTo(Route.Monument, { id: place.id })}
        />
      ))}
    </Section>
  );
}
