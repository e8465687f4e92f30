import type { SyncRun } from '../../sync/types';

export async function syncLists(_run: SyncRun): Promise<void> {}
