import { useMutation } from '@tanstack/react-query';
import { syncNow, useSyncProgress } from '@/data/sync/startSync.service';
import { showToast } from '@/services/feedback/toasts';
import { useObstacleMessage } from './useObstacleMessage';

/** The props of a list that syncs when it is pulled down, and says so if that fails. */
export function usePullToSync(): { refreshing: boolean; onRefresh: () => void } {
  const messageOf = useObstacleMessage();
  const { isPending, mutate } = useMutation({
    mutationFn: syncNow,
    onSuccess() {
      const error = useSyncProgress.getState().visits?.error;
      if (error) showToast(messageOf(error));
    },
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
