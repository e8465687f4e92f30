import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';
import { inTurn } from './in-turn.mjs';

const APP_INPUTS = ['package-lock.json', 'core/src', 'core/data', 'mobile/src', 'mobile/assets'];

function filesIn(directory: string, recursive: boolean): string[] {
  const paths = readdirSync(directory, { recursive, encoding: 'utf8' }).map((name) => join(directory, name));
  return paths.filter((path) => statSync(path).isFile()).sort();
}

function appFingerprint(): string {
  const hash = createHash('sha256');
  const files = APP_INPUTS.flatMap((input) => (statSync(input).isFile() ? input : filesIn(input, true)));
  for (const file of [...files, ...filesIn('mobile', false)]) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

function exportApp(variant: 'local' | 'release', platforms: string[], directory: string): void {
  const flags = [
    ...platforms.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    resolve(directory),
  ];
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), 'export', ...flags], {
    cwd: 'mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
}

const TARGETS: Record<string, () => void | Promise<void>> = {
  preview() {
    const stamp = 'dist/preview.fingerprint';
    const fingerprint = appFingerprint();
    if (existsSync(stamp) && existsSync('dist/preview') && readFileSync(stamp, 'utf8') === fingerprint)
      return;
    console.log('Building the browser preview; this takes a minute or two the first time.');
    rmSync(stamp, { force: true });
    exportApp('local', ['web'], 'dist/preview');
    writeFileSync(stamp, fingerprint);
  },

  async server() {
    console.log('Bundling the server.');
    await build({
      entryPoints: {
        local: 'server/src/local/main.ts',
        production: 'server/src/production.ts',
        curate: 'server/src/curator/main.ts',
      },
      outdir: 'dist/server',
      bundle: true,
      platform: 'node',
      format: 'esm',
      // These carry binaries of their own.
      external: ['sharp', '@electric-sql/pglite', 'fs-native-extensions'],
      banner: {
        js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
      },
    });
  },

  phones() {
    console.log('Building the Hermes bundles for iOS and Android.');
    exportApp('release', ['ios', 'android'], 'dist/phones');
  },
};

const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(TARGETS)) {
  const target = TARGETS[name];
  if (!target)
    throw new Error(`There is no target "${name}". Choose from ${Object.keys(TARGETS).join(', ')}.`);
  await inTurn(`build-${name}`, target);
}
