import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { gps } from 'exifreader/groups';
import { DateTimeDigitized, DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';
import { fromPragueClock } from '../../pragueTime';
import type { ByteSource } from '../byteSource';
import type { PhotoFacts } from './findInPhotos';

/** Cameras put the tags before the picture. */
const HEAD_BYTES = 512 * 1024;

const reader = createReader({
  formats: [jpeg, heic, avif, png, tiff, webp],
  groups: [gps],
  tags: [DateTimeOriginal, DateTimeDigitized, OffsetTimeOriginal],
});

/** A camera writes what its clock shows. At a Czech castle that is Prague's time, unless it names its zone. */
function timeOf(written = '', offset = ''): number | null {
  const [, date, time] = /^(\d{4}:\d\d:\d\d) (\d\d:\d\d:\d\d)/.exec(written) ?? [];
  const day = date?.replace(/:/g, '-');
  if (!day || Number.isNaN(Date.parse(`${day}T${time}Z`))) return null;
  return /^[+-][01]\d:[0-5]\d$/.test(offset)
    ? Date.parse(`${day}T${time}${offset}`)
    : fromPragueClock(day, time).getTime();
}

/** Where and when a photo was taken. One whose tags cannot be read says neither, and does not stop the others. */
export async function readExif(source: ByteSource): Promise<Omit<PhotoFacts, 'uri'>> {
  const head = await source.read(0, HEAD_BYTES);
  const tags = await reader.load(new Uint8Array(head).buffer).catch(() => undefined);
  const { exif, gps: place } = tags ?? {};
  const [lat, lon] = [place?.Latitude ?? NaN, place?.Longitude ?? NaN];
  const taken = exif?.DateTimeOriginal ?? exif?.DateTimeDigitized;
  return {
    position: Number.isFinite(lat + lon) ? { lat, lon } : null,
    timeMs: timeOf(taken?.description, exif?.OffsetTimeOriginal?.description),
  };
}
