import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../server/test/support/testServer';
import { simulate } from './simulation/run';

const [first, last = first] = (process.env.SEEDS ?? '1-200').split('-').map(Number);
const SEEDS_A_TEST = 50;
const START_MS = Date.parse('2027-03-26T08:00:00Z');

const clock = { ms: START_MS };
let server;
let accounts;

beforeAll(async () => {
  server = await startTestServer({ now: () => new Date(clock.ms) });
  accounts = [await server.signIn({ state: 'premium' }), await server.signIn({ state: 'premium' })];
});
afterAll(() => server.close());

for (let from = first; from <= last; from += SEEDS_A_TEST) {
  const to = Math.min(last, from + SEEDS_A_TEST - 1);
  it(
    `converges, and loses, revives and leaks nothing: seeds ${from} to ${to}`,
    { timeout: 300_000 },
    async () => {
      for (let seed = from; seed <= to; seed++) {
        clock.ms = START_MS;
        const { faults, steps } = await simulate(server, clock, accounts, seed);
        expect(faults, `SEEDS=${seed}\n${steps.join('\n')}\n`).toEqual([]);
      }
    },
  );
}
