import { expect, it } from 'vitest';
import { addMonths, daysOfMonth, endOfDay, lastDayBefore, weeksOfMonth } from '../src/calendar';

it('lays a month out from Monday', () => {
  const weeks = weeksOfMonth('2027-08');
  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
  expect(weeks[5].slice(0, 3)).toEqual(['2027-08-30', '2027-08-31', null]);
  expect(weeksOfMonth('2027-02')).toHaveLength(4);
  expect(daysOfMonth('2028-02')).toHaveLength(29);
  expect([addMonths('2027-12', 1), addMonths('2027-01', -1)]).toEqual(['2028-01', '2026-12']);
});

it('ends a day at midnight in Prague, also when the clocks change', () => {
  expect(endOfDay('2027-03-27').toISOString()).toBe('2027-03-27T23:00:00.000Z');
  expect(endOfDay('2027-03-28').toISOString()).toBe('2027-03-28T22:00:00.000Z');
  expect(lastDayBefore(endOfDay('2027-10-31'))).toBe('2027-10-31');
});
