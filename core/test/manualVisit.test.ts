import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clockFieldsOf, manualDateProblem, readClockFields } from '../src/manualVisit';

// Half past midnight on 11 June in Prague, and still 10 June in UTC.
const NOW = '2026-06-10T22:30:00Z';

function read(typed) {
  const [day, month, year, hour, minute] = typed.split('|');
  const result = readClockFields({ day, month, year, hour, minute }, NOW);
  return typeof result === 'string' ? result : result.toISOString();
}

describe("a manual visit's date", () => {
  it.each([
    ['10|6|2005|14|30', '2005-06-10T12:30:00.000Z'],
    [' 10.|06.| 2005 |9|', '2005-06-10T07:00:00.000Z'],
    ['1|7|1965|12|00', '1965-07-01T11:00:00.000Z'],
    ['29|2|2004|0|0', '2004-02-28T23:00:00.000Z'],
    ['1|1|1900|0|00', '1899-12-31T23:00:00.000Z'],
    ['11|6|2026|0|30', '2026-06-10T22:30:00.000Z'],
    ['11|6|2026|0|31', 'laterToday'],
    ['12|6|2026|0|00', 'future'],
    ['31|12|9999|23|59', 'future'],
    ['31|12|1899|23|59', 'tooEarly'],
    ['1|1|0000|0|0', 'tooEarly'],
    ['29|2|1900|12|00', 'noSuchDate'],
    ['31|4|2005|12|00', 'noSuchDate'],
    ['6|13|2005|12|00', 'noSuchDate'],
    ['0|6|2005|12|00', 'noSuchDate'],
    ['||||', 'noSuchDate'],
    ['1e1|6|2005|12|00', 'noSuchDate'],
    ['10|6|65|12|00', 'shortYear'],
    ['10|6|2005|24|00', 'noSuchTime'],
    ['10|6|2005|12|60', 'noSuchTime'],
    ['10|6|2005||', 'noSuchTime'],
  ])('typed as %s gives %s', (typed, expected) => expect(read(typed)).toBe(expected));

  it('shows again as it was saved', () => {
    const instants = fc.date({ min: new Date('1900-01-01'), max: new Date(NOW), noInvalidDate: true });
    fc.assert(
      fc.property(instants, (instant) => {
        const fields = clockFieldsOf(instant);
        expect(clockFieldsOf(readClockFields(fields, NOW))).toEqual(fields);
      }),
      { seed: 1900, numRuns: 500 },
    );
  });

  it('is refused if it is no date at all', () => {
    expect(manualDateProblem('yesterday', NOW)).not.toBeNull();
  });
});
