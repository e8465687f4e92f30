import { phoneDatabase } from '@/services/database/phoneDatabase';
import { logError } from '@/services/errors/logError';
import type { Jpeg } from './types';
import { photoFiles } from './photoFiles';
import { fileNameOf } from './photoStore';

const held = new Set<string>();

/**
 * Writes a photo's file, and spares it until it is released. It is listed as unwanted before it exists, so
 * that neither a crash nor a discarded form leaves a file without a row.
 */
export async function holdFile(photoId: string, jpeg: Jpeg): Promise<void> {
  const name = fileNameOf(photoId);
  held.add(name);
  await phoneDatabase.run('INSERT INTO unwanted_files (name) VALUES (?)', name);
  try {
    await photoFiles.write(name, jpeg);
  } catch (error) {
    // A full disk can leave half of it.
    await photoFiles.remove(name);
    throw error;
  }
}

/** From now on these files stay only if a row names them. */
export function releaseFiles(photoIds: readonly string[]): Promise<void> {
  for (const id of photoIds) held.delete(fileNameOf(id));
  return sweepFiles();
}

async function removeUnwanted(): Promise<void> {
  // A file that is released during the read has got a row which the read does not see.
  const heldBefore = new Set(held);
  const listed = await phoneDatabase.all<{ entry: number; name: string; isNamed: number | null }>(
    `SELECT rowid AS entry, name,
       name IN (SELECT file_name FROM visit_photos UNION ALL SELECT file_name FROM draft_files) AS isNamed
     FROM unwanted_files`,
  );
  const due = listed.filter(({ name }) => !heldBefore.has(name) && !held.has(name));
  if (due.length === 0) return;
  for (const { name, isNamed } of due) if (!isNamed) await photoFiles.remove(name);
  await phoneDatabase.run(
    'DELETE FROM unwanted_files WHERE rowid IN (SELECT value FROM json_each(?))',
    JSON.stringify(due.map(({ entry }) => entry)),
  );
}

let sweeping = Promise.resolve();

/** Removes the files of deleted photos. After a failure they stay listed for the next sweep. */
export function sweepFiles(): Promise<void> {
  return (sweeping = sweeping
    .then(removeUnwanted)
    .catch((error: unknown) => logError('removing photo files', error)));
}
