import type { PhotoFacts } from '@castles/core/transfer/photos/findInPhotos';
import type { Progress } from '@castles/core/transfer/progress';
import { Asset, AssetField, MediaType, Query, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { logError } from '@/services/errors/logError';

const AT_ONCE = 50;

/**
 * Android blanks the position in any photo that it hands to an app without ACCESS_MEDIA_LOCATION. A write-only
 * request asks for that alone, and not for the whole library.
 */
export async function askForPhotoPositions(): Promise<void> {
  if (Platform.OS === 'android') await requestPermissionsAsync(true, ['photo']);
}

async function positionOf(id: string): Promise<PhotoFacts['position']> {
  const location = await new Asset(id)
    .getLocation()
    .catch((error: unknown) => logError('photo position', error));
  return location ? { lat: location.latitude, lon: location.longitude } : null;
}

/** Where and when each photo in the library was taken; undefined if the user does not allow it. No picture is read. */
export async function scanPhotoLibrary(progress: Progress): Promise<PhotoFacts[] | undefined> {
  const { granted } = await requestPermissionsAsync(false, ['photo']);
  if (!granted) return undefined;
  const listed = await new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE).exeForMetadata();
  const photos: PhotoFacts[] = [];
  while (photos.length < listed.length) {
    await progress(photos.length / listed.length);
    const reading = listed
      .slice(photos.length, photos.length + AT_ONCE)
      .map(async ({ id, creationTime }) => ({
        uri: id,
        timeMs: creationTime || null,
        position: await positionOf(id),
      }));
    photos.push(...(await Promise.all(reading)));
  }
  return photos;
}

/** The file of a photo in the library; undefined if it cannot be had, as when it is in iCloud and there is no signal. */
export function libraryFileOf(id: string): Promise<string | undefined> {
  return new Asset(id).getUri().catch((error: unknown) => void logError('library photo', error));
}
