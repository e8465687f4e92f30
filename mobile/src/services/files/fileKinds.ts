import type { ByteSink } from '@castles/core/transfer/byteSource';

export const FILE_KINDS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
} as const;

export interface OutgoingFile {
  /** Any text, without an extension. */
  name: string;
  kind: keyof typeof FILE_KINDS;
  /** Text, or a function that writes a large file piece by piece. */
  content: string | ((write: ByteSink) => Promise<void>);
}

const MAX_NAME_CHARACTERS = 60;

/** A name that every file system takes, and that needs no escaping in a file address. */
export function safeFileName({ name, kind }: OutgoingFile): string {
  const words = name.normalize('NFD').replace(/\p{M}/gu, '').match(/\w+/g) ?? [kind];
  return `${words.join('-').slice(0, MAX_NAME_CHARACTERS)}.${kind}`;
}
