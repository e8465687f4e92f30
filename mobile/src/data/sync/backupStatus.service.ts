import { emitAppEvent } from '@/services/appEvents';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { currentOwner } from '@/data/session/sessionStore';
import { countUnsent } from './recordKinds';
import { readSyncMark } from '@/data/visits/exchangeStore';
import { type LocalVisit, readVisits, retryVisit } from '@/data/visits/visitStore';

export interface BackupStatus {
  syncedAt: string | null;
  /** Changes of any kind that the server has not seen yet. */
  waiting: number;
  refused: LocalVisit[];
}

export async function readBackupStatus(): Promise<BackupStatus> {
  const owner = currentOwner();
  const refused = await readVisits(
    phoneDatabase,
    owner,
    `AND sync_state <> 'synced' AND sync_state = 'failed'`,
  );
  const { syncedAt } = await readSyncMark(phoneDatabase, owner);
  return { syncedAt, refused, waiting: (await countUnsent(owner)) - refused.length };
}

/** Starts a pass, and gives refused visits another try in it. */
export async function syncEverything(): Promise<void> {
  await phoneDatabase.transaction((tx) => retryVisit(tx, currentOwner()));
  emitAppEvent('visitsChanged', { origin: 'local' });
}
