import { useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type Cluster, membersOf, splitZoomOf } from '../services/clusters';
import type { MapCanvasProps, MapPoint, PointLook } from '../types';

/** What markers show and do, on either map. */
export interface MarkerState<Point> {
  selectedId: string | undefined;
  lookOf(point: Point): PointLook;
  lookOfCluster(cluster: Cluster): { members: readonly Point[]; label: string; isSelected: boolean };
  select(point: Point): void;
  open(cluster: Cluster): void;
}

/** Translating a label costs more than the rest of a marker, and markers come and go with every pan. */
function remembered<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

/** The same object until a marker would look different, so a new fix renders none of them. */
export function useMarkerState<Point extends MapPoint>(props: MapCanvasProps<Point>): MarkerState<Point> {
  const { points, selectedId } = props;
  const { t } = useTranslation();
  const lookOf = useMemo(() => remembered(props.lookOf), [props.lookOf]);
  const labelOf = useMemo(() => remembered((count: number) => t('monuments', { count })), [t]);
  const latest = useRef(props);
  useLayoutEffect(() => void (latest.current = props));

  return useMemo(
    () => ({
      selectedId,
      lookOf,
      lookOfCluster({ index, id }) {
        const members = membersOf(index, id, points);
        const isSelected = selectedId !== undefined && members.some((member) => member.id === selectedId);
        return { members, isSelected, label: labelOf(members.length) };
      },
      select: (point) => latest.current.onSelect(point),
      open: ({ index, id }) =>
        latest.current.onOpenCluster?.({
          members: membersOf(index, id, points),
          splitZoom: splitZoomOf(index, id),
        }),
    }),
    [points, selectedId, lookOf, labelOf],
  );
}
