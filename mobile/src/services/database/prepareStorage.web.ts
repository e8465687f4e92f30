import pRetry from 'p-retry';

const POOL_DIRECTORY = 'expo-sqlite';
const POOL_FILES = 6;
const WHILE_HELD = { retries: 50, factor: 1, minTimeout: 100 };

/** Fails while a worker holds the file, and changes nothing. */
async function checkIsFree(file: FileSystemFileHandle): Promise<void> {
  await (await file.createWritable?.())?.abort();
}

/**
 * expo-sqlite keeps its databases in a pool of files, and does not recover from a reload at the wrong moment. It gives
 * up while the last page's worker is still finishing a statement, and it fills the pool only when that is empty.
 */
export async function prepareStorage(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_DIRECTORY, { create: true });
  const entries = (pool as unknown as { values(): AsyncIterator<FileSystemFileHandle> }).values();
  const files: FileSystemFileHandle[] = [];
  for (let entry = await entries.next(); !entry.done; entry = await entries.next()) files.push(entry.value);

  await Promise.all(files.map((file) => pRetry(() => checkIsFree(file), WHILE_HELD)));
  for (let count = files.length; count > 0 && count < POOL_FILES; count++)
    await pool.getFileHandle(`spare-${count}`, { create: true });
}
