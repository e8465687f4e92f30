import { readList } from '@/data/lists/listStore';
import { storedOwners } from '@/data/sync/recordKinds';
import { EMPTY_LIST, monumentIdsOf } from '../../../core/src/lists/merge';

/** All that a device shows of its account. */
async function shownOn(device, listId) {
  const [diary, displaced, photos] = [await device.diary(), await device.displaced(), await device.photos()];
  const inDiary = photos.filter(({ visitId }) => diary.some(({ id }) => id === visitId));
  return {
    shared: {
      diary: diary.map(({ id, note, updatedAt, visitedAt, lat, overallState }) => ({
        id,
        note,
        updatedAt,
        visitedAt,
        lat,
        overallState,
      })),
      displacedNotes: displaced.flatMap(({ notes }) => notes.map(({ text }) => text)).sort(),
      photos: inDiary.map(({ id, visitId }) => ({ id, visitId })),
      listEntries: monumentIdsOf((await readList(device.db, device.owner(), listId)) ?? EMPTY_LIST),
    },
    // One that was displaced before its upload is on its own device alone.
    displacedPhotos: displaced.flatMap(({ photoIds }) => photoIds),
  };
}

async function faultsOfAccount(world, account) {
  const { devices, newPhone, visits, notes, photos, listEntries } = world;
  const owner = account.user.id;
  for (const device of devices) await world.signIn(device, account);
  await newPhone.signIn(account);
  // A visit that is taken back goes up in one round, its photo from another device in the next.
  const rounds = world.has.photos ? 3 : 2;
  for (const device of [...Array(rounds).fill(devices).flat(), newPhone]) await world.exchange(device);

  const { shared, displacedPhotos } = await shownOn(newPhone, world.listIds.get(owner));
  const faults = [];
  for (const device of devices) {
    const shown = await shownOn(device, world.listIds.get(owner));
    const [has, expected] = [shown.shared, shared].map((view) => JSON.stringify(view));
    if (has !== expected) faults.push(`diverged: ${device.name} has ${has}, not ${expected}`);
    displacedPhotos.push(...shown.displacedPhotos);
  }
  const ownNotes = shared.diary.map(({ note }) => note);
  const excused = [
    ...ownNotes.filter((note) => visits.wasCarriedOver(note, false)),
    ...shared.displacedNotes.filter((note) => visits.wasCarriedOver(note, true)),
  ];
  return [
    ...visits.faultsIn(owner, shared.diary),
    ...notes.faultsIn(owner, [...ownNotes, ...shared.displacedNotes], excused),
    ...photos.faultsIn(owner, [...shared.photos.map(({ id }) => id), ...displacedPhotos]),
    ...listEntries.faultsIn(owner, shared.listEntries),
    ...faults,
  ];
}

/** Lets everything sync, and gives what is wrong then. A new phone stands for what the server has. */
export async function verdictOn(world) {
  const faults = [];
  for (const account of world.accounts) faults.push(...(await faultsOfAccount(world, account)));

  for (const device of world.devices) {
    for (const { id, owner } of await device.db.all('SELECT id, owner FROM visits')) {
      if (world.visits.ownerOf(id) !== world.ownerOn(device, owner))
        faults.push(`visit leaked: ${id} on ${device.name}`);
    }
    if ((await storedOwners(device.db)).includes(world.deletedAccountId))
      faults.push(`account kept: ${device.name}`);
  }
  const { rows } = await world.server.db.execute('select id from users');
  if (rows.some(({ id }) => id === world.deletedAccountId)) faults.push('account returned');
  return faults;
}
