import { PHOTO_LIMITS } from '@castles/core/api/media';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedPhotos } from './types';
import { holdFile, releaseFiles } from './fileKeeping';
import { photoFiles } from './photoFiles';

/** The address of a temporary JPEG within the size limit; undefined if the asset is no readable image. */
async function shrink({ uri, width, height }: ImagePickerAsset): Promise<string | undefined> {
  const context = ImageManipulator.manipulate(uri);
  const side = PHOTO_LIMITS.sidePx;
  if (Math.max(width, height) > side) context.resize(width >= height ? { width: side } : { height: side });
  const image = await context.renderAsync().catch(() => undefined);
  try {
    return (await image?.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 }))?.uri;
  } finally {
    image?.release();
    context.release();
  }
}

/** Lets the user choose up to `room` photos from the gallery. Whoever gets their ids must release them. */
export async function pickPhotos(room: number): Promise<PickedPhotos> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: room,
  });
  const assets = result.assets ?? [];
  const temporary = assets.map(({ uri }) => uri);
  const picked: PickedPhotos = { ids: [], unreadableCount: 0, surplusCount: 0 };

  try {
    // One at a time: a decoded photo takes tens of megabytes.
    for (const asset of assets) {
      // Browsers and older Android pickers ignore the limit.
      if (picked.ids.length === room) {
        picked.surplusCount++;
        continue;
      }
      const uri = await shrink(asset);
      if (!uri) {
        picked.unreadableCount++;
        continue;
      }
      temporary.push(uri);
      const id = randomUUID();
      picked.ids.push(id);
      await holdFile(id, await photoFiles.readTemporary(uri));
    }
    return picked;
  } catch (error) {
    await releaseFiles(picked.ids);
    throw error;
  } finally {
    for (const uri of new Set(temporary)) photoFiles.dropTemporary(uri);
  }
}
