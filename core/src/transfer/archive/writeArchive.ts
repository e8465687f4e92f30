import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Bytes, ByteSink } from '../byteSource';
import { FileProblem } from '../fileProblem';
import type { Progress } from '../progress';
import { ARCHIVE, type ArchivedDiary, archivedDiarySchema, photoPathOf } from './format';

/** A larger zip needs ZIP64, which the app could not open again. */
const LARGEST_ZIP = 2 ** 32 - 1;

/**
 * Streams an archive, holding one photo at a time. A photo that `readPhoto` cannot give is left out, and the result
 * says how many were.
 */
export async function writeArchive(
  diary: ArchivedDiary,
  readPhoto: (id: string) => Promise<Bytes | undefined>,
  write: ByteSink,
  progress: Progress,
): Promise<{ missingPhotos: number }> {
  let written = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    written += bytes.length;
    if (written > LARGEST_ZIP) throw new FileProblem('archiveTooLarge');
    write(bytes);
  });
  function add(entry: ZipPassThrough | ZipDeflate, bytes: Uint8Array): void {
    zip.add(entry);
    entry.push(bytes, true);
  }

  const photoIds = diary.visits.flatMap((visit) => visit.photoIds);
  const missing = new Set<string>();
  for (const [index, id] of photoIds.entries()) {
    await progress(index / photoIds.length);
    const jpeg = await readPhoto(id);
    if (jpeg) add(new ZipPassThrough(photoPathOf(id)), jpeg);
    else missing.add(id);
  }

  const visits = diary.visits.map((visit) => ({
    ...visit,
    photoIds: visit.photoIds.filter((id) => !missing.has(id)),
  }));
  // Parsing drops the fields that only the phone needs, and proves that the archive can be opened again.
  const content = {
    format: ARCHIVE.format,
    version: ARCHIVE.version,
    ...archivedDiarySchema.parse({ ...diary, visits }),
  };
  add(new ZipDeflate(ARCHIVE.diaryPath), strToU8(JSON.stringify(content, null, 1)));
  zip.end();
  await progress(1);
  return { missingPhotos: missing.size };
}
