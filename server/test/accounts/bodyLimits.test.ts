import { afterAll, beforeAll, expect, it } from 'vitest';
import { signedInClient } from '../support/apiClient';
import { pastVisits } from '../support/furnishedAccount';
import { STAND_IN, startServerProcess } from '../support/serverProcess';
import { COMPLEX_JSON, sendBytes, startUpload } from './support/oversized';

let server, user;

// Parsing any one of the complex bodies would end a server with this little memory.
beforeAll(async () => {
  server = await startServerProcess(['--max-old-space-size=160', ...STAND_IN]);
  user = await signedInClient(server.url);
}, 120_000);
afterAll(() => server.stop());

const sync = (bytes, { token } = user) => sendBytes(`${server.url}/sync`, Buffer.from(bytes), { token });
const LARGE = `{"visits":[]}${' '.repeat(100_000)}`;

it.each(Object.keys(COMPLEX_JSON))('refuses %s, and names the limit', async (name) => {
  const { status, body } = await sync(COMPLEX_JSON[name]());
  expect([status, JSON.parse(body).error.code]).toEqual([413, 'too_large']);
  expect(body).toMatch(name.includes('nested') ? /nested more than 32 deep/ : /more than 100000 values/);
  expect((await user.get('/health')).status).toBe(200);
});

it('takes 32 levels and not 33, on any route', async () => {
  const rename = async (levels) => {
    const extra = JSON.parse('['.repeat(levels - 1) + ']'.repeat(levels - 1));
    return (await user.patch('/me', { displayName: 'Eva', extra })).status;
  };
  expect([await rename(32), await rename(33)]).toEqual([200, 413]);
});

it('takes a full batch whose notes are all brackets, commas, quotes and backslashes', async () => {
  const note = '"[{,\\'.repeat(100);
  const visits = pastVisits(1000).map((visit) => ({ ...visit, note }));
  const { status, body } = await user.post('/sync', { cursor: null, visits });
  expect([status, body.rejected, body.visits[0].note]).toEqual([200, [], note]);
});

it.each(['', '{"visits":[', '{"visits":["\\', ']]]]', '{"__proto__":{"a":1}}'])(
  'answers 400 to %j',
  async (json) => {
    expect((await sync(json)).status).toBe(400);
  },
);

it('holds 24 MiB of one account’s uploads at a time, while other accounts go on', async () => {
  const stalled = [1, 2, 3].map(() => startUpload(`${server.url}/sync`, { token: user.token }));
  const statusOf = async (who?) => (await sync(LARGE, who)).status;
  const fourth = startUpload(`${server.url}/sync`, { token: user.token });
  expect((await Promise.race([...stalled, fourth].map(({ reply }) => reply))).status).toBe(429);
  expect([await statusOf(), await statusOf(await signedInClient(server.url))]).toEqual([429, 200]);
  expect((await sync('{"visits":[]}')).status).toBe(200);

  for (const { upload } of [...stalled, fourth]) upload.destroy();
  await expect.poll(statusOf, { timeout: 10_000 }).toBe(200);
});
