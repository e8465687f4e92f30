import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { ownedVisitPhotos } from '@/data/photos/ownedVisitPhotos';
import * as photoStore from '@/data/photos/photoStore';
import { ownedVisits } from '@/data/visits/ownedVisits';
import * as listMerge from '../../core/src/lists/merge';
import * as history from '../../core/src/sync/history';
import { startTestServer } from '../../server/test/support/testServer';
import { serverBackup } from './backup';
import { openDevice } from './device';
import { simulate } from './simulation/run';

// Each device has a database of its own, and its photos need no files.
vi.mock('@/services/database/phoneDatabase', () => ({ phoneDatabase: undefined }));
vi.mock('@/data/photos/fileKeeping', () => ({ sweepFiles() {} }));
vi.mock('expo-file-system', () => ({}));

const [first, last = first] = (process.env.SEEDS ?? '1-200').split('-').map(Number);
const SEEDS_A_TEST = 50;
const START_MS = Date.parse('2026-03-27T08:00:00Z');

const clock = { ms: START_MS, skewsMs: [0, 0, 0, 0] };
let stage;

/** A `fetch` that hands its request straight to the server, since sockets would take a third of the time. */
const withoutSocket =
  (app) =>
  async (url, { method, headers, body }) => {
    const reply = await app.inject({ url, method, headers, body });
    const content = reply.statusCode === 204 ? null : reply.rawPayload;
    return new Response(content, {
      status: reply.statusCode,
      headers: { 'content-type': reply.headers['content-type'] },
    });
  };

beforeAll(async () => {
  const now = () => new Date(clock.ms);
  const server = { ...(await startTestServer({ now })), now };
  const accounts = await Promise.all([1, 2, 3].map(() => server.signIn({ state: 'premium' })));
  const phones = await Promise.all(
    clock.skewsMs.map((_, place) =>
      openDevice(server.url, { now: () => new Date(clock.ms + clock.skewsMs[place]) }),
    ),
  );
  vi.stubGlobal('fetch', withoutSocket(server.app));
  stage = {
    phones,
    server,
    clock,
    accounts,
    emptyState: await serverBackup(server, 'empty'),
    backup: await serverBackup(server),
  };
});
afterEach(async () => {
  vi.restoreAllMocks();
  await stage.server.db.execute('vacuum');
});
afterAll(() => stage.server.close());

function runSeed(seed) {
  clock.ms = START_MS;
  return simulate(stage, seed);
}

for (let from = first; from <= last; from += SEEDS_A_TEST) {
  const to = Math.min(last, from + SEEDS_A_TEST - 1);
  it(
    `converges, and loses, revives and leaks nothing: seeds ${from} to ${to}`,
    { timeout: 300_000 },
    async () => {
      for (let seed = from; seed <= to; seed++) {
        const { faults, steps } = await runSeed(seed);
        expect(faults, `SEEDS=${seed}\n${steps.join('\n')}\n`).toEqual([]);
      }
    },
  );
}

describe('a planted fault', () => {
  const plant = (owner, name, faulty) => () => vi.spyOn(owner, name).mockImplementation(faulty);
  const doNothing = async () => [];
  const deleteUntold = (tx, _, id) => tx.run('DELETE FROM visit_photos WHERE id = ?', id);
  const [{ notesOf }, { mergeLists }] = [history, listMerge];

  // The search starts at a seed that is known to show the fault, to save time.
  it.each([
    ['note lost', 1, plant(history, 'keptNotes', notesOf)],
    ['note returned', 1, plant(history, 'keptNotes', (...versions) => versions.flatMap(notesOf))],
    ['photo lost', 1, plant(photoStore, 'followMergedVisits', doNothing)],
    ['photo returned', 1, plant(photoStore, 'markPhotoDeleted', deleteUntold)],
    [
      'list entry returned',
      6,
      plant(listMerge, 'mergeLists', (...lists) =>
        mergeLists(...lists.map((list) => ({ ...list, removals: [] }))),
      ),
    ],
    ['visit lost', 23, plant(ownedVisits, 'keepForGuest', doNothing)],
    ['account kept', 23, plant(ownedVisitPhotos, 'wipe', doNothing)],
  ])('is caught as "%s"', { timeout: 300_000 }, async (expected, firstSeed, plantFault) => {
    plantFault();
    let seed = firstSeed;
    while (!(await runSeed(seed)).faults.some((fault) => fault.startsWith(expected))) {
      expect(++seed).toBeLessThan(firstSeed + 500);
    }
  });
});
