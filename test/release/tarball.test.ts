import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { apiClient } from '../../server/test/support/apiClient';
import { startServerProcess } from '../../server/test/support/serverProcess';

const folder = mkdtempSync(join(tmpdir(), 'castle-tarball-'));
const command = join(folder, 'node_modules/.bin/castle-visit-tracker');

beforeAll(() => {
  // The build has been made, and other tests are reading it.
  execSync(`npm pack --silent --ignore-scripts --pack-destination "${folder}"`);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  execSync(`npm install --silent --prefer-offline ./${tarball}`, { cwd: folder });
});
afterAll(() => rmSync(folder, { recursive: true }));

it('gives a command that serves the API and the preview outside the checkout', async () => {
  const server = await startServerProcess([command], { DATA_DIR: join(folder, 'data') });
  try {
    const api = apiClient(server.url);
    expect((await api.get('/monuments')).body.monuments.length).toBeGreaterThan(2000);
    const page = String((await api.get('/diary', { accept: 'text/html' })).body);
    const [, script] = /<script src="([^"]+)"/.exec(page);
    expect(String((await api.get(script)).body)).toContain('No visits yet');
  } finally {
    await server.stop();
  }
});

it('gives the production command, which names its missing settings', async () => {
  await expect(startServerProcess([command, 'production'], { DATABASE_URL: '' })).rejects.toThrow(
    /DATABASE_URL/,
  );
});
