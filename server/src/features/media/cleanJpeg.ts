import { PHOTO_LIMITS } from '@castles/core/api/media';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from '../../http/errors';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** Shared by the whole process, whose memory it bounds. */
const decoders = pLimit(2);
/** Each upload that waits for a decoder holds its body. */
const MOST_WAITING = 24;
const RETRY_AFTER_S = 5;

// The cache would keep each finished decoder's buffers, for a picture that is never asked for again.
sharp.cache(false);

function refuseAsBroken(): never {
  throw new Refusal(400, 'not_a_jpeg', 'The body is not a complete JPEG image');
}

/** An upload, upright, within the size limit and encoded afresh, which leaves none of its metadata. */
export async function cleanJpeg(upload: unknown): Promise<Buffer> {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!Buffer.isBuffer(upload) || !upload.subarray(0, JPEG_START.length).equals(JPEG_START)) refuseAsBroken();
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height, isProgressive } = await image.metadata().catch(refuseAsBroken);
  const mostPixels = isProgressive ? PHOTO_LIMITS.progressivePixels : PHOTO_LIMITS.pixels;
  if (width * height > mostPixels) {
    const kind = isProgressive ? 'progressive JPEG' : 'photo';
    throw new Refusal(413, 'too_large', `A ${kind} may have at most ${mostPixels} pixels`);
  }
  if (decoders.pendingCount >= MOST_WAITING) {
    throw new Refusal(429, 'rate_limited', 'Too many photos are waiting to be stored', RETRY_AFTER_S);
  }
  image
    .rotate()
    .resize(PHOTO_LIMITS.sidePx, PHOTO_LIMITS.sidePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 82 });
  return decoders(() => image.toBuffer()).catch(refuseAsBroken);
}
