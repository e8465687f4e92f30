import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';
import { APP_RETURN, newDevice } from './support/accountsServer';

const SCRIPT = `index-${'0123456789abcdef'.repeat(2)}.js`;
let directory, server;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'castles-'));
  await writeFile(join(directory, 'index.html'), '<title>Preview</title>');
  await writeFile(join(directory, SCRIPT), 'void 0;'.repeat(1000));
  server = await startTestServer({ previewDir: directory });
});
afterAll(() => server.close().then(() => rm(directory, { recursive: true })));

it('lists the mail that it would have sent', async () => {
  const { challenge, verifier } = newDevice();
  await server.guest.post('/auth/email', { email: 'eva@example.org', challenge, redirectUri: APP_RETURN });
  const [{ to, link }] = (await server.guest.get('/local/mail')).body.mail;
  const token = new URL(link).searchParams.get('code');
  expect(
    (await server.guest.post('/auth/session', { provider: 'email', token, verifier })).body.user.email,
  ).toBe(to);
});

it('serves the preview packed, and lets a browser keep its hashed files but not its page', async () => {
  const script = await server.guest.get(`/${SCRIPT}`, { 'accept-encoding': 'gzip' });
  expect(script.headers.get('content-encoding')).toBe('gzip');
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect(script.body).toHaveLength(7000);
  const page = await server.guest.get('/sign-in', { accept: 'text/html' });
  expect([page.status, page.headers.get('cache-control')]).toEqual([200, 'public, max-age=0']);
});

it('sends security headers, but none that would cut off the sign-in pop-up', async () => {
  for (const path of ['/', '/health', '/delete-account', '/nowhere']) {
    const { headers } = await server.guest.get(path);
    expect([headers.get('x-content-type-options'), headers.get('referrer-policy')]).toEqual([
      'nosniff',
      'no-referrer',
    ]);
    expect([...headers.keys()].filter((name) => name.startsWith('cross-origin-'))).toEqual([]);
  }
  expect((await server.guest.get('/delete-account')).headers.get('content-security-policy')).toContain(
    "frame-ancestors 'none'",
  );
});

it('documents bearer authentication, and the access rule of every route', async () => {
  const { paths, components } = (await server.guest.get('/openapi.json')).body;
  expect(components.securitySchemes.bearer.scheme).toBe('bearer');
  expect(paths['/me'].get.security).toEqual([{ bearer: [] }]);
  expect(paths['/health'].get.security).toEqual([{}, { bearer: [] }]);
  expect(paths['/auth/session'].post.security).toEqual([]);
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.filter(({ description }) => !description?.startsWith('Access rule'))).toEqual([]);
});
