import { putList, readList } from '@/data/lists/listStore';
import { GUEST } from '@/data/session/owner';
import { selectVisitsById } from '@/data/visits/visitRows';
import { editVisit } from '@/data/visits/visitStore';
import { addToList, removeFromList, renameList } from '../../../core/src/lists/edit';
import { DELETED_LIST, EMPTY_LIST, monumentIdsOf } from '../../../core/src/lists/merge';
import { pragueDay } from '../../../core/src/pragueTime';
import { STARTER_MONUMENTS } from '../../../core/test/places';

const MOST_PHOTOS = 5;
export const NOTHING_TO_DO = Symbol();

/** What a user does on a device. Each act also tells the models. */
export function userActs(world) {
  const { clock, pick, random, visits, notes, photos, listEntries, steps } = world;
  const oldestFirst = (a, b) => a.createdAt.localeCompare(b.createdAt);
  const entriesByOwner = new Map();

  async function latestChange(device, id, more = {}) {
    const [{ updatedAt: stamp, history, note }] = await selectVisitsById(device.db, device.owner(), [id]);
    const change = {
      name: history?.ownEdit ?? id,
      stamp,
      note,
      isFuture: Date.parse(stamp) > clock.ms + 300_000,
      ...more,
    };
    steps.push(`  ${id} ${JSON.stringify(change)}`);
    return change;
  }

  /** `act` gets a visit that the device shows, and gives what the model must know of its change. */
  const onShownVisit = (act) => async (device) => {
    const shown = pick((await device.diary()).sort(oldestFirst));
    const more =
      shown && (await act(device, shown, () => !visits.isInDoubt(shown.id) && visits.ownerOf(shown.id)));
    if (!more) return NOTHING_TO_DO;
    visits.changed(shown, await latestChange(device, shown.id, more));
  };

  const onDisplaced = (act) => async (device) => {
    const displaced = pick((await device.displaced()).sort((a, b) => oldestFirst(a.visit, b.visit)));
    if (!displaced) return NOTHING_TO_DO;
    const texts = displaced.notes.map(({ text }) => text);
    steps.push(`  ${displaced.visit.id} ${[...texts, ...displaced.photoIds]}`);
    await act(device, displaced, texts);
  };

  const onList = (act) => async (device) => {
    const owner = device.owner();
    if (owner === GUEST) return NOTHING_TO_DO;
    const id = world.listIds.get(owner);
    const list = (await readList(device.db, owner, id)) ?? renameList(EMPTY_LIST, 'Autumn', device.now());
    const all = entriesByOwner.get(owner) ?? entriesByOwner.set(owner, { ids: [] }).get(owner);
    if (!list.deleted) await putList(device.db, owner, id, act(list, all, owner));
    // The deletion of a list is final, whatever other devices add to it.
    if (all.isDeleted) listEntries.removed(all.ids);
  };

  return {
    async record(device) {
      const monument = pick(STARTER_MONUMENTS.slice(0, 2));
      const isToday = (visit) =>
        visit.monumentId === monument.id && pragueDay(visit.visitedAt) === pragueDay(device.now());
      const isManual = (await device.diary()).some(isToday);
      const visitedAt = new Date(clock.ms - 1e11).toISOString();
      const id = await device.record(monument, isManual ? { method: 'manual', visitedAt } : {});
      const visit = (await device.diary()).find((row) => row.id === id);
      visits.recorded(world.ownerOn(device), visit, await latestChange(device, id));
      (world.deletedAccountId ? device.recordedSinceDeletion : device.recordedEarlier).push(id);
    },
    editNote: onShownVisit(async (device, shown, ownerNow) => {
      const note = `note ${notes.count() + 1}`;
      await device.edit(shown.id, note);
      notes.removed(shown.note ? [shown.note] : []);
      notes.added(note, ownerNow);
      return {};
    }),
    editTime: onShownVisit(async (device, { id, method }) => {
      const change = { visitedAt: new Date(1e12 + steps.length * 60_000).toISOString() };
      await device.write((tx, owner) => editVisit(tx, owner, id, change, device.now()));
      return method === 'manual' && { keepsNote: true };
    }),
    remove: onShownVisit(async (device, { id, note, history }) => {
      photos.mayBeGone((await device.photos()).flatMap((photo) => (photo.visitId === id ? photo.id : [])));
      notes.removed([note, ...(history?.displacedNotes ?? []).map(({ text }) => text)].filter(Boolean));
      await device.remove(id);
      return { isDeletion: true, deletedNote: note };
    }),
    takeBack: onDisplaced(async (device, displaced, [text]) => {
      await device.takeBack(displaced);
      notes.mayBeBack(text ? [text] : []);
      visits.changed(displaced.visit, await latestChange(device, displaced.visit.id));
    }),
    drop: onDisplaced(async (device, displaced, texts) => {
      await device.drop(displaced);
      notes.removed(texts);
      photos.removed(displaced.photoIds);
    }),

    addPhoto: onShownVisit(async (device, { id }, ownerNow) => {
      if (photos.count() === MOST_PHOTOS) return false;
      const photoId = `00000000-0000-4000-8000-00000000000${photos.count() + 1}`;
      photos.added(await device.addPhoto(id, photoId), ownerNow);
      return { isPhoto: photoId, keepsNote: true };
    }),
    async removePhoto(device) {
      const photo = pick(await device.photos());
      if (!photo) return NOTHING_TO_DO;
      steps.push(`  ${photo.id}`);
      await device.removePhoto(photo.id);
      photos.removed([photo.id]);
    },

    addToList: onList((list, all, owner) => {
      const { id } = STARTER_MONUMENTS[listEntries.count()];
      listEntries.added(id, () => owner);
      all.ids.push(id);
      return addToList(list, id, String(listEntries.count()).padStart(12, '0'));
    }),
    removeFromList: onList((list) => {
      const id = pick(monumentIdsOf(list));
      listEntries.removed(id ? [id] : []);
      return removeFromList(list, (other) => other === id);
    }),
    deleteList: onList((_, all) => ((all.isDeleted = true), DELETED_LIST)),

    switchAccount: (device) =>
      random() < 0.3 ? device.signOut() : world.signIn(device, pick([...world.accounts, world.accounts[0]])),
  };
}
