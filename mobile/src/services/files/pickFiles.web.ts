import type { ChosenFile } from '@castles/core/transfer/byteSource';
import { getDocumentAsync } from 'expo-document-picker';

export async function pickFiles(type: string): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map(({ name, uri, file = new Blob() }) => ({
    name,
    uri,
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  }));
}
