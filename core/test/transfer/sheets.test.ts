import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { TRANSFER_LIMITS } from '../../src/transfer/limits';
import { Cancelled, pacedProgress } from '../../src/transfer/progress';
import { readFiles } from '../../src/transfer/readFiles';
import { writeCsv } from '../../src/transfer/writeCsv';
import { linesIn, problemWith, read, shortDate } from './reading';
import { catalogue, collectorsSheet, context, fileOf, workbookOf } from './samples';

const TWO_VISITS = ['Kost | 2005-06-10 | s dětmi', 'Bouzov | 1998'];

describe('layouts', () => {
  test.each([
    'Hrad;Datum;Poznámka\nKost;10. 6. 2005;s dětmi\nBouzov;1998;',
    'Note,Date visited,Castle\r\ns dětmi,2005-06-10,Kost\r\n,1998,Bouzov\r\n',
    'Naše výlety\nStav k 1. 1. 2020\n\nNázev\tKdy\tPozn.\n\nKost\t10.6.2005\ts dětmi\n\t\t\nNázev\tKdy\tPozn.\nBouzov\t1998',
    'Hrad;Datum;Poznámka\nKost;38513;s dětmi\nBouzov;1998;',
    'Kost, 10. 6. 2005, s dětmi\nBouzov, 1998, Olomouc',
    '"Kost" 10. 6. 2005 s dětmi\nBouzov 1998',
    'sep=;\nKost;10. 6. 2005;s dětmi\nBouzov;1998',
    '1|10.6.2005|hrad|Libošovice|Kost|s dětmi\n2|1998|hrad|Bouzov|Bouzov|',
    'Objekt;Místo;Den;Měsíc;Rok;Poznámka\nKost;Libošovice;10;červen;2005;s dětmi\nBouzov;Bouzov;;;1998;',
    'Památka;Datum založení;Navštíveno;Vstupné;Rok návštěvy;Poznámky\nKost;1349;ano;120;10.6.2005;s dětmi\nBouzov;1317;ano;90;1998;',
    'castle_name,visitDate,notes\n"Kost","June 10, 2005","s dětmi"\nBouzov,1998,',
    'Hrady a zámky\nhrad Kost 10. 6. 2005 s dětmi\nBouzov 1998',
    '10. června 2005 Kost - s dětmi\n1998: Bouzov',
    '1. Kost (10.6.2005) – s dětmi\n2) Bouzov v roce 1998',
    '• Kost, June 10, 2005, s dětmi\n• Bouzov, 1998',
    '10.6.2005\nKost, s dětmi\n\n1998\nBouzov',
    'Kost; 10. 6. 2005; s dětmi\n1998, Bouzov',
  ])('%j', async (text) => expect(await linesIn(text)).toEqual(TWO_VISITS));

  test('as Czech Excel saves a CSV', async () => {
    const bytes = createSinglebyteEncoder('windows-1250')(
      'Název;Datum;Poznámka\r\nKřivoklát;září 2005;s dětmi\r\n',
    );
    expect(await linesIn(bytes)).toEqual(['Křivoklát | 2005-09 | s dětmi']);
  });

  test('several dates in a cell, a line or a row are several visits', async () => {
    for (const text of [
      'Hrad;Datum\nKost;1998, 2005',
      'Kost 1998, 2005',
      'Hrad;1. návštěva;2. návštěva\nKost;1998;2005',
    ])
      expect(await linesIn(text)).toEqual(['Kost | 1998', 'Kost | 2005']);
  });

  test('a row with a bad date or an unknown name is kept, with its number', async () => {
    const { findings } = await read(
      'Hrad;Datum\n\nKost;31. 2. 2005\nBouzov;\nVersailles;1998\nLoket;10/6/2005',
    );
    expect(findings.map(({ row, monument, date }) => [row, monument?.name, shortDate(date)])).toEqual([
      [3, 'Kost', 'noSuchDate'],
      [4, 'Bouzov', 'missing'],
      [5, undefined, '1998'],
      [6, 'Loket', 'ambiguous'],
    ]);
  });

  test("a checklist's unvisited places are no visits", async () => {
    expect(await linesIn('Památka;Navštíveno\nKost;ano\nBouzov;NE\nLoket;\nTrosky;x')).toEqual([
      'Kost | missing',
      'Trosky | missing',
    ]);
    expect(await linesIn('Castle;Visited\nKost;1998\nBouzov;no\nLoket;1999')).toEqual([
      'Kost | 1998',
      'Loket | 1999',
    ]);
  });

  test('a pasted note keeps all its parts', async () => {
    for (const line of ['Kost 1998, s dětmi, 35 °C, 5/5', 'Kost, 1998, s dětmi, 35 °C, 5/5'])
      expect(await linesIn(line)).toEqual(['Kost | 1998 | s dětmi, 35 °C, 5/5']);
  });

  test('a note that is too long is shortened, and says so', async () => {
    const [{ note, isNoteCut }] = (await read(`Hrad;Datum;Poznámka\nKost;1998;${'ř'.repeat(600)}`)).findings;
    expect([note, isNoteCut]).toEqual([`${'ř'.repeat(499)}…`, true]);
  });
});

