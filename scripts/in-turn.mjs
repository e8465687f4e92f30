// Plain JavaScript without libraries, because it runs before anything is installed.
import { linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';

const POLL_MS = 200;

/** A link appears whole or not at all, so a lock always names its holder. */
function take(lock) {
  const claim = `${lock}.${process.pid}`;
  writeFileSync(claim, String(process.pid));
  try {
    linkSync(claim, lock);
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    return false;
  } finally {
    rmSync(claim);
  }
}

function isAbandoned(lock) {
  try {
    process.kill(Number(readFileSync(lock, 'utf8')), 0);
    return false;
  } catch (error) {
    return error.code !== 'ENOENT';
  }
}

/** Runs `work` while no other command in this checkout runs work of the same `name`. */
export async function inTurn(name, work) {
  mkdirSync('.cache', { recursive: true });
  const lock = `.cache/${name}.lock`;
  for (let tries = 0; !take(lock); tries++) {
    if (tries === 1) console.log(`Waiting for another command, which holds ${lock}.`);
    // In turn too, or the slower of two commands would remove the lock that the quicker has just taken.
    if (isAbandoned(lock)) await inTurn(`${name}-removal`, () => isAbandoned(lock) && rmSync(lock));
    else await pause(POLL_MS);
  }
  try {
    return await work();
  } finally {
    rmSync(lock);
  }
}
