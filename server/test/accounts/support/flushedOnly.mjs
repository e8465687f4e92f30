import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join, resolve } from 'node:path';

// Loaded into a server, this keeps what a power cut would leave of each file: its content when it was last flushed.
// The copies lie in FLUSHED_DIR, each named after its file's inode, so that they follow a rename.
const paths = new Map();

function keepCopy(descriptor) {
  const stats = fs.fstatSync(descriptor);
  if (stats.isFile()) fs.copyFileSync(paths.get(descriptor), join(process.env.FLUSHED_DIR, `${stats.ino}`));
}

const { openSync } = fs;
fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, resolve(`${path}`));
  return descriptor;
};
fs.fsyncSync = keepCopy;

const { open } = fs.promises;
fs.promises.open = async (path, ...rest) => {
  const file = await open(path, ...rest);
  paths.set(file.fd, resolve(`${path}`));
  file.sync = async () => keepCopy(file.fd);
  return file;
};
syncBuiltinESMExports();
