import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { SaxesParser } from 'saxes';
import type { Position } from '../../geo';
import type { ByteSource } from '../byteSource';
import { checkSize, FileProblem } from '../fileProblem';
import { TRANSFER_LIMITS } from '../limits';
import type { Progress } from '../progress';

export interface GpxPoint extends Position {
  timeMs: number | null;
  isWaypoint: boolean;
  /** It follows the previous point on the same stretch of a track. */
  isJoined: boolean;
}

const CHUNK_BYTES = 128 * 1024;
const POINT_TAGS = new Set(['trkpt', 'rtept', 'wpt']);
const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,]\d+)?(?:Z|([+-]\d\d):?(\d\d))?$/;

const localName = (tag: string): string => tag.slice(tag.indexOf(':') + 1);

function degreesOf(written: string | undefined, most: number, row: number): number {
  const degrees = written?.trim() ? Number(written) : NaN;
  if (!(Math.abs(degrees) <= most)) throw new FileProblem('badPosition', { row, value: written ?? '' });
  return degrees;
}

/** GPX times are UTC unless they say otherwise. */
function timeOf(written: string, row: number): number | null {
  if (!written) return null;
  const [, day, time, hours = '+00', minutes = '00'] = ISO_TIME.exec(written) ?? [];
  const timeMs = day ? Date.parse(`${day}T${time}${hours}:${minutes}`) : NaN;
  if (Number.isNaN(timeMs)) throw new FileProblem('badTime', { row, value: written });
  // Route planners, and receivers without a fix, count from the start of 1970.
  return written < '1971' ? null : timeMs;
}

/** Streams the points of a GPX file, which can be too large to hold as a document. */
export async function readGpx(
  source: ByteSource,
  onPoint: (point: GpxPoint) => void,
  progress: Progress,
): Promise<void> {
  checkSize(source.size, TRANSFER_LIMITS.gpxBytes);
  const parser = new SaxesParser();
  const path: string[] = [];
  let point: GpxPoint | undefined;
  let isOnStretch = false;

  parser.on('opentag', ({ name, attributes }) => {
    const tag = localName(name);
    path.push(tag);
    if (tag === 'trkseg') isOnStretch = false;
    if (!POINT_TAGS.has(tag)) return;
    point = {
      lat: degreesOf(attributes.lat, 90, parser.line),
      lon: degreesOf(attributes.lon, 180, parser.line),
      timeMs: null,
      isWaypoint: tag === 'wpt',
      isJoined: tag === 'trkpt' && isOnStretch,
    };
    isOnStretch = tag === 'trkpt';
  });
  function readText(text: string): void {
    const isPointTime = path[path.length - 1] === 'time' && POINT_TAGS.has(path[path.length - 2] ?? '');
    if (point && isPointTime) point.timeMs ??= timeOf(text.trim(), parser.line);
  }
  parser.on('text', readText);
  parser.on('cdata', readText);
  parser.on('closetag', () => {
    if (POINT_TAGS.has(path.pop() ?? '') && point) onPoint(point);
  });
  parser.on('error', () => {
    throw new FileProblem('damagedGpx', { row: parser.line });
  });

  // Only digits are read, and those are the same in UTF-8 and in every code page.
  const decoder = new TextDecoder(getBOMEncoding(await source.read(0, 3)) ?? 'utf-8');
  for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
    const text = decoder.decode(await source.read(offset, CHUNK_BYTES), { stream: true });
    parser.write(offset === 0 ? text.trimStart() : text);
    await progress(offset / source.size);
  }
  parser.close();
}
