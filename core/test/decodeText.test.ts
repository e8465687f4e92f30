import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { expect, test } from 'vitest';
import { decodeText } from '../src/decodeText';

const SAVED_AS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a mark': (text) => Buffer.from(`\ufeff${text}`),
  'UTF-16': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16, big end first': (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  'Windows-1250': createSinglebyteEncoder('windows-1250'),
};

test.each(Object.entries(SAVED_AS))('reads even one short Czech line saved as %s', (_, encode) => {
  for (const text of ['', 'Kost', 'Křivoklát', 'Žďár;1998', 'Hrad;Datum\r\nČeský Šternberk;červen 2005'])
    expect(decodeText(encode(text))).toBe(text);
});
