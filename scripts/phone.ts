import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';

const { API_URL, PORT = '8787' } = process.env;

/** Starts local mode on this machine's own network address, where a phone on the same Wi-Fi finds it. */
function startReachableServer(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const host =
    process.env.LOCAL_HOST ?? addresses.find((at) => at?.family === 'IPv4' && !at.internal)?.address;
  if (!host) throw new Error('This machine has no network address. Join the phone’s Wi-Fi, or set API_URL.');
  console.log(`Local mode trusts every caller, and ${host} is open to your network until you stop this.`);
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/local/main.ts'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, LOCAL_HOST: host, PORT },
  });
  process.on('exit', () => server.kill());
  return `http://${host}:${PORT}`;
}

spawn(
  process.execPath,
  [resolve('node_modules/expo/bin/cli'), 'start', '--dev-client', ...process.argv.slice(2)],
  {
    cwd: 'mobile',
    stdio: 'inherit',
    env: { APP_VARIANT: 'local', ...process.env, API_URL: API_URL ?? startReachableServer() },
  },
).on('exit', (code) => process.exit(code));
