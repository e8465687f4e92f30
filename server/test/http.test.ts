import { Writable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { privateLogger } from '../src/http/logging';
import { apiClient } from './support/apiClient';
import { startTestServer } from './support/testServer';

let server;
let log = '';

beforeAll(async () => {
  const stream = new Writable({ write: (line, _, done) => done(void (log += line)) });
  server = await startTestServer({
    fastify: { logger: privateLogger('info', stream) },
    extend: (api) =>
      api.get('/broken', { config: { access: 'browse' } }, (request) =>
        server.db.execute(sql`select ${request.query.secret}::int`),
      ),
  });
});
afterAll(() => server.close());

describe('the HTTP layer', () => {
  it('answers every error in one shape', async () => {
    const replies = await Promise.all([
      server.guest.get('/nowhere'),
      server.guest.get('/me'),
      server.guest.get('/monuments/%E0%A4%A'),
      apiClient(server.url, 'wrong').get('/health'),
      server.guest.post('/auth/session', { provider: 'fax' }),
      server.guest.post('/auth/session', { token: 'x'.repeat(100_000) }),
    ]);
    expect(replies.map(({ status, body }) => [status, body.error.code])).toEqual([
      [404, 'not_found'],
      [401, 'unauthorized'],
      [400, 'bad_request'],
      [401, 'unauthorized'],
      [400, 'bad_request'],
      [413, 'too_large'],
    ]);
    expect(replies[4].body.error.message).toContain('provider');
  });

  it.each(['/nowhere', '/auth/google/start', '/monuments/%E0%A4%A'])(
    'shows a browser a page for %s',
    async (path) => {
      expect(`${(await server.guest.get(path, { accept: 'text/html' })).body}`).toContain(
        'This page cannot be opened',
      );
    },
  );

  it('describes its routes from the shared schemas', async () => {
    const { body } = await server.guest.get('/openapi.json');
    expect(body.paths['/auth/session'].post.requestBody.content['application/json'].schema.required).toEqual(
      expect.arrayContaining(['provider', 'token']),
    );
  });

  it('logs a failure without the token, the address or the values of the query', async () => {
    const user = await server.signIn();
    const { status, body } = await user.get('/broken?secret=eva@example.org');
    expect([status, body.error.code]).toEqual([500, 'internal']);
    expect(log).toContain('22P02');
    expect(log).not.toContain('eva@');
    expect(log).not.toContain(user.token);
  });
});

describe('the fault switch', () => {
  afterEach(() => server.guest.put('/local/fault', { mode: 'none' }));

  it('drops connections while offline', async () => {
    await server.guest.put('/local/fault', { mode: 'offline' });
    await expect(server.guest.get('/health')).rejects.toThrow('fetch failed');
  });

  it('shows a browser a page in its language while refusing, and no JSON', async () => {
    await server.guest.put('/local/fault', { mode: 'refusing' });
    for (const path of ['/delete-account', '/auth/link?code=x', '/auth/google/start']) {
      const page = await server.guest.get(path, { accept: 'text/html,*/*', 'accept-language': 'cs' });
      expect([page.status, page.headers.get('content-type')]).toEqual([503, 'text/html; charset=utf-8']);
      expect(`${page.body}`).toContain('Náš server není dostupný');
    }
  });

  it('answers 503 while refusing', async () => {
    await server.guest.put('/local/fault', { mode: 'refusing' });
    expect((await server.guest.get('/health')).status).toBe(503);
  });
});