describe('workbooks', () => {
  const date = (v, z) => ({ t: 'n', v, z });

  test("a date is as exact as its cell's format", async () => {
    const rows = [
      ['Naše výlety'],
      [],
      ['Hrad', 'Datum', 'Čas'],
      ['Kost', date(38513, 'd.m.yyyy')],
      ['Kost', date(38513, 'm/d/yy'), date(14.5 / 24, 'h:mm')],
      ['Kost', date(38513.5, 'd.m.yyyy h:mm')],
      ['Loket', date(38504, 'mmm-yy')],
      ['Loket', date(38504, '[$-405]mmmm\\ yyyy;@')],
      ['Křivoklát', 1998],
      ['Křivoklát', date(1998, 'd.m.yyyy')],
    ];
    expect(await linesIn(workbookOf({ List1: rows, List2: [] }))).toEqual([
      ...['Kost | 2005-06-10', 'Kost | 2005-06-10 14:30', 'Kost | 2005-06-10 12:00'],
      ...['Loket | 2005-06', 'Loket | 2005-06', 'Křivoklát | 1998', 'Křivoklát | 1998'],
    ]);
  });

  test("every visible sheet is read, also in an old Mac's count of days", async () => {
    const sheets = {
      Hrady: [['Kost', date(37051, 'd.m.yyyy')]],
      Plány: [['Loket']],
      Zámky: [[], ['Lednice', 1998]],
    };
    const properties = { WBProps: { date1904: true }, Sheets: [{}, { Hidden: 1 }, {}] };
    const { findings } = await read(workbookOf(sheets, properties), 'a.xlsx');
    expect(findings.map(({ file, row, date }) => [file, row, shortDate(date)])).toEqual([
      ['a.xlsx (Hrady)', 1, '2005-06-10'],
      ['a.xlsx (Zámky)', 2, '1998'],
    ]);
  });
});

describe('names', () => {
  async function match(name, town = '') {
    const [{ monument, candidates }] = (await read(`Název;Obec;Datum\n${name};${town};1998`)).findings;
    if (monument) return `${monument.type} in ${monument.municipality}`;
    return candidates.length > 0 ? 'doubtful' : 'not found';
  }

  test.each([
    ['Hluboká', '', 'chateau in Hluboká nad Vltavou'],
    ['hrad Hluboká', '', 'chateau in Hluboká nad Vltavou'],
    ['Karlštejn', '', 'castle in Karlštejn'],
    ['karlstjen', '', 'castle in Karlštejn'],
    ['Karlštejn u Berouna', '', 'castle in Karlštejn'],
    ['Karlštejn', 'Svratouch', 'chateau in Svratouch'],
    ['Karlštejn', 'Pardubický kraj', 'chateau in Svratouch'],
    ['Karlštejn', 'Ostrava', 'doubtful'],
    ['zámek Karlštejn', '', 'doubtful'],
    ['Cimburk', '', 'doubtful'],
    ['Cimburk', 'Zlín Region', 'ruin in Koryčany'],
    ['Cimburk', 'Moravská Třebová', 'ruin in Městečko Trnávka'],
    ['Cimburk (Koryčany)', '', 'ruin in Koryčany'],
    ['Cimburk', 'u Koryčan', 'ruin in Koryčany'],
    ['Boskovice', 'Boskovice', 'doubtful'],
    ['hrad Boskovice', '', 'ruin in Boskovice'],
    ['zámek', 'Lednice', 'chateau in Lednice'],
    ['Dačice', '', 'chateau in Dačice'],
    ['Praha', '', 'doubtful'],
    ['Nové Hrady', '', 'doubtful'],
    ['Petrovice', '', 'doubtful'],
    ['Bojnice', '', 'doubtful'],
    ['Oravský hrad', '', 'doubtful'],
    ['Macocha', '', 'not found'],
  ])('%s, %s: %s', async (name, town, expected) => expect(await match(name, town)).toBe(expected));

  test.each([1, 2, 3, 4, 5])(
    "a collector's 400 rows: nineteen in twenty are matched, and none wrongly (seed %i)",
    async (seed) => {
      const { rows, text } = collectorsSheet(400, { seed });
      const { findings } = await read(text);
      expect(findings.map(({ date }) => shortDate(date))).toEqual(rows.map(({ period }) => period));
      const wrong = findings.filter(({ monument }, index) => monument && monument !== rows[index].monument);
      expect(wrong.map(({ written }) => written)).toEqual([]);
      expect(findings.filter(({ monument }) => monument).length).toBeGreaterThanOrEqual(380);
      const unoffered = findings.filter(
        ({ candidates }, index) => !candidates.includes(rows[index].monument),
      );
      expect(unoffered.map(({ written }) => written)).toEqual([]);
    },
  );
});

