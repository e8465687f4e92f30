import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { syncLists } from '@/data/lists/syncLists.service';
import { GUEST } from '@/data/session/owner';
import { forgetDeletedAccounts } from '@/data/session/deletedAccounts';
import { adoptGuestData, queueFailedRecords } from '@/data/sync/recordKinds';
import { seededRandom } from '../../../core/test/random';
import { contentModel } from './contentModel';
import { visitModel } from './visitModel';

export const HOUR_MS = 3_600_000;
const SKEWS_MS = [0, 0, 0, 120_000, -120_000, 3 * HOUR_MS, -3 * HOUR_MS, 9000 * HOUR_MS, -9000 * HOUR_MS];

/** One seed's three devices and two accounts, and the models of what their users have done. */
export async function openWorld({ server, clock, accounts, phones }, seed) {
  const random = seededRandom(seed);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const devices = [];
  for (const [place, phone] of phones.entries()) {
    await phone.reinstall();
    clock.skewsMs[place] = pick(SKEWS_MS);
    devices.push({
      ...phone,
      name: 'abcd'[place],
      skewMs: clock.skewsMs[place],
      recordedEarlier: [],
      recordedSinceDeletion: [],
    });
  }
  const newPhone = devices.pop();

  const world = {
    server,
    clock,
    random,
    pick,
    devices,
    newPhone,
    /** The last is held back, to take the place of one that is deleted. */
    accounts: accounts.slice(0, random() < 0.3 ? 2 : 1),
    spareAccount: accounts.at(-1),
    deletedAccountId: undefined,
    deletedAt: undefined,
    /** Each seed leaves some kinds out, so that the others meet more often. */
    has: {
      photos: random() < 0.5,
      lists: random() < 0.25,
      restores: seed % 2 === 1,
      accountDeletion: random() < 0.2,
    },
    listIds: new Map(accounts.map(({ user }) => [user.id, randomUUID()])),
    visits: visitModel(),
    notes: contentModel('note'),
    photos: contentModel('photo'),
    listEntries: contentModel('list entry'),
    steps: [],

    /** Each device has a guest of its own. */
    ownerOn: (device, owner = device.owner()) => (owner === GUEST ? device.name : owner),

    async learnOfDeletion(device) {
      if (!world.deletedAccountId) return;
      const unsent = await device.db.all(`SELECT id FROM visits WHERE sync_state <> 'synced'`);
      vi.setSystemTime(device.now());
      await device
        .runPass((run) => forgetDeletedAccounts(run, [world.deletedAccountId]))
        .finally(vi.useRealTimers);
      if (device.owner() === world.deletedAccountId) device.signOut();
      // By a wrong clock, a visit that was recorded here and never acknowledged can seem later than the deletion.
      const isInDoubt = (id) =>
        device.skewMs !== 0 && device.recordedEarlier.includes(id) && unsent.some((row) => row.id === id);
      const kept = (await device.diary(GUEST)).map(({ id }) => id).filter(isInDoubt);
      world.visits.moved(world.deletedAccountId, device.name, kept, { isInDoubt: true });
      world.visits.moved(world.deletedAccountId, device.name, device.recordedSinceDeletion);
    },

    async signIn(device, account) {
      await world.learnOfDeletion(device);
      await device.signIn(account, adoptGuestData);
      world.visits.moved(device.name, account.user.id);
    },

    /** In the app's order: photos wait for a successful exchange of visits, and lists for nothing. */
    async exchange(device, send = fetch, pageSize?) {
      try {
        await device.sync({ send, pageSize });
        if (world.has.photos && device.owner() !== GUEST) {
          await queueFailedRecords(device.owner(), device.db);
          await device.syncPhotos(send);
        }
      } finally {
        if (world.has.lists && device.owner() !== GUEST) await device.runPass(syncLists, send);
      }
    },
  };
  return world;
}
