import type { Monument } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { MonumentRow } from '@/components/ui/MonumentRow';
import { useVisited } from '@/data/visits/diary/useVisited';

export interface Ticks {
  ids: string[];
  onChange: (ids: string[]) => void;
}

export function TickablePlace({ monument, ids, onChange }: Ticks & { monument: Monument }): ReactElement {
  const isTicked = ids.includes(monument.id);
  return (
    <MonumentRow
      monument={monument}
      isVisited={useVisited().has(monument.id)}
      isChecked={isTicked}
      onPress={() => onChange(isTicked ? ids.filter((id) => id !== monument.id) : [...ids, monument.id])}
    />
  );
}
