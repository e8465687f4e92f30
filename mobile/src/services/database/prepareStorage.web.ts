const POOL_DIRECTORY = 'expo-sqlite';
const POOL_FILES = 6;

/**
 * expo-sqlite keeps its databases in a pool of files that it fills only when empty. A reload while it is being
 * filled would leave too few for a database and its journal, for good.
 */
export async function prepareStorage(): Promise<void> {
  const pool = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle(POOL_DIRECTORY, { create: true });
  const names = (pool as unknown as { keys(): AsyncIterator<string> }).keys();
  let count = 0;
  while (!(await names.next()).done) count++;
  for (; count > 0 && count < POOL_FILES; count++)
    await pool.getFileHandle(`spare-${count}`, { create: true });
}
