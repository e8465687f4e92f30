import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '@/data/session/sessionStore';
import {
  BACKUP_KEY,
  type BackupStatus,
  readBackupStatus,
  syncEverything,
} from '@/data/sync/backupStatus.service';
import { useSyncProgress } from '@/data/sync/startSync.service';

export interface Backup extends BackupStatus {
  state: 'syncing' | 'attention' | 'waiting' | 'upToDate';
  /** What stopped the last pass of any kind of record. */
  obstacle: unknown;
  /** False while the account waits for a new sign-in. */
  canSync: boolean;
  sync: () => void;
}

/** The state of the signed-in account's backup; undefined for a guest. */
export function useBackup(): Backup | undefined {
  const { user, token } = useSession();
  const retry = useMutation({ mutationFn: syncEverything });
  const { data } = useQuery({ queryKey: BACKUP_KEY, queryFn: readBackupStatus, enabled: user !== null });
  const passError = useSyncProgress((kinds) => Object.values(kinds).find(({ error }) => error)?.error);
  // A routine look for news is not worth showing.
  const hasWork = !data?.syncedAt || data.waiting > 0;
  const isWorking = useSyncProgress(
    (kinds) => hasWork && Object.values(kinds).some(({ isSyncing }) => isSyncing),
  );
  if (!user || !data) return undefined;

  const obstacle = retry.error ?? passError;
  const needsUser = !token || Object.values(data.failed).some((count) => count > 0);
  const atRest = needsUser ? 'attention' : obstacle || data.waiting > 0 ? 'waiting' : 'upToDate';
  return {
    ...data,
    state: isWorking || retry.isPending ? 'syncing' : atRest,
    obstacle,
    canSync: Boolean(token),
    sync: () => retry.mutate(),
  };
}
