import { describe, expect, it } from 'vitest';
import { manualDateProblem, readTypedDate } from '../src/manualVisit';

// Half past midnight on 11 June in Prague, and still 10 June in UTC.
const NOW = '2026-06-10T22:30:00Z';

function read(date, time) {
  const result = readTypedDate({ date, time }, NOW);
  return typeof result === 'string' ? result : `${result.datePrecision} ${result.visitedAt.slice(0, 16)}`;
}

describe("a manual visit's date", () => {
  it.each([
    ['1998', '', 'year 1997-12-31T23:00'],
    ['červen 2005', '', 'month 2005-05-31T22:00'],
    ['6/2005', ' ', 'month 2005-05-31T22:00'],
    ['10 June 2005', '', 'day 2005-06-09T22:00'],
    ['10/6/2005', '', 'day 2005-06-09T22:00'],
    ['2005-06-10', '14:30', 'time 2005-06-10T12:30'],
    ['10. 6. 2005 14:30', '', 'time 2005-06-10T12:30'],
    [' 10.06. 2005 ', '9', 'time 2005-06-10T07:00'],
    ['10.6.2005', '930', 'time 2005-06-10T07:30'],
    ['10.6.2005', '14.30', 'time 2005-06-10T12:30'],
    ['10.6.2005', '2:30 pm', 'time 2005-06-10T12:30'],
    ['1.7.1965', '12:00', 'time 1965-07-01T11:00'],
    ['29.2.2004', '0:00', 'time 2004-02-28T23:00'],
    ['1900', '', 'year 1899-12-31T23:00'],
    ['2026', '', 'year 2025-12-31T23:00'],
    ['11.6.2026', '', 'day 2026-06-10T22:00'],
    ['11.6.2026', '0:30', 'time 2026-06-10T22:30'],
    ['11.6.2026', '0:31', 'laterToday'],
    ['12.6.2026', '', 'future'],
    ['July 2026', '', 'future'],
    ['31.12.9999', '23:59', 'future'],
    ['31.12.1899', '23:59', 'tooEarly'],
    ['1.1.0000', '', 'tooEarly'],
    ['29.2.1900', '', 'noSuchDate'],
    ['31.4.2005', '', 'noSuchDate'],
    ['6.13.2005', '', 'noSuchDate'],
    ['0.6.2005', '', 'noSuchDate'],
    ['', '', 'unreadable'],
    ['65', '', 'unreadable'],
    ['10. 6.', '', 'unreadable'],
    ['10.6.2005', '24:00', 'noSuchTime'],
    ['10.6.2005', '12:60', 'noSuchTime'],
    ['10.6.2005', '?', 'noSuchTime'],
    ['10.6.2005', '12:5', 'noSuchTime'],
    ['June 2005', '12:00', 'timeWithoutDay'],
  ])('typed as "%s" and "%s" gives %s', (date, time, expected) => expect(read(date, time)).toBe(expected));

  it('is refused if it is no date at all', () => {
    expect(manualDateProblem('yesterday', NOW)).not.toBeNull();
  });
});
