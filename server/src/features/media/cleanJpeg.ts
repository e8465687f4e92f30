import { PHOTO_LIMITS } from '@castles/core/api/media';
import sharp from 'sharp';
import { Refusal } from '../../http/errors';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

function refuseAsBroken(): never {
  throw new Refusal(400, 'not_a_jpeg', 'The body is not a complete JPEG image');
}

/** An upload, upright, within the size limit and encoded afresh, which leaves none of its metadata. */
export async function cleanJpeg(upload: unknown): Promise<Buffer> {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!Buffer.isBuffer(upload) || !upload.subarray(0, JPEG_START.length).equals(JPEG_START)) refuseAsBroken();
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsBroken);
  if (width * height > PHOTO_LIMITS.pixels) {
    throw new Refusal(413, 'too_large', `A photo may have at most ${PHOTO_LIMITS.pixels} pixels`);
  }
  return image
    .rotate()
    .resize(PHOTO_LIMITS.sidePx, PHOTO_LIMITS.sidePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseAsBroken);
}
