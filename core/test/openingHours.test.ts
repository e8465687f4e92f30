import { expect, test } from 'vitest';
import { parseOpeningHours } from '../src/openingHours';

const month = (from, to = from) => [{ month: from }, { month: to }];

test('seasons, days, times and a comment', () => {
  expect(
    parseOpeningHours('Apr,Oct: Sa, Su,PH 09:00-12:00,13:00-16:15 "tours"; May-Sep Tu-Su 9:00-17:00;'),
  ).toEqual({
    hasOverlap: false,
    rules: [
      {
        dates: [month(4), month(10)],
        days: [
          ['Sa', 'Sa'],
          ['Su', 'Su'],
          ['PH', 'PH'],
        ],
        times: [
          ['9:00', '12:00'],
          ['13:00', '16:15'],
        ],
        comment: 'tours',
      },
      { dates: [month(5, 9)], days: [['Tu', 'Su']], times: [['9:00', '17:00']] },
    ],
  });
});

test.each([
  ['24/7', { dates: [], days: [], times: [['0:00', '24:00']] }],
  ['closed', { dates: [], days: [], times: [] }],
  ['Nov-Mar 10:00-15:30', { dates: [month(11, 3)], days: [], times: [['10:00', '15:30']] }],
  [
    'Dec 28-Jan 01 off',
    {
      dates: [
        [
          { month: 12, day: 28 },
          { month: 1, day: 1 },
        ],
      ],
      days: [],
      times: [],
    },
  ],
  [
    'Dec 19: Su 10:00-16:00',
    {
      dates: [
        [
          { month: 12, day: 19 },
          { month: 12, day: 19 },
        ],
      ],
    },
  ],
])('%s', (text, rule) => {
  expect(parseOpeningHours(text).rules).toMatchObject([rule]);
});

test.each([
  ['Tu-Su 08:00-15:00; Sa 08:00-12:00', true],
  ['Jun-Jul Tu-Su 09:00-17:00; Sep-Jun We-Su 09:00-16:00', true],
  ['Mo-Fr 09:00-17:00; PH off', true],
  ['Fr-Mo 09:00-17:00; Su off', true],
  ['Tu-Fr 09:00-17:00; Sa-Mo 10:00-12:00', false],
  ['Oct 1-Apr 30 off; May 1-Sep 30 10:00-16:00', false],
  ['Apr Sa 09:00-16:00, May Tu-Su 09:00-16:00', false],
])('in %s, a later rule overrides: %s', (text, hasOverlap) => {
  expect(parseOpeningHours(text).hasOverlap).toBe(hasOverlap);
});

test.each([
  '',
  'By appointment',
  'Mo-Fr 09:00-12:00, We 14:00-16:00',
  'Tu-Su 10:00-16:00 || "groups"',
  'Su[1] 10:00-16:00',
  'Mo-Su 10:00+',
  'sunrise-sunset',
  '2025 Apr-Oct 09:00-17:00',
  'Dec 24-26 off',
  'Mo 09:00-17:00; SH off',
  'Mo 9:00-17:00;'.repeat(100),
])('%s is left as it stands', (text) => {
  expect(parseOpeningHours(text)).toBeUndefined();
});
