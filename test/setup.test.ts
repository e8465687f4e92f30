import { execFile, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

const project = mkdtempSync(join(tmpdir(), 'castle-setup-'));
const inProject = (...parts) => join(project, ...parts);
const env = {
  PATH: process.env.PATH,
  HOME: project,
  npm_config_offline: 'true',
  npm_config_update_notifier: 'false',
};
const run = async (command, ...args) =>
  (await promisify(execFile)(command, args, { cwd: project, env })).stdout;
const setUp = (...flags) => run(process.execPath, resolve('scripts/install-missing.mjs'), ...flags);
const present = (...names) => names.filter((name) => existsSync(inProject('node_modules', name)));

beforeAll(async () => {
  for (const name of ['library', 'tool']) {
    mkdirSync(inProject(name));
    writeFileSync(inProject(name, 'package.json'), JSON.stringify({ name, version: '1.0.0' }));
  }
  const dependencies = { library: 'file:library-1.0.0.tgz' };
  writeFileSync(
    inProject('package.json'),
    JSON.stringify({ dependencies, devDependencies: { tool: 'file:tool-1.0.0.tgz' } }),
  );
  await run('npm', 'pack', './library', './tool');
  await run('npm', 'install', '--package-lock-only');
});
beforeEach(() => rmSync(inProject('node_modules'), { recursive: true, force: true }));
afterAll(() => rmSync(project, { recursive: true }));

it('installs nothing after a plain npm ci', async () => {
  await run('npm', 'ci');
  expect([await setUp('--product'), await setUp()]).toEqual(['', '']);
});

it('installs the product once for two commands started together, and later adds only the tools', async () => {
  const outputs = await Promise.all([setUp('--product'), setUp('--product')]);
  expect(outputs.filter((output) => output.includes('Installing'))).toHaveLength(1);
  expect(present('library', 'tool')).toEqual(['library']);

  writeFileSync(inProject('node_modules/library/untouched'), '');
  await setUp();
  expect(present('library/untouched', 'tool')).toEqual(['library/untouched', 'tool']);
});

it('does not wait for a command that was killed', async () => {
  mkdirSync(inProject('.cache'), { recursive: true });
  writeFileSync(inProject('.cache/install.lock'), String(spawnSync(process.execPath, ['--version']).pid));
  await setUp('--product');
  expect(present('library')).toEqual(['library']);
});
