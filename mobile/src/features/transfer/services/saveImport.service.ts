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
import { addVisits, type NewVisit, putVisits } from '@/data/visits/visitStore';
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
 * `write` stores `newVisits`. Gives the number of photos stored.
 */
async function commitWithPhotos(
  newVisits: readonly { id: string }[],
  photos: readonly IncomingPhoto[],
  progress: Progress,
  write: (tx: Sql, owner: Owner, now: Date, photoIds: string[]) => Promise<void>,
): Promise<number> {
  const askingOwner = currentOwner();
  const newIds = new Set(newVisits.map(({ id }) => id));
  const idsByVisit = new Map<string, string[]>();
  const heldIds = (): string[] => [...idsByVisit.values()].flat();
  try {
    for (const [index, { visitId, hold }] of photos.entries()) {
      await progress(index / photos.length);
      const id = await hold();
      if (id) idsByVisit.set(visitId, [...(idsByVisit.get(visitId) ?? []), id]);
    }
    await writeDiary(async (tx, owner) => {
      if (owner !== askingOwner) throw new Cancelled();
      const now = trustedNow();
      await write(tx, owner, now, heldIds());
      for (const [visitId, ids] of idsByVisit)
        await (newIds.has(visitId) ? addPhotos : attachPhotos)(tx, owner, visitId, ids, now);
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
  const visits: NewVisit[] = [];
  for (const { visitId, monument, date, note = '', photos: uris = [] } of ticked) {
    const id = visitId ?? randomUUID();
    if (!visitId)
      visits.push({ id, monumentId: monument.id, method: 'manual', note: storedNote(note), ...date });
    photos.push(...uris.map((uri) => ({ visitId: id, hold: () => hold(uri) })));
  }

  let importId: number | undefined;
  const photoCount = await commitWithPhotos(visits, photos, progress, async (tx, owner, now, photoIds) => {
    await addVisits(tx, owner, visits, now);
    importId = await recordImport(tx, owner, { source, visitIds: visits.map(({ id }) => id), photoIds }, now);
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
  const photoCount = await commitWithPhotos(plan.visits, photos, progress, async (tx, owner) => {
    await putVisits(tx, owner, plan.visits, 'pending', 'false');
    await fillLists(tx, owner, plan.lists);
  });
  const added = { visits: plan.visits.length, photos: photoCount, ...countLists(plan.lists) };
  goToStep({ step: 'done', added });
  await announceListChange();
}
