import type { Monument } from '@castles/core/models/monument';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { symbolNameOf } from '@/components/ui/symbolArt';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import type { PointLook, VisitedIds } from '../types';

/** How each monument looks on the map. The function stays the same until a visit or the language changes. */
export function useMonumentLook(visited: VisitedIds): (monument: Monument) => PointLook {
  const { t } = useTranslation();
  const words = useMonumentWords();
  return useCallback(
    (monument) => {
      const { id, name, municipality } = monument;
      return {
        symbol: symbolNameOf(monument, visited.has(id)),
        label: words.spoken(monument, visited.has(id)),
        caption: name.includes(municipality) ? [name] : [name, municipality],
      };
    },
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `words` is new each time, but depends on `t` alone
    [visited, t],
  );
}
