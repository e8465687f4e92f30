import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

/** What only local tools, local billing and samples say. */
const LOCAL_IN_APP = ['/local/fault', '/local/mail', '/local/store', 'Local tools', 'pretend-position'];
const LOCAL_IN_SERVER = ['/local/fault', '/local/token', '/local/entitlement', '/local/store', 'Sample '];

function bundleIn(directory) {
  return Buffer.concat(readdirSync(directory).map((file) => readFileSync(`${directory}/${file}`)));
}

const heldBy = (bundle, marks) => marks.filter((mark) => bundle.includes(mark));

describe('the release bundles', () => {
  it('are checked for marks that the local builds do hold', () => {
    expect(heldBy(bundleIn('dist/preview/_expo/static/js/web'), LOCAL_IN_APP)).toEqual(LOCAL_IN_APP);
    expect(heldBy(readFileSync('dist/server/local.js'), LOCAL_IN_SERVER)).toEqual(LOCAL_IN_SERVER);
  });

  it.each(['ios', 'android'])('for %s are Hermes bytecode with nothing local in it', (platform) => {
    const bundle = bundleIn(`dist/phones/_expo/static/js/${platform}`);
    expect(bundle.subarray(0, 8).toString('hex')).toBe('c61fbc03c103191f');
    expect(heldBy(bundle, ['Already recorded today', ...LOCAL_IN_APP, ...LOCAL_IN_SERVER])).toEqual([
      'Already recorded today',
    ]);
  });

  it('for the production server hold no stand-in', () => {
    expect(heldBy(readFileSync('dist/server/production.js'), LOCAL_IN_SERVER)).toEqual([]);
  });
});
