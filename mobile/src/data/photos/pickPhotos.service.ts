import { PHOTO_LIMITS } from '@castles/core/api/media';
import { randomUUID } from 'expo-crypto';
import { logError } from '@/services/errors/logError';
import { isDiskFull } from '@/services/errors/isDiskFull';
import { chooseImages } from '@/services/images/chooseImages';
import { shrinkToJpeg } from '@/services/images/shrinkToJpeg';
import { holdFile, releaseFiles } from './fileKeeping';
import { photoFiles } from './photoFiles';
import type { PickedPhotos } from './types';

const JPEG = { sidePx: PHOTO_LIMITS.sidePx, quality: 0.85 };

/** Keeps a JPEG of this image under a new id, which the caller must release. An unreadable image gives none. */
export async function holdPhoto(uri: string): Promise<string | undefined> {
  const jpegUri = await shrinkToJpeg(uri, JPEG).catch((error: unknown) => {
    if (isDiskFull(error)) throw error;
    logError('reading a photo', error);
  });
  if (!jpegUri) return undefined;
  const id = randomUUID();
  try {
    await holdFile(id, await photoFiles.readTemporary(jpegUri));
    return id;
  } catch (error) {
    await releaseFiles([id]);
    throw error;
  } finally {
    photoFiles.dropTemporary(jpegUri);
  }
}

/** Lets the user choose up to `room` photos from the gallery. Whoever gets their ids must release them. */
export async function pickPhotos(room: number): Promise<PickedPhotos> {
  const uris = await chooseImages(room);
  const picked: PickedPhotos = { ids: [], unreadableCount: 0, surplusCount: 0 };
  try {
    // One at a time: a decoded photo takes tens of megabytes.
    for (const uri of uris) {
      if (picked.ids.length === room) {
        picked.surplusCount++;
        continue;
      }
      const id = await holdPhoto(uri);
      if (id) picked.ids.push(id);
      else picked.unreadableCount++;
    }
    return picked;
  } catch (error) {
    await releaseFiles(picked.ids);
    throw error;
  } finally {
    for (const uri of new Set(uris)) photoFiles.dropTemporary(uri);
  }
}
