import { execFileSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { build } from 'esbuild';
import { beforeAll, describe, expect, it } from 'vitest';
import { answers } from './hermes/rules';

const FOLDER = '.cache/hermes';
const HERMES = `${FOLDER}/node_modules/hermes-engine-cli/linux64-bin/hermes`;
const inNode = JSON.parse(JSON.stringify(answers()));

// The last Hermes that its makers published with a runner. It is too large to install for everyone.
describe.runIf(process.platform === 'linux' && process.arch === 'x64')('on Hermes 0.12', () => {
  let onHermes;

  beforeAll(async () => {
    if (!existsSync(HERMES))
      execFileSync('npm', ['install', '--no-save', '--prefix', FOLDER, 'hermes-engine-cli@0.12.0']);
    const { outputFiles } = await build({
      entryPoints: ['test/release/hermes/main.ts'],
      bundle: true,
      write: false,
      target: 'es2020',
    });
    const { code } = createRequire(import.meta.url)('@babel/core').transformSync(outputFiles[0].text, {
      compact: true,
      plugins: [
        '@babel/plugin-transform-classes',
        '@babel/plugin-transform-block-scoping',
        '@babel/plugin-transform-async-to-generator',
        '@babel/plugin-transform-unicode-regex',
        '@babel/plugin-transform-named-capturing-groups-regex',
      ],
    });
    writeFileSync(`${FOLDER}/rules.js`, code);
    const env = { TZ: 'Europe/Prague', LC_ALL: 'cs_CZ.UTF-8' };
    onHermes = JSON.parse(
      decodeURI(execFileSync(HERMES, ['-w', '-O', `${FOLDER}/rules.js`], { env, encoding: 'utf8' })),
    );
  });

  it.each(Object.keys(inNode))('core gives the same answers as in Node: %s', (rule) => {
    expect(inNode[rule].length).toBeGreaterThan(0);
    expect(onHermes[rule]).toEqual(inNode[rule]);
  });
});
