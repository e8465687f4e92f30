import { FILE_KINDS, type OutgoingFile, safeFileName } from './fileKinds';

let lastAddress = '';

export function removeSharedFiles(): void {
  URL.revokeObjectURL(lastAddress);
}

/** A browser downloads the file. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const parts: BlobPart[] = [];
  if (typeof outgoing.content === 'string') parts.push(outgoing.content);
  // The browser keeps a blob outside the page's memory.
  else await outgoing.content((bytes) => parts.push(new Blob([bytes])));

  removeSharedFiles();
  lastAddress = URL.createObjectURL(new Blob(parts, { type: FILE_KINDS[outgoing.kind].mimeType }));
  Object.assign(document.createElement('a'), { href: lastAddress, download: safeFileName(outgoing) }).click();
}
