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

test.each(Object.entries(SAVED_AS))(
  'reads a long file saved as %s, wherever its accents are',
  (_, encode) => {
    const plain = 'Kost;1998;s rodinou na kole\n'.repeat(5000);
    const texts = [`${plain}Žďár`, `Křivoklát${plain}`, 'Žďár '.repeat(9000), `x${'Žďár '.repeat(9000)}`];
    for (const text of texts) expect(decodeText(encode(text)) === text).toBe(true);
  },
);
