import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDate } from '../../src/transfer/finding';
import { dayOrderOf, readWrittenDate } from '../../src/transfer/writtenDate';
import { shortDate } from './reading';
import { NOW } from './samples';

const SPELLINGS = {
  '2005-06-10': `10. 6. 2005|10.6.2005|10.06.05|10.\u00a06.\u00a02005|10 6 2005|2005-06-10|2005/6/10|20050610|10. června 2005
    |10. VI. 2005|pátek 10. 6. 2005|10 June 2005|June 10th, 2005|Friday, June 10, 2005|10-Jun-05|2005-06-10 00:00:00
    |2005-06-10T00:00:00Z`,
  '2005-06-25': '25/6/2005|6/25/2005|6/25/05|25-06-2005',
  '2005-06-10 14:30': `10. 6. 2005 14:30|10. 6. 2005 v 14:30|2005-06-10T14:30:15|2005-06-10T12:30:00.000Z
    |2005-06-10 13:30+0100|June 10, 2005 2:30 PM`,
  '2005-06':
    'červen 2005|Cerven 2005|v červnu 2005|June 2005|6/2005|6. 2005|2005-06|VI.05|Jun-05|10.–12. 6. 2005',
  '2005-07': 'červenec 2005|července 2005',
  '2005-05': 'V. 2005|květen 2005',
  1998: '1998| 1998 |léto 1998|asi 1998|v roce 1998|v 1998|1998?|summer of 1998',
  '1998-07-04': '4. 7. 98',
  ambiguous: '10/6/2005|06-10-05',
  noSuchDate: '31. 2. 2005|10. 13. 2005|13/2005|2005-06-10 25:00',
  unreadable: 'nevím|10. 6.|June 10|98|38513|1998-2003|90. léta',
  future: '16. 6. 2026|červenec 2026|2027',
  tooEarly: '1899|31. 12. 1899',
  missing: '| ',
};

test.each(Object.entries(SPELLINGS))('these all read as %s', (expected, spellings) => {
  for (const written of spellings.split(/(?:\n +)?\|/))
    expect([written, shortDate(findDate(written, NOW))]).toEqual([written, expected]);
});

test('a coarse date starts at midnight in Prague, and has no hour', () => {
  expect(readWrittenDate('1998', NOW)).toEqual({
    visitedAt: '1997-12-31T23:00:00.000Z',
    datePrecision: 'year',
  });
});

test("a column's other dates settle the order of day and month, unless they disagree", () => {
  const read = (...others) => shortDate(findDate('10/6/2005', NOW, dayOrderOf(others)));
  expect([
    read('25/6/2005'),
    read('6/25/2005'),
    read('25/6/2005', '6/25/2005'),
    read('25. 6. 2005', '2005-06-25'),
  ]).toEqual(['2005-06-10', '2005-10-06', 'ambiguous', 'ambiguous']);
});

test('any text gives a date in bounds or a named problem', () => {
  const piece = fc.constantFrom(
    ...'0 1 12 31 99 0000 2005 9999 . / - : T Z +99:99 pm červen V'.split(' '),
    ' ',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      const date = findDate(pieces.join(''), NOW);
      return 'problem' in date || (date.visitedAt > '1899' && new Date(date.visitedAt) <= NOW);
    }),
    { seed: 18, numRuns: 3000 },
  );
});
