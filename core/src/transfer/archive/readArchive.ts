import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { z } from 'zod';
import { PHOTO_LIMITS } from '../../api/media';
import type { Bytes } from '../byteSource';
import { FileProblem } from '../fileProblem';
import { TRANSFER_LIMITS } from '../limits';
import type { ZipEntry } from '../zipReader';
import { ARCHIVE, type ArchivedDiary, archivedDiarySchema, archiveHeadSchema, photoPathOf } from './format';

export interface Archive extends ArchivedDiary {
  readPhoto(id: string): Promise<Bytes>;
}

const damagedDiary = (): FileProblem => new FileProblem('damagedEntry', { value: ARCHIVE.diaryPath });

function problemOf({ path }: z.core.$ZodIssue): FileProblem {
  const [part, index, field] = path;
  if (typeof index !== 'number') return damagedDiary();
  return new FileProblem(part === 'visits' ? 'badVisit' : 'badList', {
    row: index + 1,
    value: String(field ?? part),
  });
}

function parseDiary(bytes: Bytes): ArchivedDiary {
  let json: { visits?: unknown[]; lists?: unknown[] };
  try {
    json = JSON.parse(legacyHookDecode(bytes));
  } catch {
    throw damagedDiary();
  }
  const head = archiveHeadSchema.safeParse(json).data;
  if (!head) throw new FileProblem('unknownKind');
  if (head.version > ARCHIVE.version) throw new FileProblem('newerArchive');
  if ((json.visits?.length ?? 0) + (json.lists?.length ?? 0) > TRANSFER_LIMITS.archivedRecords)
    throw new FileProblem('unpacksHugely');
  const { data, error } = archivedDiarySchema.safeParse(json);
  if (error) throw problemOf(error.issues[0]!);
  return data;
}

/** Reads and checks the diary. Photos are read later, one at a time. No path in the zip is ever written to. */
export async function readArchive(entries: readonly ZipEntry[]): Promise<Archive> {
  // An archive that was unpacked and packed again has gained a folder.
  const diaryEntry = entries.find(({ path }) => `/${path}`.endsWith(`/${ARCHIVE.diaryPath}`));
  if (!diaryEntry) throw new FileProblem('unknownKind');
  if (diaryEntry.size > TRANSFER_LIMITS.unpackedBytes) throw new FileProblem('unpacksHugely');
  const diary = parseDiary(await diaryEntry.read());

  const folder = diaryEntry.path.slice(0, -ARCHIVE.diaryPath.length);
  const byPath = new Map(entries.map((entry) => [entry.path, entry]));
  const damagedPhoto = (id: string): FileProblem =>
    new FileProblem('damagedEntry', { value: photoPathOf(id) });
  function entryOf(id: string): ZipEntry {
    const entry = byPath.get(folder + photoPathOf(id));
    if (!entry || entry.size > PHOTO_LIMITS.bytes) throw damagedPhoto(id);
    return entry;
  }
  for (const { photoIds } of diary.visits) photoIds.forEach(entryOf);

  return {
    ...diary,
    async readPhoto(id) {
      const bytes = await entryOf(id).read();
      const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
      if (!isJpeg) throw damagedPhoto(id);
      return bytes;
    },
  };
}
