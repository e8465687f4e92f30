import type { SyncState } from '@castles/core/models/visit';
import { useCallback } from 'react';
import { useSession } from '@/data/session/sessionStore';

/** `local` is a guest's record, which waits for nothing. `stopped` waits for a new sign-in. */
export type BackupState = SyncState | 'local' | 'stopped';

/** Gives what is shown for a record of any kind, from its own state and the session's. */
export function useBackupState(): (state: SyncState) => BackupState {
  const isGuest = useSession(({ user }) => user === null);
  const hasToken = useSession(({ token }) => token !== null);
  return useCallback(
    (state) => {
      if (isGuest) return 'local';
      return state === 'pending' && !hasToken ? 'stopped' : state;
    },
    [isGuest, hasToken],
  );
}
