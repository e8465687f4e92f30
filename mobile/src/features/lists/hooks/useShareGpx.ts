import type { Monument } from '@castles/core/models/monument';
import { writeGpx } from '@castles/core/transfer/writeGpx';
import { useMutation } from '@tanstack/react-query';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { shareFile } from '@/services/files/shareFile';

/** Shares a list's monuments as waypoints, in its order. */
export function useShareGpx(
  name: string,
  monuments: readonly Monument[],
): { share: () => void; error: unknown } {
  const words = useMonumentWords();
  const { mutate, error } = useMutation({
    mutationFn() {
      const waypoints = monuments.map((monument) => ({ ...monument, description: words.summary(monument) }));
      return shareFile({ name, kind: 'gpx', content: writeGpx(name, waypoints) });
    },
  });
  return { share: () => mutate(), error };
}
