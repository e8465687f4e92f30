import { ownerOf, useSession } from '@/data/session/sessionStore';
import { logError } from '@/services/errors/logError';
import { removeSharedFiles } from '@/services/files/shareFile';
import { setPasted, startOver } from './pendingImport';

/** When an account leaves the phone, its last export and its unfinished import go too. A guest's are carried on. */
export function startTransfer(): void {
  useSession.subscribe((now, before) => {
    if (!before.user || ownerOf(now) === ownerOf(before)) return;
    try {
      setPasted('');
      startOver();
      removeSharedFiles();
    } catch (error) {
      logError('removing transferred files', error);
    }
  });
}
