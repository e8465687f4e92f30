import { distanceM, type Position } from '@castles/core/geo';
import { compassPoint } from '@castles/core/wayfinding';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';

/** Says where `to` lies, seen from `from`, in a straight line: "570 m south-west". */
export function useWayText(): (from: Position, to: Position) => string {
  const { t } = useTranslation('directions');
  const formats = useFormats();
  return useCallback(
    (from, to) => {
      const distance = formats.distance(Math.round(distanceM(from, to) / 5) * 5);
      return t(`way.${compassPoint(from, to)}`, { distance });
    },
    [t, formats],
  );
}
