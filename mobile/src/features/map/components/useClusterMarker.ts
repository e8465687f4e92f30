import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Cluster, membersOf, splitZoomOf } from '../services/clusters';
import type { MapCanvasProps, MapPoint } from '../types';

interface ClusterMarker<Point> {
  members: readonly Point[];
  label: string;
  isSelected: boolean;
  open(): void;
}

/** What a cluster says and does, on either map. */
export function useClusterMarker<Point extends MapPoint>(
  { index, id }: Cluster,
  { points, selectedId, onOpenCluster }: MapCanvasProps<Point>,
): ClusterMarker<Point> {
  const { t } = useTranslation();
  const members = membersOf(index, id, points);
  return {
    members,
    label: useMemo(() => t('monuments', { count: members.length }), [t, members]),
    isSelected: useMemo(() => members.some((member) => member.id === selectedId), [members, selectedId]),
    open: () => onOpenCluster?.({ members, splitZoom: splitZoomOf(index, id) }),
  };
}
