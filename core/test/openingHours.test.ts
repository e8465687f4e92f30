import { expect, test } from 'vitest';
import { nextOpenDay, openingAt, openingOn } from '../src/openingHours/evaluate';
import { monumentOpening } from '../src/openingHours/monumentOpening';
import { parseOpeningHours } from '../src/openingHours/parse';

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

const SEASONS =
  'Apr,Oct Sa,Su,PH 09:00-16:00; May-Sep Tu-Su 09:00-12:00,13:00-17:00; Dec 28-Jan 01 10:00-15:00';
const open = (from, until) => ({ state: 'open', from, until });
const CLOSED = { state: 'closed' };
const UNKNOWN = { state: 'unknown' };

test.each([
  [SEASONS, '2026-07-07', open('9:00', '17:00')],
  [SEASONS, '2026-07-13', CLOSED],
  [SEASONS, '2026-02-14', CLOSED],
  [SEASONS, '2026-10-28', open('9:00', '16:00')],
  [SEASONS, '2026-10-29', CLOSED],
  // Good Friday and Easter Monday, and the days beside them.
  [SEASONS, '2026-04-02', CLOSED],
  [SEASONS, '2026-04-03', open('9:00', '16:00')],
  [SEASONS, '2026-04-06', open('9:00', '16:00')],
  [SEASONS, '2026-04-07', CLOSED],
  [SEASONS, '2027-01-01', open('10:00', '15:00')],
  ['Mo-Fr 09:00-17:00; PH off', '2026-12-24', CLOSED],
  ['Mo-Fr 09:00-17:00', '2026-12-24', open('9:00', '17:00')],
  ['Fr-Mo 09:00-17:00', '2026-10-28', CLOSED],
  ['24/7', '2026-12-24', { state: 'open' }],
  ['closed', '2026-07-07', CLOSED],
  ['Nov-Mar off', '2027-01-09', CLOSED],
  ['Nov-Mar off', '2027-04-01', UNKNOWN],
  ['10:00-16:00 "by appointment"', '2026-07-07', UNKNOWN],
  ['10:00-16:00 open "last tour 15:00"', '2026-07-07', open('10:00', '16:00')],
  ['Ask at the inn', '2026-07-07', UNKNOWN],
  [null, '2026-07-07', UNKNOWN],
])('%s on %s', (text, day, opening) => {
  expect(openingOn(day)(text)).toEqual(opening);
});

test.each([
  [SEASONS, '2026-07-07T06:59Z', { state: 'closed', opensAt: '9:00' }],
  [SEASONS, '2026-07-07T07:00Z', { state: 'open', until: '12:00' }],
  [SEASONS, '2026-07-07T10:00Z', { state: 'closed', opensAt: '13:00' }],
  [SEASONS, '2026-07-07T15:00Z', CLOSED],
  [SEASONS, '2026-12-28T13:59Z', { state: 'open', until: '15:00' }],
  ['Sa 00:00-24:00', '2026-07-10T22:30Z', { state: 'open' }],
  ['Fr 20:00-02:00', '2026-07-10T23:30Z', { state: 'open', until: '2:00' }],
  ['Fr 20:00-02:00', '2026-07-09T23:30Z', { state: 'closed', opensAt: '20:00' }],
  ['sunrise-sunset', '2026-07-07T10:00Z', UNKNOWN],
])('%s at %s, by the clock in Prague', (text, instant, opening) => {
  expect(openingAt(instant)(text)).toEqual(opening);
});

test.each([
  [SEASONS, '2026-07-12', '2026-07-14'],
  [SEASONS, '2026-01-02', '2026-04-03'],
  ['closed', '2026-01-02', undefined],
  ['Nov-Mar off', '2026-01-02', undefined],
])('%s next opens after %s on %s', (text, day, next) => {
  expect(nextOpenDay(text, day)).toBe(next);
});

test.each([
  ['ruin', { isFreelyAccessible: true }, 'free'],
  ['ruin', { isFreelyAccessible: true, openingHours: 'Apr-Oct 09:00-17:00' }, 'closed'],
  ['chateau', { isFreelyAccessible: true }, 'unknown'],
  ['ruin', undefined, 'unknown'],
])('in January a %s with %o is %s', (type, facts, state) => {
  expect(monumentOpening({ type }, facts, openingOn('2027-01-09')).state).toBe(state);
});
