import type { MonumentType } from '@castles/core/models/monument';
import { colors } from '@/constants/theme';

// A stamp is drawn on a square of 100 units around its centre.

const pointAt = (turn: number, radius: number): string =>
  [Math.sin, Math.cos].map((side) => (-radius * side(2 * Math.PI * turn)).toFixed(1)).join(' ');

function rim(
  count: number,
  start: number,
  piece: (at: (part: number, radius: number) => string) => string,
): string {
  const pieces = Array.from({ length: count }, (_, step) =>
    piece((part, radius) => pointAt((step + part) / count, radius)),
  );
  return `M${pointAt(0, start)}${pieces.join('')}Z`;
}

export const ring = (radius: number): string =>
  `M0 ${radius}a${radius} ${radius} 0 1 1 0 ${-2 * radius}a${radius} ${radius} 0 1 1 0 ${2 * radius}`;

/** Battlements, scallops and broken stone. Green, orange and grey would claim a condition, so no ink is one. */
export const STAMP_ART: Record<MonumentType, { ink: string; paper: string; rim: string }> = {
  castle: {
    ink: colors.deep,
    paper: '#EAF2FE',
    rim: rim(18, 44.5, (at) => `L${at(0.2, 44.5)} ${at(0.2, 48.5)} ${at(0.8, 48.5)} ${at(0.8, 44.5)}`),
  },
  chateau: {
    ink: '#9D174D',
    paper: '#FCEEF4',
    rim: rim(20, 45, (at) => `Q${at(0.5, 52.4)} ${at(1, 45)}`),
  },
  ruin: {
    ink: '#155E75',
    paper: '#E6F5F8',
    rim: rim(
      11,
      44.5,
      (at) =>
        `L${at(0.12, 48.5)} ${at(0.36, 45)} ${at(0.5, 47.5)} ${at(0.62, 44.5)} ${at(0.86, 48.5)} ${at(1, 44.5)}`,
    ),
  },
};

/** In degrees. No hand stamps straight, but a place's stamp always leans the same way. */
export const tiltOf = (monumentId: string): number =>
  ([...monumentId].reduce((sum, letter) => sum * 7 + letter.charCodeAt(0), 0) % 17) - 8;

const ARC = 120;
const LETTER_WIDTH = 0.72;
const SIZES = { largest: 11, smallest: 5.2 };

/** The name in capitals, at the size at which it fits the upper arc. A very long one ends after a whole word. */
export function letteringOf(name: string): { text: string; size: number } {
  const room = Math.floor(ARC / LETTER_WIDTH / SIZES.smallest);
  const text = (
    name.length > room ? `${name.slice(0, room).replace(/( \p{Ll}{1,3})? \S*$/u, '')}…` : name
  ).toUpperCase();
  return { text, size: Math.min(SIZES.largest, ARC / LETTER_WIDTH / text.length) };
}
