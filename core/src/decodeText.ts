import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

/** What Czech and English programs write. Offered every encoding, the detector takes short Czech text for Western. */
const ENCODINGS: readonly string[] = ['UTF-8', 'windows-1250', 'ISO-8859-2'];

const SAMPLE_BYTES = 32 * 1024;

/** The text of a file, without its byte order mark. A mark, as in Excel's UTF-16, outranks the detector. */
export function decodeText(bytes: Uint8Array): string {
  // The detector is slow, and learns nothing from the lines before the first accent.
  const firstAccent = bytes.findIndex((byte) => byte > 127);
  const start = Math.max(0, firstAccent - 100);
  const likeliest = analyse(bytes.subarray(start, start + SAMPLE_BYTES)).find(({ name }) =>
    ENCODINGS.includes(name),
  );
  return legacyHookDecode(bytes, likeliest?.name ?? 'windows-1250');
}
