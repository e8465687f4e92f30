import { sql } from 'drizzle-orm';
import { pragueDay } from '../../../core/src/pragueTime';
import { seededRandom } from '../../../core/test/random';
import { STARTER_MONUMENTS } from '../../../core/test/places';
import { GUEST } from '@/data/session/owner';
import { inFlight, LOSING_REPLIES, openDevice, serverDiary } from '../device';
import { diaryModel } from './model';

const STEPS = 36;
const HOUR_MS = 3_600_000;
/** How late a request may arrive. The app gives one up after 10 s. */
const LATEST_MS = 10 * 60_000;
const SKEWS_MS = [0, 0, 0, 120_000, -120_000, 3 * HOUR_MS, -3 * HOUR_MS, 9000 * HOUR_MS, -9000 * HOUR_MS];

/** Copies all that sync keeps, and gives the way to put it back. */
async function backUp(db) {
  const tables = sql`(select json_agg(v) from visits v) as visits, (select json_agg(m) from sync_marks m) as marks,
    (select json_agg(u) from users u) as users`;
  const [saved] = (await db.execute(sql`select ${tables}`)).rows;
  const rowsOf = (table, rows) =>
    sql`json_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify(rows ?? [])}::text::json)`;
  return async () => {
    for (const [table, rows] of [
      ['visits', saved.visits],
      ['sync_marks', saved.marks],
    ]) {
      await db.execute(sql`delete from ${sql.raw(table)}`);
      await db.execute(sql`insert into ${sql.raw(table)} select * from ${rowsOf(table, rows)}`);
    }
    await db.execute(sql`update users set sync_counter = old.sync_counter, sync_mark = old.sync_mark
      from ${rowsOf('users', saved.users)} old where old.id = users.id`);
  };
}

/** Three devices and two accounts live through one seed's mishaps. Gives what went wrong, and the steps. */
export async function simulate(server, clock, accounts, seed) {
  const random = seededRandom(seed);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const model = diaryModel();
  const steps = [];
  const faults = [];
  const heldRequests = [];
  let notes = 0;
  let restore = await backUp(server.db);
  const restoreEmpty = restore;

  const devices = [];
  for (const name of 'abc') {
    const skewMs = pick(SKEWS_MS);
    devices.push({
      name,
      skewMs,
      ...(await openDevice(server.url, { now: () => new Date(clock.ms + skewMs) })),
    });
  }
  const ownerOn = (device, owner = device.owner()) => (owner === GUEST ? device.name : owner);

  async function stamping(device, id) {
    const { stamp } = await device.db.first('SELECT updated_at AS stamp FROM visits WHERE id = ?', id);
    return { stamp, isFuture: Date.parse(stamp) > clock.ms + 5 * 60_000 };
  }

  async function signIn(device, account) {
    await device.signIn(account);
    model.adopted(device.name, account.user.id);
  }

  async function change(device, apply, what) {
    const shown = pick((await device.diary()).sort((a, b) => a.visitedAt.localeCompare(b.visitedAt)));
    if (!shown) return;
    await apply(shown.id);
    model.changed(shown, { ...what, ...(await stamping(device, shown.id)) });
  }

  const USER_ACTS = {
    async record(device) {
      const monument = pick(STARTER_MONUMENTS.slice(0, 3));
      const isToday = (visit) =>
        visit.monumentId === monument.id && pragueDay(visit.visitedAt) === pragueDay(device.now());
      const isManual = (await device.diary()).some(isToday);
      const visitedAt = new Date(clock.ms - 1e11).toISOString();
      const id = await device.record(monument, isManual ? { method: 'manual', visitedAt } : {});
      const visit = (await device.diary()).find((row) => row.id === id);
      model.recorded(ownerOn(device), visit, await stamping(device, id));
    },
    edit(device, note = `note ${++notes}`) {
      return change(device, (id) => device.edit(id, note), { note });
    },
    remove: (device) => change(device, device.remove, { isDeletion: true }),
    switchAccount: (device) =>
      random() < 0.3 ? device.signOut() : signIn(device, pick([...accounts, accounts[0]])),
  };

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
        if (random() < 0.6) await USER_ACTS[pick(Object.keys(USER_ACTS))](device);
      }),
    crashing(device) {
      device.crashAfter(Math.floor(random() * 12));
      return fetch;
    },
  };

  const ACTS = {
    ...USER_ACTS,
    async sync(device) {
      if (device.owner() === GUEST) return;
      const network = pick(['working', 'working', 'interrupted', ...Object.keys(NETWORKS)]);
      steps.push(`  over a network that is ${network}`);
      await device.sync({ send: NETWORKS[network](device), pageSize: pick([1, 2, 1000]) }).catch((error) => {
        if (!['unreachable', 'timeout', 'crash'].includes(error.message)) throw error;
      });
      device.crashAfter(Infinity);
    },
    async deliverLate() {
      const [url, request] =
        pick(heldRequests.filter(([, , sentAt]) => clock.ms - sentAt <= LATEST_MS)) ?? [];
      if (url) await inFlight(() => {})(url, request);
    },
    backUp: async () => (restore = await backUp(server.db)),
    restore: () => restore().then(model.restored),
  };
  const odds = {
    record: 10,
    edit: 6,
    remove: 4,
    switchAccount: 3,
    sync: 20,
    deliverLate: 3,
    backUp: 1,
    restore: seed % 2,
  };
  const deck = Object.entries(odds).flatMap(([act, count]) => Array(count).fill(act));

  for (const device of devices) if (random() < 0.8) await signIn(device, accounts[0]);
  for (let step = 0; step < STEPS; step++) {
    clock.ms += pick([100, 100, 1000, 1000, 60_000, 60_000, HOUR_MS / 2, 6 * HOUR_MS]);
    const [act, device] = [pick(deck), pick(devices)];
    steps.push(`${new Date(clock.ms).toISOString()} ${device.name} (${device.skewMs} ms off): ${act}`);
    await ACTS[act](device);
  }

  for (const account of accounts) {
    for (const device of devices) await signIn(device, account);
    for (const device of [...devices, ...devices]) await device.sync();
    const diary = await serverDiary(account);
    faults.push(...model.faultsIn(account.user.id, diary));
    const expected = JSON.stringify(
      diary.map(({ id, note, updatedAt, lat }) => [id, note, updatedAt, lat, 'synced']),
    );
    for (const device of devices) {
      const shown = (await device.diary()).map((row) => [
        row.id,
        row.note,
        row.updatedAt,
        row.lat,
        row.syncState,
      ]);
      if (JSON.stringify(shown) !== expected)
        faults.push(`diverged: ${device.name} has ${shown}, not ${expected}`);
    }
  }
  for (const device of devices) {
    for (const { id, owner } of await device.db.all('SELECT id, owner FROM visits')) {
      if (model.ownerOf(id) !== ownerOn(device, owner)) faults.push(`leaked: ${id} on ${device.name}`);
    }
    await device.close();
  }
  await restoreEmpty();
  return { faults, steps };
}
