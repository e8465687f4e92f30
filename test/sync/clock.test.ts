import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { loadClockCheck, trustedNow } from '@/data/sync/trustedTime';
import { checkClock } from '@/data/visits/checkClock';
import { KARLSTEJN } from '../../core/test/places';
import { openDevice } from './device';

const HOUR_MS = 3_600_000;
const START_MS = Date.parse('2027-03-26T08:00:00Z');
const WRONG_CLOCKS = [
  ['ahead', 50 * HOUR_MS],
  ['behind', -9000 * HOUR_MS],
];

let trueMs;
let phone;
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  phone = await openDevice('', { now: trustedNow });
  await loadClockCheck(phone.db);
});
afterEach(() => void vi.useRealTimers());

function setClocks(hour, skewMs) {
  trueMs = START_MS + hour * HOUR_MS;
  vi.setSystemTime(trueMs + skewMs);
}
const connect = () => phone.runPass(checkClock, async () => Response.json({ now: new Date(trueMs) }));
const hoursOfVisits = async () =>
  (await phone.diary()).map(({ visitedAt }) => (Date.parse(visitedAt) - START_MS) / HOUR_MS);

it.each(WRONG_CLOCKS)(
  'a clock known to be %s gives the true time offline, also after a restart',
  async (_, skewMs) => {
    setClocks(0, skewMs);
    await connect();
    await loadClockCheck((await openDevice('')).db);
    await loadClockCheck(phone.db);
    setClocks(1, skewMs);
    await phone.record(KARLSTEJN);
    expect(await hoursOfVisits()).toEqual([1]);
  },
);

it.each(
  WRONG_CLOCKS.flatMap(([way, skewMs]) => [
    [`was ${way} from the start`, null, skewMs, skewMs],
    [`went ${way} before the check-in`, 0, skewMs, skewMs],
    [`went ${way} only after the check-in`, 0, 0, skewMs],
    [`was ${way} and was put right`, skewMs, 0, 0],
  ]),
)(
  'a check-in has the true time at the next connection if the clock %s offline',
  async (_, before, during, after) => {
    setClocks(0, before);
    if (before !== null) await connect();
    setClocks(1, during);
    await phone.record(KARLSTEJN);
    setClocks(2, after);
    await connect();
    expect(await hoursOfVisits()).toEqual([1]);
  },
);

it.each([
  ['just before the connection, by the slow clock', 239, -72 * HOUR_MS],
  ['soon after the last connection, by the right one', 1, 0],
])(
  'after ten days offline, in which the clock lost three, a check-in %s has the true time',
  async (_, hour, skewMs) => {
    setClocks(0, 0);
    await connect();
    setClocks(hour, skewMs);
    await phone.record(KARLSTEJN);
    setClocks(240, -72 * HOUR_MS);
    await connect();
    expect(await hoursOfVisits()).toEqual([hour]);
  },
);

it('ends the pass before a check-in is sent, if the server’s time does not arrive', async () => {
  setClocks(1, 50 * HOUR_MS);
  await phone.record(KARLSTEJN);
  const pass = phone.runPass(checkClock, () => Promise.reject(new Error('Weak signal')));
  await expect(pass).rejects.toMatchObject({ kind: 'unreachable' });
});

it('corrects the check-in of an account that has signed out meanwhile', async () => {
  const account = { user: { id: 'eva' }, token: 'token' };
  setClocks(1, 50 * HOUR_MS);
  await phone.signIn(account);
  await phone.record(KARLSTEJN);
  phone.signOut();
  await connect();
  await phone.signIn(account);
  expect(await hoursOfVisits()).toEqual([1]);
});
