import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_KINDS, type OutgoingFile, safeFileName } from './fileKinds';

const outbox = (): Directory => new Directory(Paths.cache, 'shared-files');

/** The receiving app may read a file long after the sheet has closed, so it stays until the next is shared. */
export function removeSharedFiles(): void {
  if (outbox().exists) outbox().delete();
}

/** Writes a file and opens the share sheet with it. If writing fails, nothing is shared or left behind. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  removeSharedFiles();
  outbox().create();
  const file = new File(outbox(), safeFileName(outgoing));
  try {
    file.create();
    if (typeof outgoing.content === 'string') file.write(outgoing.content);
    else await outgoing.content((bytes) => file.write(bytes, { append: true }));
  } catch (error) {
    removeSharedFiles();
    throw error;
  }
  await shareAsync(file.uri, FILE_KINDS[outgoing.kind]);
}
