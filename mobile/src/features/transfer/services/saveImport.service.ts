import type { Archive } from '@castles/core/transfer/archive/readArchive';
import type { RestorePlan } from '@castles/core/transfer/archive/planRestore';
import { Cancelled, type Progress } from '@castles/core/transfer/progress';
import type { ReadyFinding } from '@castles/core/transfer/review';
import { randomUUID } from 'expo-crypto';
import { announceListChange, fillLists } from '@/data/lists/changeLists.service';
import { recordImport } from '@/data/imports/importStore';
import { holdFile, releaseFiles } from '@/data/photos/fileKeeping';
import { addPhotos, attachPhotos } from '@/data/photos/photoStore';
import { holdPhoto } from '@/data/photos/pickPhotos.service';
import type { Owner } from '@/data/session/owner';
import { currentOwner } from '@/data/session/sessionStore';
import { trustedNow } from '@/data/sync/trustedTime';
import { writeDiary } from '@/data/visits/changeVisit.service';
import { storedNote } from '@/data/visits/note';
import { addVisits, putVisits } from '@/data/visits/visitStore';
import type { Sql } from '@/services/database/sqlDatabase';
import { libraryFileOf } from '@/services/files/photoLibrary';
import { countLists } from './diaryCounts';
import { type FoundVisits, goToStep, setPasted } from './pendingImport';

interface IncomingPhoto {
  visitId: string;
  /** Writes and holds its file, and gives its id; undefined if it cannot be read. */
  hold(): Promise<string | undefined>;
}

/**
 * Writes the photos' files first and then commits everything at once, so that a failure or a cancel changes nothing.
 * Gives the number of photos stored.
 */
async function commitWithPhotos(
  photos: readonly IncomingPhoto[],
  progress: Progress,
  write: (tx: Sql, owner: Owner, photoIds: ReadonlyMap<string, string[]>, now: Date) => Promise<void>,
): Promise<number> {
  const askingOwner = currentOwner();
  const photoIds = new Map<string, string[]>();
  const heldIds = (): string[] => [...photoIds.values()].flat();
  try {
    for (const [index, { visitId, hold }] of photos.entries()) {
      await progress(index / photos.length);
      const id = await hold();
      if (id) photoIds.set(visitId, [...(photoIds.get(visitId) ?? []), id]);
    }
    await writeDiary(async (tx, owner) => {
      if (owner !== askingOwner) throw new Cancelled();
      await write(tx, owner, photoIds, trustedNow());
      await progress(1);
    });
    return heldIds().length;
  } finally {
    await releaseFiles(heldIds());
  }
}

/** Adds the ticked findings as manual visits. `source` names the import in the list of those that can be undone. */
export async function saveFindings(
  { origin }: FoundVisits,
  ticked: readonly ReadyFinding[],
  source: string,
  progress: Progress,
): Promise<void> {
  async function hold(uri: string): Promise<string | undefined> {
    const file = origin === 'library' ? await libraryFileOf(uri) : uri;
    return file && holdPhoto(file);
  }
  const photos: IncomingPhoto[] = [];
  const visits = ticked.map(({ monument, date, note = '', photos: uris = [] }) => {
    const id = randomUUID();
    photos.push(...uris.map((uri) => ({ visitId: id, hold: () => hold(uri) })));
    return { id, monumentId: monument.id, method: 'manual' as const, note: storedNote(note), ...date };
  });

  let importId: number | undefined;
  const photoCount = await commitWithPhotos(photos, progress, async (tx, owner, photoIds, now) => {
    await addVisits(tx, owner, visits, now);
    for (const [visitId, ids] of photoIds) await addPhotos(tx, owner, visitId, ids, now);
    const visitIds = visits.map(({ id }) => id);
    importId = await recordImport(tx, owner, source, visitIds, now);
  });
  if (origin === 'pasted') setPasted('');
  const added = { visits: visits.length, photos: photoCount };
  goToStep({ step: 'done', added, importId, unreadablePhotos: photos.length - photoCount });
}

export async function restoreArchive(archive: Archive, plan: RestorePlan, progress: Progress): Promise<void> {
  const photos = plan.photos.map(({ visitId, id, archivedId }) => ({
    visitId,
    hold: async () => holdFile(id, await archive.readPhoto(archivedId)).then(() => id),
  }));
  const restoredIds = new Set(plan.visits.map(({ id }) => id));

  const photoCount = await commitWithPhotos(photos, progress, async (tx, owner, photoIds, now) => {
    await putVisits(tx, owner, plan.visits, 'pending', 'false');
    for (const [visitId, ids] of photoIds)
      await (restoredIds.has(visitId) ? addPhotos : attachPhotos)(tx, owner, visitId, ids, now);
    await fillLists(tx, owner, plan.lists);
  });
  goToStep({
    step: 'done',
    added: { visits: plan.visits.length, photos: photoCount, ...countLists(plan.lists) },
  });
  await announceListChange();
}
