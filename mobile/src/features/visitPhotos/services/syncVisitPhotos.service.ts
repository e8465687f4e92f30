import type { SyncRun } from '../../sync/types';

export async function syncVisitPhotos(_run: SyncRun): Promise<void> {}
