import { crc32 } from '@exodus/bytes/crc.js';
import { Inflate, strFromU8 } from 'fflate';
import type { Bytes, ByteSource } from './byteSource';
import { FileProblem } from './fileProblem';
import { TRANSFER_LIMITS } from './limits';

export interface ZipEntry {
  path: string;
  /** Unpacked, as the zip states it. `read` never gives or holds more. */
  size: number;
  read(): Promise<Bytes>;
}

interface StoredEntry extends Omit<ZipEntry, 'read'> {
  isDeflated: boolean;
  checksum: number;
  packedSize: number;
  headerOffset: number;
}

const END = { signature: 0x06054b50, length: 22, longestComment: 0xffff };
const LISTING = { signature: 0x02014b50, length: 46, longest: 512 };
const HEADER_LENGTH = 30;
/** Deflate grows a piece at most a thousandfold, so a false size is noticed within 16 MB. */
const PIECE_BYTES = 16 * 1024;

const viewOf = (bytes: Bytes): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function inflate(packed: Bytes, size: number): Bytes {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((piece) => {
    // Throws if the entry is larger than it states.
    bytes.set(piece, filled);
    filled += piece.length;
  });
  for (let at = 0; at < packed.length; at += PIECE_BYTES)
    inflater.push(packed.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= packed.length);
  return bytes;
}

async function readEntry(source: ByteSource, entry: StoredEntry): Promise<Bytes> {
  const damaged = new FileProblem('damagedEntry', { value: entry.path });
  const header = viewOf(await source.read(entry.headerOffset, HEADER_LENGTH));
  if (header.byteLength < HEADER_LENGTH || entry.packedSize > 2 * entry.size + PIECE_BYTES) throw damaged;
  const start = entry.headerOffset + HEADER_LENGTH + header.getUint16(26, true) + header.getUint16(28, true);
  let bytes = await source.read(start, entry.packedSize);
  try {
    if (entry.isDeflated) bytes = inflate(bytes, entry.size);
  } catch {
    throw damaged;
  }
  if (bytes.length !== entry.size || crc32(bytes) !== entry.checksum) throw damaged;
  return bytes;
}

async function readDirectory(source: ByteSource): Promise<Bytes> {
  const tailLength = Math.min(source.size, END.length + END.longestComment);
  const tail = viewOf(await source.read(source.size - tailLength, tailLength));
  let end = tail.byteLength - END.length;
  while (end >= 0 && tail.getUint32(end, true) !== END.signature) end--;
  if (end < 0) throw new FileProblem('damagedZip');

  const [length, offset] = [tail.getUint32(end + 12, true), tail.getUint32(end + 16, true)];
  if (offset + length > source.size) throw new FileProblem('damagedZip');
  const most = TRANSFER_LIMITS.zipEntries;
  if (tail.getUint16(end + 10, true) > most || length > most * LISTING.longest)
    throw new FileProblem('unpacksHugely');
  return source.read(offset, length);
}

function* entriesIn(directory: Bytes): Generator<StoredEntry> {
  const view = viewOf(directory);
  for (let at = 0; at < directory.length;) {
    const pathStart = at + LISTING.length;
    if (pathStart > directory.length || view.getUint32(at, true) !== LISTING.signature)
      throw new FileProblem('damagedZip');
    const pathEnd = pathStart + view.getUint16(at + 28, true);
    yield {
      path: strFromU8(directory.subarray(pathStart, pathEnd)).replace(/\\/g, '/'),
      isDeflated: view.getUint16(at + 10, true) !== 0,
      checksum: view.getUint32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      headerOffset: view.getUint32(at + 42, true),
    };
    at = pathEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
}

/**
 * Lists a zip from its directory, and reads one entry at a time. fflate alone would need the whole file in memory, or
 * would stream it by looking for signatures, which the bytes of a photo can hold by chance.
 */
export async function openZip(source: ByteSource): Promise<ZipEntry[]> {
  const entries = [...entriesIn(await readDirectory(source))];
  // Photos hardly shrink, so an honest zip outgrows itself only by its text.
  if (unpackedSize(entries) > 2 * source.size + TRANSFER_LIMITS.unpackedBytes)
    throw new FileProblem('unpacksHugely');
  return entries.map((entry) => ({
    path: entry.path,
    size: entry.size,
    read: () => readEntry(source, entry),
  }));
}

export const unpackedSize = (entries: readonly { size: number }[]): number =>
  entries.reduce((sum, { size }) => sum + size, 0);
