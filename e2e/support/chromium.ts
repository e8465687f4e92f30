import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = process.env.PATH.split(delimiter)
  .flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
  )
  .find((path) => existsSync(path));

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
};
