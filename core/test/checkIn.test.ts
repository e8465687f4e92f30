import { describe, expect, it } from 'vitest';
import { isUsableFix, judgePresence } from '../src/checkIn';
import { KARLSTEJN, northOf } from './places';

describe('presence', () => {
  it.each([
    [0, 5, 'here'],
    [299.9, 100, 'here'],
    [300.1, 5, 'tooFar'],
    [299.9, 100.1, 'tooImprecise'],
    [800, 2000, 'uncertain'],
    [350, 100, 'tooFar'],
    [5000, 2000, 'tooFar'],
  ])('at %d m with an accuracy of %d m is %s', (metres, accuracyM, verdict) => {
    const presence = judgePresence({ ...northOf(KARLSTEJN, metres), accuracyM }, KARLSTEJN);
    expect(presence).toEqual({ verdict, distanceM: expect.closeTo(metres, 2) });
  });
});

describe('a fix', () => {
  const now = Date.parse('2026-06-10T10:00:00Z');
  const fix = { lat: 50, lon: 14, accuracyM: 20, takenAt: now };

  it('is usable for 30 s', () => {
    expect(isUsableFix(fix, now + 30_000)).toBe(true);
    expect(isUsableFix(fix, now + 30_001)).toBe(false);
  });

  it('does not stay fresh because the clock was set back', () => {
    expect(isUsableFix(fix, now - 3_600_000)).toBe(false);
  });

  it.each([{ accuracyM: null }, { accuracyM: -1 }, { accuracyM: NaN }, { lat: NaN }, { takenAt: NaN }])(
    'with %o is no fix',
    (flaw) => expect(isUsableFix({ ...fix, ...flaw }, now)).toBe(false),
  );
});
