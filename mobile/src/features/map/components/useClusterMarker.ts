import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type ClusterIndex, membersOf, openCluster } from '../services/clusters';
import type { MapCanvasProps, MapPoint } from '../types';

export interface Cluster {
  index: ClusterIndex;
  id: number;
  count: number;
}

/** What a cluster says and does, on either map. */
export function useClusterMarker<Point extends MapPoint>(
  { index, id, count }: Cluster,
  { points, selectedId, onOpenCluster }: MapCanvasProps<Point>,
): { label: string; isSelected: boolean; open: () => void } {
  const { t } = useTranslation();
  const label = useMemo(() => t('monuments', { count }), [t, count]);
  const isSelected = useMemo(
    () => selectedId !== undefined && membersOf(index, id, points).some((point) => point.id === selectedId),
    [index, id, points, selectedId],
  );
  return { label, isSelected, open: () => onOpenCluster?.(openCluster(index, id, points)) };
}
