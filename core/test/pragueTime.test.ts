import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fromPragueClock, pragueClock, pragueDay } from '../src/pragueTime';

describe('Prague time', () => {
  it.each([
    ['2027-01-05T22:59:59Z', '2027-01-05'],
    ['2027-01-05T23:00:00Z', '2027-01-06'],
    ['2027-07-05T21:59:59Z', '2027-07-05'],
    ['2027-07-05T22:00:00Z', '2027-07-06'],
    ['2027-03-28T22:00:00Z', '2027-03-29'],
    ['2027-10-31T22:30:00Z', '2027-10-31'],
  ])('puts %s on %s', (instant, day) => expect(pragueDay(instant)).toBe(day));

  it.each([
    ['1900-01-01', '00:00', '1899-12-31T23:00:00.000Z'],
    ['1965-07-01', '12:00', '1965-07-01T11:00:00.000Z'],
    ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
    ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  ])('reads %s %s as %s', (day, time, instant) =>
    expect(fromPragueClock(day, time).toISOString()).toBe(instant),
  );

  it('agrees with the time zone database at any instant since 1900', () => {
    const reference = new Intl.DateTimeFormat('sv', {
      timeZone: 'Europe/Prague',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const instants = fc.date({
      min: new Date('1900-01-01'),
      max: new Date('2040-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(instants, (instant) => {
        const shown = pragueClock(instant).format('YYYY-MM-DD HH:mm');
        expect(shown).toBe(reference.format(instant));
        expect(pragueDay(instant)).toBe(shown.slice(0, 10));
        expect(reference.format(fromPragueClock(...shown.split(' ')))).toBe(shown);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
