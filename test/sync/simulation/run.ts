import { GUEST } from '@/data/session/owner';
import { inFlight, LOSING_REPLIES } from '../device';
import { NOTHING_TO_DO, userActs } from './userActs';
import { verdictOn } from './verdict';
import { HOUR_MS, openWorld } from './world';

const STEPS = 36;
/** How late a request may arrive. The app gives one up after 10 s. */
const LATEST_MS = 10 * 60_000;

const deckOf = (odds) => Object.entries(odds).flatMap(([act, count]) => Array(count).fill(act));

/** Three devices and two accounts live through one seed's mishaps. Gives what went wrong, and the steps. */
export async function simulate(stage, seed) {
  const { clock, emptyState, backup } = stage;
  await emptyState.rollBack();
  const world = await openWorld(stage, seed);
  const { random, pick, has, devices, steps } = world;
  if (has.restores) await backup.retake();

  const USER_ACTS = userActs(world);
  const userDeck = deckOf({
    ...{ record: 5, editNote: 9, editTime: 3, remove: 3, takeBack: 6, drop: 6, switchAccount: 2 },
    ...(has.photos && { addPhoto: 6, removePhoto: 2 }),
    ...(has.lists && { addToList: 5, removeFromList: 3, deleteList: 1 }),
  });
  const heldRequests = [];

  const NETWORKS = {
    working: () => fetch,
    losingRequests: () => () => Promise.reject(new Error('The request was lost')),
    losingReplies: () => LOSING_REPLIES,
    repeating: () => async (url, request) => (await inFlight(() => {})(url, request)) && fetch(url, request),
    delaying: () => (url, request) =>
      Promise.reject(heldRequests.push([url, { ...request, signal: null }, clock.ms])),
    interrupted: (device) =>
      inFlight(async () => {
        clock.ms += 100;
        const act = random() < 0.5 && pick(userDeck);
        if (act) await USER_ACTS[(steps.push(`  meanwhile: ${act}`), act)](device);
      }),
    crashing(device) {
      device.crashAfter(Math.floor(random() * (has.photos ? 40 : 14)));
      return fetch;
    },
  };

  /** A mishap may spare the first few calls, so that it meets photos and lists as well as visits. */
  function network(name, device) {
    const send = NETWORKS[name](device);
    let spared = pick([0, 0, 0, 1, 2, 3]);
    return (url, request) => (spared-- > 0 ? fetch : send)(url, request);
  }

  const ACTS = {
    ...USER_ACTS,
    async sync(device) {
      if (device.owner() === GUEST) return NOTHING_TO_DO;
      const name = pick(['working', 'working', 'interrupted', ...Object.keys(NETWORKS)]);
      steps.push(`  over a network that is ${name}`);
      const error = await world
        .exchange(device, network(name, device), pick([1, 2, 1000]))
        .catch((thrown) => thrown);
      device.crashAfter(Infinity);
      if (error?.kind === 'unauthorized' && world.deletedAccountId) await world.learnOfDeletion(device);
      else if (error && !['unreachable', 'timeout', 'crash'].includes(error.message)) throw error;
    },
    async deliverLate() {
      const [url, request] =
        pick(heldRequests.filter(([, , sentAt]) => clock.ms - sentAt <= LATEST_MS)) ?? [];
      return url ? inFlight(() => {})(url, request) : NOTHING_TO_DO;
    },
    backUp: backup.retake,
    // Phones alone keep all but an account deleted, even if the deletion log is lost with the database.
    restore: () => (has.accountDeletion || random() < 0.5 ? backup.restore() : backup.rollBack()),
    async deleteAccount() {
      if (world.deletedAccountId) return;
      const [account] = world.accounts.splice(0, 1, world.spareAccount);
      await account.delete('/me');
      world.deletedAccountId = account.user.id;
      world.deletedAt = new Date(clock.ms).toISOString();
      // The database stamps it by its own clock.
      await stage.server.db.execute(
        `update deletions set deleted_at = '${world.deletedAt}' where kind = 'account'`,
      );
    },
  };
  const deck = userDeck.concat(
    deckOf({
      ...{ sync: 26, deliverLate: 3 },
      ...(has.restores && { backUp: 2, restore: 2 }),
      ...(has.accountDeletion && { deleteAccount: 2 }),
    }),
  );

  for (const device of devices) if (random() < 0.8) await world.signIn(device, world.accounts[0]);
  for (let step = 0; step < STEPS; step++) {
    clock.ms += pick([100, 100, 1000, 1000, 60_000, 60_000, HOUR_MS / 2, 3 * HOUR_MS]);
    for (;;) {
      const [act, device] = [pick(deck), pick(devices)];
      steps.push(`${new Date(clock.ms).toISOString()} ${device.name} (${device.skewMs} ms off): ${act}`);
      if ((await ACTS[act](device)) !== NOTHING_TO_DO) break;
      steps.pop();
    }
  }

  return { faults: await verdictOn(world), steps };
}
