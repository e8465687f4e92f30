import { getVisitPhoto } from '@castles/core/api/media';
import { callServer } from '@/data/session/callServer';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { currentOwner } from '@/data/session/sessionStore';
import { trustedNow } from '@/data/sync/trustedTime';
import { writeDiary } from '@/data/visits/changeVisit.service';
import type { Jpeg, PickedPhotos } from './types';
import { TRANSFER_TIMEOUT_MS } from './exchangeAlbum';
import { holdFile, releaseFiles } from './fileKeeping';
import { photoFiles } from './photoFiles';
import { attachPhotos, fileNameOf, markPhotoDeleted, queueFailedPhotos } from './photoStore';
import { pickPhotos } from './pickPhotos.service';

export async function pickPhotosFor(visitId: string, room: number): Promise<PickedPhotos> {
  const picked = await pickPhotos(room);
  try {
    await writeDiary((tx, owner) => attachPhotos(tx, owner, visitId, picked.ids, trustedNow()));
  } finally {
    await releaseFiles(picked.ids);
  }
  return picked;
}

export const removePhoto = (id: string): Promise<void> =>
  writeDiary((tx, owner) => markPhotoDeleted(tx, owner, id));

export const retryUploads = (visitId: string): Promise<void> =>
  writeDiary((tx, owner) => queueFailedPhotos(tx, owner, visitId));

/** A photo from another phone is fetched when it is first looked at, and then kept. */
async function fetchPhoto(id: string): Promise<void> {
  const owner = currentOwner();
  const jpeg = await callServer(getVisitPhoto, {
    params: { visitPhotoId: id },
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  try {
    await holdFile(id, jpeg);
    await phoneDatabase.run(
      'UPDATE visit_photos SET file_name = ? WHERE owner = ? AND id = ? AND deleted = 0',
      ...[fileNameOf(id), owner, id],
    );
  } finally {
    await releaseFiles([id]);
  }
}

/** Undefined if it was deleted meanwhile. */
export async function photoBytes(id: string): Promise<Jpeg | undefined> {
  const read = (): Promise<Jpeg | undefined> => photoFiles.read(fileNameOf(id));
  return (await read()) ?? fetchPhoto(id).then(read);
}

/** An address that shows the photo; null if it was deleted meanwhile. */
export async function photoUri(id: string): Promise<string | null> {
  const name = fileNameOf(id);
  if (!(await photoFiles.uriOf(name))) await fetchPhoto(id);
  return (await photoFiles.uriOf(name)) ?? null;
}