describe('our own CSV', () => {
  const obscure = catalogue.monuments.find(({ name, type }) => name === 'Karlštejn' && type === 'chateau');
  const notes = ['=1+1', '=A1\nřádek "dva"', '-5 °C', '@Eva; a\tb', "'tis"];
  const bytes = writeCsv([
    ['Památka', 'Datum', 'Čas', 'Poznámka', 'ID památky'],
    ...notes.map((note) => ['Karlštejn', '2005-06-10', '14:30', note, obscure.id]),
  ]);

  test('is UTF-16 with tabs, and no cell starts a formula', () => {
    const text = Buffer.from(bytes).toString('utf16le');
    expect(text).toMatch(/^\ufeffPamátka\tDatum\t/);
    expect(text).not.toMatch(/\t"?[=+@-]/);
  });

  test('is read back as it was written', async () => {
    expect(await linesIn(bytes)).toEqual(notes.map((note) => `Karlštejn | 2005-06-10 14:30 | ${note}`));
    expect((await read(bytes)).findings[0].monument).toBe(obscure);
  });
});

describe('refusals', () => {
  test.each([
    ['empty', '\n;;\n'],
    ['unknownKind', '%PDF-1.7'],
    ['unknownKind', '<html><body>Kost</body></html>'],
    ['unknownKind', zipSync({ 'word/document.xml': new Uint8Array(9) })],
    ['oldWorkbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['damagedZip', workbookOf({ List1: [['Kost']] }).subarray(0, 900)],
    ['unpacksHugely', zipSync({ 'xl/workbook.xml': new Uint8Array(TRANSFER_LIMITS.sheetBytes + 1) })],
    ['damagedWorkbook', zipSync({ 'xl/workbook.xml': new Uint8Array(9) })],
    ['tooManyRows', 'Kost;1998\n'.repeat(TRANSFER_LIMITS.rows + 1)],
    ['tooLarge', 'x'.repeat(TRANSFER_LIMITS.sheetBytes + 1)],
  ])('%s', async (kind, content) => expect(await problemWith(content)).toMatchObject({ kind, file: 'file' }));

  test('endless runs of one character do not stall the reader', async () => {
    const lines = [' ', '-', '(', ', '].map((run) => `Kost${run.repeat(400_000)}x 1998`);
    for (const text of [...lines, `Hrad;Datum\n${lines.join(';')}`])
      expect(await linesIn(text)).toHaveLength(1);
    expect(await problemWith('\n'.repeat(9_000_000))).toMatchObject({ kind: 'tooManyRows' });
  });

  test('an open quote names its row', async () => {
    expect(await problemWith('Hrad;Datum\nKost;1998\n"Loket;1999\nBouzov;2000')).toMatchObject({
      kind: 'unclosedQuote',
      row: 3,
    });
  });
});

test('long work shows its progress, and stops when cancelled', async () => {
  const cancelling = new AbortController();
  const shares = [];
  const progress = pacedProgress(cancelling.signal, (share) => shares.push(share) && cancelling.abort());
  const file = fileOf('long.csv', collectorsSheet(15_000).text);
  await expect(readFiles([file], { ...context, progress })).rejects.toThrow(Cancelled);
  expect(shares).toHaveLength(1);
  expect(shares[0]).toBeLessThan(1);
});
