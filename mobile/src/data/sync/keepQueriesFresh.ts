import { focusManager, onlineManager } from '@tanstack/react-query';
import { onAppEvent } from '@/services/appEvents';
import { useForeground } from '@/services/lifecycle/foreground';
import { useConnection } from '@/services/network/connection';
import { ownerOf, useSession } from '@/data/session/sessionStore';
import { queryClient, QueryRoot } from '@/services/query/queryClient';
import { readAgain } from '@/services/query/readAgain';
import { BACKUP_KEY } from './backupStatus.service';
import { useSyncProgress } from './startSync.service';

export function keepQueriesFresh(): void {
  useConnection.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));
  useForeground.subscribe(({ isInFront }) => focusManager.setFocused(isInFront));
  onAppEvent('diaryChanged', () => void readAgain([QueryRoot.visits]));
  // The backup's status counts records of every kind.
  const countAgain = (): void => void readAgain(BACKUP_KEY);
  onAppEvent('syncWanted', countAgain);
  useSyncProgress.subscribe((kinds) => {
    if (!Object.values(kinds).some(({ isSyncing }) => isSyncing)) countAgain();
  });
  // The cache holds one account's data at a time, so keys need not name the owner.
  useSession.subscribe((now, before) => {
    if (ownerOf(now) !== ownerOf(before)) void queryClient.resetQueries();
  });
}
