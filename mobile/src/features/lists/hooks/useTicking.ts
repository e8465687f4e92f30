import { useCallback, useState } from 'react';
import type { CustomList } from '@/data/lists/useLists';
import { useListEditing } from './useListEditing';

interface Ticking {
  isHeld(monumentId: string): boolean;
  toggle(monumentId: string, wasHeld?: boolean): void;
  problem: string | undefined;
}

/** Ticks places into a list and out of it. A tick shows at once, and goes again if it cannot be saved. */
export function useTicking({ id, monuments }: CustomList): Ticking {
  const { apply, problem } = useListEditing();
  const [unsaved, setUnsaved] = useState<{ monumentId: string; isHeld: boolean }[]>([]);
  const toggle = useCallback<Ticking['toggle']>(
    (monumentId, wasHeld) => {
      const tick = { monumentId, isHeld: !wasHeld };
      const settle = (): void => setUnsaved((ticks) => ticks.filter((each) => each !== tick));
      setUnsaved((ticks) => [tick, ...ticks]);
      apply((lists) => lists.setHolds(id, monumentId, tick.isHeld).finally(settle));
    },
    [apply, id],
  );
  const isHeld: Ticking['isHeld'] = (monumentId) =>
    unsaved.find((tick) => tick.monumentId === monumentId)?.isHeld ??
    monuments.some((monument) => monument.id === monumentId);
  return { isHeld, toggle, problem };
}
