import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

/** What Czech and English programs write. Offered every encoding, the detector takes short Czech text for Western. */
const ENCODINGS: readonly string[] = ['UTF-8', 'windows-1250', 'ISO-8859-2'];

/** The text of a file, without its byte order mark. A mark, as in Excel's UTF-16, outranks the detector. */
export function decodeText(bytes: Uint8Array): string {
  const likeliest = analyse(bytes).find(({ name }) => ENCODINGS.includes(name));
  return legacyHookDecode(bytes, likeliest?.name ?? 'windows-1250');
}
