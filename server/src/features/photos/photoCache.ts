import { isLicensed } from '@castles/core/models/credit';
import type { PhotoWidth } from '@castles/core/models/photo';
import { and, eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import type { ServerContext } from '../../context';
import { preparedOnce } from '../../db/database';
import { photoFiles, photos } from '../../db/schema/catalogue';
import { notFound } from '../../http/errors';

const MISSING_FOR_MS = 3_600_000;
const MAX_PIXELS = 50_000_000;

/** An image at least `width` wide if there is one; undefined if there is none. Rejects while it cannot tell. */
export type PhotoSource = (originUrl: string, width: PhotoWidth) => Promise<Buffer | undefined>;

const photoQuery = preparedOnce((db) =>
  db
    .select({ originUrl: photos.originUrl, licence: photos.licence, jpeg: photoFiles.jpeg })
    .from(photos)
    .leftJoin(
      photoFiles,
      and(eq(photoFiles.photoId, photos.id), eq(photoFiles.width, sql.placeholder('width'))),
    )
    .where(eq(photos.id, sql.placeholder('id')))
    .prepare('photo_at_width'),
);

/** Encoding anew proves that the bytes are a picture, and leaves their metadata behind. */
function asJpeg(image: Buffer, width: number): Promise<Buffer | undefined> {
  return sharp(image, { limitInputPixels: MAX_PIXELS })
    .rotate()
    .resize({ width, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(() => undefined);
}

/** Gives a licensed photo from the database, after fetching it once if it is not there yet. */
export function photoCache(
  { db, now }: ServerContext,
  source: PhotoSource,
): (id: string, width: PhotoWidth) => Promise<Buffer> {
  // Both hold only ids that the catalogue has, so callers cannot make them grow.
  const missingUntil = new Map<string, number>();
  const underWay = new Map<string, Promise<Buffer | undefined>>();

  async function fetchAndStore(
    id: string,
    originUrl: string,
    width: PhotoWidth,
  ): Promise<Buffer | undefined> {
    const image = await source(originUrl, width);
    const jpeg = image?.length ? await asJpeg(image, width) : undefined;
    if (jpeg) await db.insert(photoFiles).values({ photoId: id, width, jpeg }).onConflictDoNothing();
    else missingUntil.set(`${id} ${width}`, now().getTime() + MISSING_FOR_MS);
    return jpeg;
  }

  return async (id, width) => {
    const [photo] = await photoQuery(db).execute({ id, width });
    if (!photo || !isLicensed(photo)) throw notFound('photo');
    if (photo.jpeg) return photo.jpeg;
    const key = `${id} ${width}`;
    if ((missingUntil.get(key) ?? 0) > now().getTime()) throw notFound('photo');
    const fetching =
      underWay.get(key) ?? fetchAndStore(id, photo.originUrl, width).finally(() => underWay.delete(key));
    underWay.set(key, fetching);
    const jpeg = await fetching;
    if (!jpeg) throw notFound('photo');
    return jpeg;
  };
}
