import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a server command as its own process on a free port, and waits for the address that it prints. It calls no source. */
export async function startServerProcess(nodeArgs, env = {}) {
  const child = spawn(process.execPath, nodeArgs, {
    env: { ...process.env, PORT: '0', PHOTO_ORIGINS: 'none', CURATOR_CONTACT: undefined, ...env },
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const collect = (chunk) => {
      output += chunk;
      const address = / is at (http:\S+)/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    void exited.then(() => reject(new Error(`The server ended:\n${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export const LOCAL_MODE = ['--import', 'tsx', 'server/src/local/main.ts'];
export const STAND_IN = [...LOCAL_MODE, '--standin'];
