import type { SyncRun } from '@/data/sync/types';
import { exchangeAlbum } from './exchangeAlbum';
import { photoFiles } from './photoFiles';

export const syncVisitPhotos = (run: SyncRun): Promise<void> => exchangeAlbum(run, photoFiles);
