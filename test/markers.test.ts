import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { CONDITIONS, MONUMENT_TYPES } from '../core/src/models/monument';
import { CONDITION_PAINTS, sizeOnMap, SYMBOL_ART } from '@/components/ui/symbolArt';
import { svgOf } from '../scripts/markers/draw';
import { lightness, seenWith, VISIONS } from '../scripts/markers/vision';

const pairsOf = (items) =>
  items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
const drawn = (name, side) => sharp(Buffer.from(svgOf(SYMBOL_ART[name], side)));
const onWhite = (image) => image.flatten({ background: 'white' }).raw().toBuffer();

describe('the simulation of colour blindness', () => {
  it('leaves white as it is, and takes the hue from red and green for a deuteranope', () => {
    expect(seenWith('Deuteranopia', '#FFFFFF')).toBe('#ffffff');
    for (const color of ['#D00000', '#00A000']) {
      const [red, green] = Buffer.from(seenWith('Deuteranopia', color).slice(1), 'hex');
      expect(Math.abs(red - green)).toBeLessThan(20);
    }
  });

  it.each(Object.keys(VISIONS))('keeps the three conditions 12 steps of lightness apart: %s', (vision) => {
    const shades = CONDITIONS.map((condition) =>
      lightness(seenWith(vision, CONDITION_PAINTS[condition].body)),
    );
    for (const [first, second] of pairsOf(shades)) expect(Math.abs(first - second)).toBeGreaterThan(12);
  });
});

it.each(pairsOf(MONUMENT_TYPES))(
  'a %s and a %s differ in a quarter of their outline at 28 px',
  async (...types) => {
    const [first, second] = await Promise.all(
      types.map((type) => drawn(`${type}-ruin`, 28).extractChannel('alpha').raw().toBuffer()),
    );
    const count = (test) => first.filter((alpha, at) => test(alpha > 127, second[at] > 127)).length;
    expect(count((a, b) => a !== b) / count((a, b) => a || b)).toBeGreaterThan(0.25);
  },
);

it('has 36 monument markers, all different', () => {
  const arts = Object.entries(SYMBOL_ART).filter(([name]) => name.includes('-'));
  expect(new Set(arts.map(([, art]) => JSON.stringify(art))).size).toBe(36);
});

it.each(Object.keys(SYMBOL_ART))(
  'the PNGs of %s match the drawing; if not, run `npm run markers`',
  async (name) => {
    for (const [suffix, density] of Object.entries({ '': 1, '@2x': 2, '@3x': 3 })) {
      const stored = await onWhite(sharp(`mobile/assets/markers/${name}${suffix}.png`));
      const fresh = await onWhite(drawn(name, sizeOnMap(name) * density));
      expect(stored.length).toBe(fresh.length);
      // The stored ones have a palette, which shifts a shade a little.
      expect(
        stored.filter((value, at) => Math.abs(value - fresh[at]) > 24).length / stored.length,
      ).toBeLessThan(0.002);
    }
  },
);
