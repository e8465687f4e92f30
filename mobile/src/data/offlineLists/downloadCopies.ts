import { getMonument } from '@castles/core/api/monument';
import { getMonumentPhoto } from '@castles/core/api/photos';
import { DAY_MS } from '@castles/core/durations';
import type { Language } from '@castles/core/models/primitives';
import pMap from 'p-map';
import { readCopySummaries, saveDetail } from '@/data/details/detailStore';
import type { PhotoFiles } from '@/data/photos/types';
import type { Owner } from '@/data/session/owner';
import type { SyncRun } from '@/data/sync/types';
import { CallFailure } from '@/services/api/failure';
import { logError } from '@/services/errors/logError';
import { forgetPhoto, notePhotoSize, readPhotoSizes } from './offlineStore';

const CALLS_AT_ONCE = 3;
const RENEW_AFTER_MS = DAY_MS;
const PHOTO_TIMEOUT_MS = 60_000;

export interface DownloadProgress {
  part: 'places' | 'photos';
  done: number;
  total: number;
}

export interface Download extends SyncRun {
  language: Language;
  files: Pick<PhotoFiles, 'write' | 'remove'>;
  onProgress(progress: DownloadProgress): void;
}

const isOnlyAboutThisOne = (error: unknown): boolean =>
  error instanceof CallFailure && ['notFound', 'server'].includes(error.kind);

/**
 * What the server cannot supply holds up nothing else. After any other failure it starts nothing more, and rejects
 * once the calls under way have ended.
 */
async function fetchEach(
  { signal, onProgress }: Download,
  part: DownloadProgress['part'],
  ids: readonly string[],
  fetchOne: (id: string) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  let done = 0;
  async function step(id: string): Promise<void> {
    if (signal.aborted || failures.length > 0) return;
    await fetchOne(id).catch((error: unknown) =>
      isOnlyAboutThisOne(error) ? logError(`offline ${part}`, error) : failures.push(error),
    );
    onProgress({ part, done: ++done, total: ids.length });
  }
  if (ids.length > 0) onProgress({ part, done, total: ids.length });
  await pMap(ids, step, { concurrency: CALLS_AT_ONCE });
  if (failures.length > 0 && !signal.aborted) throw failures[0];
}

async function fetchPlace({ db, owner, call, signal, language }: Download, id: string): Promise<void> {
  const detail = await call(getMonument, { params: { id }, query: { language }, signal });
  if (!detail.isComplete) throw new CallFailure('forbidden');
  if (!signal.aborted) await saveDetail(db, owner, id, { detail, language });
}

async function fetchPhoto({ db, call, signal, files }: Download, id: string): Promise<void> {
  const request = { params: { id }, query: { width: 960 }, token: null, signal };
  const jpeg = await call(getMonumentPhoto, { ...request, timeoutMs: PHOTO_TIMEOUT_MS });
  await notePhotoSize(db, id, null);
  await files.write(id, jpeg);
  await notePhotoSize(db, id, jpeg.length);
}

/** Fetches what the phone lacks of these places, or has held for a day. Texts come first, as they matter most. */
export async function downloadCopies(download: Download, placeIds: readonly string[]): Promise<void> {
  const { db, owner, language } = download;
  const current = (await readCopySummaries(db, owner, placeIds)).filter(
    (copy) => copy.language === language && Date.now() - Date.parse(copy.savedAt) < RENEW_AFTER_MS,
  );
  const currentIds = new Set(current.map(({ id }) => id));
  const places = placeIds.filter((id) => !currentIds.has(id));
  await fetchEach(download, 'places', places, (id) => fetchPlace(download, id));

  const sizes = await readPhotoSizes(db);
  const copies = await readCopySummaries(db, owner, placeIds);
  const photos = copies.flatMap(({ firstPhotoIds }) => firstPhotoIds).filter((id) => !sizes.get(id));
  await fetchEach(download, 'photos', photos, (id) => fetchPhoto(download, id));
}

/** Deletes each photo that none of these places, of any owner, shows. */
export async function removeUnwantedPhotos(
  { db, files }: Pick<Download, 'db' | 'files'>,
  places: ReadonlyMap<Owner, readonly string[]>,
): Promise<void> {
  const unwanted = await readPhotoSizes(db);
  for (const [owner, placeIds] of places) {
    for (const copy of await readCopySummaries(db, owner, placeIds))
      for (const id of copy.firstPhotoIds) unwanted.delete(id);
  }
  for (const id of unwanted.keys()) {
    await notePhotoSize(db, id, null);
    await files.remove(id);
    await forgetPhoto(db, id);
  }
}
