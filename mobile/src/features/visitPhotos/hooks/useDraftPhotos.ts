import { PHOTO_LIMITS } from '@castles/core/api/media';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { releaseFiles } from '@/data/photos/fileKeeping';
import { pickPhotos } from '@/data/photos/pickPhotos.service';
import type { PickedPhotos } from '@/data/photos/types';

export interface DraftPhotos {
  ids: string[];
  adding: UseMutationResult<PickedPhotos, Error, void>;
  remove: (id: string) => void;
}

/** Photos for a visit that is not saved yet. When the form closes, those that no visit took are removed. */
export function useDraftPhotos(): DraftPhotos {
  const [ids, setIds] = useState<string[]>([]);
  const picks = useRef<Promise<PickedPhotos>[]>([]);

  // Through the promises, because the form can close while photos are still being resized.
  useEffect(
    () => () => {
      for (const pick of picks.current)
        pick.then((picked) => releaseFiles(picked.ids)).catch(() => undefined);
    },
    [],
  );

  const adding = useMutation({
    mutationFn() {
      const pick = pickPhotos(PHOTO_LIMITS.perVisit - ids.length);
      picks.current.push(pick);
      return pick;
    },
    onSuccess: (picked) => setIds((earlier) => [...earlier, ...picked.ids]),
  });
  return { ids, adding, remove: (id) => setIds(ids.filter((kept) => kept !== id)) };
}
