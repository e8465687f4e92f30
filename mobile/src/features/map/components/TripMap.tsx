import { distanceM } from '@castles/core/geo';
import type { Monument } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { symbolNameOf } from '@/components/ui/symbolArt';
import { useFormats } from '@/hooks/useFormats';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { halfway, pointsApart, shifted } from '../services/viewport';
import type { MapTag, PointLook, VisitedIds } from '../types';
import { FittedMap } from './FittedMap';

interface TripMapProps {
  label: string;
  /** In the order of the trip. */
  monuments: readonly Monument[];
  visited: VisitedIds;
  selectedId?: string;
  onSelect: (id: string) => void;
}

/** A leg that is shorter on screen has no room for its distance between the two markers. */
const SHORTEST_TAGGED_LEG = 110;

/** A list's places, numbered and joined by straight lines, with the length of each. */
export function TripMap({ label, monuments, visited, selectedId, onSelect }: TripMapProps): ReactElement {
  const words = useMonumentWords();
  const formats = useFormats();

  function lookOf(monument: Monument): PointLook {
    const isVisited = visited.has(monument.id);
    return {
      symbol: symbolNameOf(monument, isVisited),
      label: words.spoken(monument, isVisited),
      caption: [monument.name],
    };
  }

  const tagsAt = (zoom: number): MapTag[] =>
    monuments.flatMap((monument, place) => {
      const number = { ...shifted({ ...monument, zoom }, 18, -20), text: String(place + 1), isStrong: true };
      const next = monuments[place + 1];
      if (!next || pointsApart(monument, next, zoom) < SHORTEST_TAGGED_LEG) return [number];
      return [number, { ...halfway(monument, next), text: formats.distance(distanceM(monument, next)) }];
    });

  return (
    <FittedMap
      label={label}
      points={monuments}
      fitTo={monuments}
      route={monuments}
      lookOf={lookOf}
      tagsAt={tagsAt}
      selected={monuments.find(({ id }) => id === selectedId)}
      onSelect={({ id }) => onSelect(id)}
    />
  );
}
