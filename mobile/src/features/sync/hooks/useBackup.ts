import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isDiskFull } from '@/hooks/useFailureMessage';
import { CallFailure } from '@/services/api/failure';
import { QueryRoot } from '@/services/query/queryClient';
import { readAgain } from '@/services/query/readAgain';
import { useSession } from '@/data/session/sessionStore';
import { type BackupStatus, readBackupStatus, syncEverything } from '@/data/sync/backupStatus.service';
import { useSyncProgress } from '@/data/sync/startSync.service';

const BACKUP_KEY = [QueryRoot.visits, 'backup'];

const CALL_OBSTACLES = ['unreachable', 'timeout', 'badReply', 'server'] as const;
type Obstacle = (typeof CALL_OBSTACLES)[number] | 'diskFull' | 'unknown';

interface Backup extends BackupStatus {
  state: 'syncing' | 'attention' | 'waiting' | 'upToDate';
  obstacle: Obstacle | null;
  /** False while the account waits for a new sign-in. */
  canSync: boolean;
  sync: () => void;
}

function obstacleOf(error: unknown): Obstacle {
  if (error instanceof CallFailure) return CALL_OBSTACLES.find((kind) => kind === error.kind) ?? 'unknown';
  return isDiskFull(error) ? 'diskFull' : 'unknown';
}

/** The state of the signed-in account's backup; undefined for a guest. */
export function useBackup(): Backup | undefined {
  const { user, token } = useSession();
  const { records, photos } = useSyncProgress();
  const isSyncing = records.isSyncing || photos.isSyncing;
  const { data } = useQuery({ queryKey: BACKUP_KEY, queryFn: readBackupStatus });
  const retry = useMutation({ mutationFn: syncEverything });
  // Lists and photos count too, and a pass starts whenever one of them changes.
  useEffect(() => void readAgain(BACKUP_KEY), [records.isSyncing, photos.isSyncing]);
  if (!user || !data) return undefined;

  const error = retry.error ?? records.error ?? photos.error;
  const needsUser = !token || data.refused.length > 0;
  const atRest = needsUser ? 'attention' : error || data.waiting > 0 ? 'waiting' : 'upToDate';
  return {
    ...data,
    state: isSyncing ? 'syncing' : atRest,
    obstacle: error ? obstacleOf(error) : null,
    canSync: Boolean(token),
    sync: retry.mutate,
  };
}
