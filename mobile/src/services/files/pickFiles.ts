import type { Bytes, ChosenFile } from '@castles/core/transfer/byteSource';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

function readPart(file: File, offset: number, length: number): Bytes {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Lets the user choose files, and gives copies of them in the cache. Whoever gets them must release them. */
export async function pickFiles(type: string): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    const { size } = file;
    const read: ChosenFile['read'] = async (offset, length) =>
      offset < size && length > 0
        ? readPart(file, offset, Math.min(length, size - offset))
        : new Uint8Array();
    return { name, uri, size, read, release: () => file.exists && file.delete() };
  });
}
