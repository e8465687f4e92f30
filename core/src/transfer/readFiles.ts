import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { Catalogue } from '../catalogue';
import { decodeText } from '../decodeText';
import type { Instant } from '../pragueTime';
import type { MonumentSearch } from '../search/monumentSearch';
import { type Archive, readArchive } from './archive/readArchive';
import type { ByteSource, ChosenFile } from './byteSource';
import { checkSize, FileProblem } from './fileProblem';
import { type Finding, type Found, onceADay } from './finding';
import { TRANSFER_LIMITS } from './limits';
import { findInPhotos, type PhotoFacts } from './photos/findInPhotos';
import { readExif } from './photos/readExif';
import { indexPlaces } from './placesInReach';
import { type Progress, stepOf } from './progress';
import { findInTable } from './sheets/findInTable';
import { createPlaceMatcher } from './sheets/matchPlace';
import { readDelimited } from './sheets/readDelimited';
import { isWorkbook, readWorkbook } from './sheets/readWorkbook';
import { findInGpx } from './tracks/findInGpx';
import { openZip } from './zipReader';

export interface ReadingContext {
  catalogue: Catalogue;
  search: MonumentSearch;
  now: Instant;
  progress: Progress;
}

/** By content, because phones and mail programs lose or change a file's type and extension. */
async function kindOf(file: ByteSource): Promise<'zip' | 'photo' | 'gpx' | 'text'> {
  const head = await file.read(0, 4096);
  const signature = String.fromCharCode(...head.subarray(0, 12));
  // eslint-disable-next-line no-control-regex
  if (/^PK[\x03\x05]/.test(signature)) return 'zip';
  if (/^(?:\xff\xd8|\x89PNG|GIF8|II\*|MM.\*|RIFF.{4}WEBP|.{4}ftyp)/s.test(signature)) return 'photo';
  if (signature.startsWith('\xd0\xcf\x11\xe0')) throw new FileProblem('oldWorkbook');
  const text = legacyHookDecode(head);
  if (/<(?:\w+:)?gpx[\s>]/.test(text)) return 'gpx';
  // eslint-disable-next-line no-control-regex
  if (/^\s*(?:<[?!a-z]|%PDF|\{)|[\x00-\x08]/i.test(text)) throw new FileProblem('unknownKind');
  return 'text';
}

function checked(found: Found): Found {
  if (found.findings.length > TRANSFER_LIMITS.rows)
    throw new FileProblem('tooManyRows', { limit: TRANSFER_LIMITS.rows });
  return found;
}

export function readPhotoFacts(photos: readonly PhotoFacts[], { catalogue, now }: ReadingContext): Found {
  return checked(findInPhotos(photos, indexPlaces(catalogue.monuments), now));
}

export async function readPastedLines(text: string, context: ReadingContext): Promise<Found> {
  const { catalogue, search, now, progress } = context;
  checkSize(text.length, TRANSFER_LIMITS.sheetBytes);
  const matcher = createPlaceMatcher(catalogue, search);
  return checked({ findings: await findInTable('', readDelimited(text), matcher, now, progress) });
}

/** Reads any mix of sheets, tracks and photos, or one archive. The first bad file stops it, and is named. */
export async function readFiles(
  files: readonly ChosenFile[],
  context: ReadingContext,
): Promise<Found | Archive> {
  if (files.length > TRANSFER_LIMITS.files)
    throw new FileProblem('tooManyFiles', { limit: TRANSFER_LIMITS.files });
  const { catalogue, search, now } = context;
  const matcher = createPlaceMatcher(catalogue, search);
  const placesInReach = indexPlaces(catalogue.monuments);
  const photos: PhotoFacts[] = [];

  async function readZip(file: ChosenFile, progress: Progress): Promise<Finding[] | Archive> {
    const entries = await openZip(file);
    if (!isWorkbook(entries)) return readArchive(entries);
    const sheets = (await readWorkbook(entries)).filter(({ table }) => table.length > 0);
    if (sheets.length === 0) throw new FileProblem('empty');
    const findings: Finding[][] = [];
    for (const [index, { name, table }] of sheets.entries()) {
      const label = sheets.length > 1 ? `${file.name} (${name})` : file.name;
      findings.push(await findInTable(label, table, matcher, now, stepOf(progress, index, sheets.length)));
    }
    return findings.flat();
  }

  async function read(file: ChosenFile, progress: Progress): Promise<Finding[] | Archive> {
    await progress(0);
    const kind = await kindOf(file);
    if (kind === 'zip') return readZip(file, progress);
    if (kind === 'gpx') return findInGpx(file, placesInReach, now, progress);
    if (kind === 'photo') {
      photos.push({ uri: file.uri, ...(await readExif(file)) });
      return [];
    }
    checkSize(file.size, TRANSFER_LIMITS.sheetBytes);
    const table = readDelimited(decodeText(await file.read(0, file.size)));
    if (table.length === 0) throw new FileProblem('empty');
    return findInTable(file.name, table, matcher, now, progress);
  }

  const findings: Finding[][] = [];
  for (const [index, file] of files.entries()) {
    try {
      const content = await read(file, stepOf(context.progress, index, files.length));
      if (Array.isArray(content)) findings.push(content);
      else if (files.length === 1) return content;
      else throw new FileProblem('archiveAmongOthers');
    } catch (error) {
      if (error instanceof FileProblem) error.details.file = file.name;
      throw error;
    }
  }
  const inPhotos = findInPhotos(photos, placesInReach, now);
  return checked({ ...inPhotos, findings: onceADay([...inPhotos.findings, ...findings.flat()]) });
}
