import type { Condition, MonumentType } from '@castles/core/models/monument';
import { colors } from '@/constants/theme';

/** The one source of every map symbol. Screens draw it as vectors; `npm run markers` makes the phone map's PNGs of it. */

export const ART_BOX = 40;

/** An SVG path on the square of `ART_BOX` units, with round caps and joins. */
export interface Layer {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

export type PlaceKind = 'parking' | 'stop' | 'station' | 'viewpoint';
type MonumentSymbolName = `${MonumentType}-${Condition}${'' | '-notable'}${'' | '-visited'}`;
export type SymbolName = MonumentSymbolName | PlaceKind | 'selection' | 'position';

/** Dark, middle and light, so that they stay apart without their hue. */
export const CONDITION_PAINTS = {
  accessible: { body: '#0E7C45', shade: '#085C32', edge: '#04361D', opening: colors.ground },
  limited: { body: '#FB9A1E', shade: '#DE7306', edge: '#6B3203', opening: '#6B3203' },
  ruin: { body: '#D9DCE1', shade: '#AEB4BE', edge: '#374151', opening: '#374151' },
} as const satisfies Record<Condition, object>;

/** The outlines differ at the top, which the badge leaves free: battlements, a roof, a break. */
export const BUILDINGS: Record<MonumentType, { outline: string; shade: string; openings: string }> = {
  castle: {
    outline: 'M9.5 4h5v3.6h3V4h5v3.6h3V4h5v9l-3.3 3.4L28.8 35H11.2l1.6-18.6L9.5 13z',
    shade: 'M9.5 13h21l-3.3 3.4L28.8 35h-4.2l-.9-18.6H12.8z',
    openings: 'M16.8 34.4v-4.2a3.2 3.2 0 0 1 6.4 0v4.2zM18.7 23.8v-3.6a1.3 1.3 0 0 1 2.6 0v3.6z',
  },
  chateau: {
    outline: 'M3.5 21.5l4.8-9.3h5.2L20 5.5l6.5 6.7h5.2l4.8 9.3H34V35H6V21.5z',
    shade: 'M3.5 21.5l4.8-9.3h5.2L20 5.5l6.5 6.7h5.2l4.8 9.3H26.2v-5.3L20 9.8l-6.2 6.4v5.3z',
    openings:
      'M17 34.4v-6a3 3 0 0 1 6 0v6zM9.4 25h3.6v5.4H9.4zM27 25h3.6v5.4H27zM18 18.6a2 2 0 1 0 4 0a2 2 0 1 0-4 0z',
  },
  ruin: {
    outline: 'M5 35V8.5l3.6-3 2.6 3.2h4.4v3.8l3 1.7v4.3l3.6.8.6 5.4h3.6l1.6-5.4 3.6 1.7v4.6l3.4 1.4V35z',
    shade: 'M5 35v-4h30v4zM19.5 25.5h5v2.6h-5zM7.5 26.4h5v2.4h-5z',
    openings: 'M9 23.2v-5.4q0-2.6 2.7-4.2q2.7 1.6 2.7 4.2v5.4z',
  },
};

const TRANSPORT = { plate: disc(20, 20, 13), color: '#86198F' };

const PLACES: Record<PlaceKind, { plate: string; color: string; sign: string; cutOut: string }> = {
  parking: {
    plate: 'M13 8h14a5 5 0 0 1 5 5v14a5 5 0 0 1-5 5H13a5 5 0 0 1-5-5V13a5 5 0 0 1 5-5z',
    color: colors.deep,
    sign: 'M15 12.5h6.3a5.1 5.1 0 0 1 0 10.2h-3v4.8H15z',
    cutOut: 'M18.3 15.4h2.7a2.2 2.2 0 0 1 0 4.4h-2.7z',
  },
  stop: {
    ...TRANSPORT,
    sign: 'M16 12.3h8a2.6 2.6 0 0 1 2.6 2.6v10.4h-1v2.4h-2.8v-2.4h-5.6v2.4h-2.8v-2.4h-1V14.9a2.6 2.6 0 0 1 2.6-2.6z',
    cutOut: `M15.2 15h9.6v4.6h-9.6z${disc(16.4, 22.4, 1.1)}${disc(23.6, 22.4, 1.1)}`,
  },
  station: {
    ...TRANSPORT,
    sign: 'M18.5 10.8h3a4.2 4.2 0 0 1 4.2 4.2v7.4a2.6 2.6 0 0 1-2.2 2.6l2.7 3.6h-2.1l-.9-1.3h-6.4l-.9 1.3h-2.1l2.7-3.6a2.6 2.6 0 0 1-2.2-2.6V15a4.2 4.2 0 0 1 4.2-4.2z',
    cutOut: `M16.1 14.4h3.3v4.2h-3.3zM20.6 14.4h3.3v4.2h-3.3z${disc(20, 21.7, 1.4)}M18.3 25h3.4l.7 1h-4.8z`,
  },
  viewpoint: {
    plate:
      'M17.5 6.3a3.5 3.5 0 0 1 5 0l11.2 11.2a3.5 3.5 0 0 1 0 5L22.5 33.7a3.5 3.5 0 0 1-5 0L6.3 22.5a3.5 3.5 0 0 1 0-5z',
    color: '#155E75',
    sign: 'M11 20q9-11 18 0q-9 11-18 0z',
    cutOut: disc(20, 20, 3.2),
  },
};

function disc(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

/** A white rim lifts a symbol off dark ground, and a faint one around that, off light ground. */
function rim(d: string, width: number): Layer[] {
  return [
    { d, fill: 'none', stroke: colors.ink, strokeWidth: width + 1.4, opacity: 0.14 },
    { d, fill: colors.ground, stroke: colors.ground, strokeWidth: width },
  ];
}

const VISITED_BADGE: Layer[] = [
  { d: disc(31.5, 31.5, 7.3), fill: colors.primary, stroke: colors.ground, strokeWidth: 1.8 },
  { d: 'M28.3 31.7l2.3 2.3 4.1-4.7', fill: 'none', stroke: colors.ground, strokeWidth: 2 },
];

const STAR = 'M8.6 24.1l2.2 4.3 4.7.8-3.4 3.4.8 4.7-4.3-2.1-4.3 2.1.8-4.7L1.7 29.2l4.7-.8z';
const NOTABLE_BADGE: Layer[] = [
  { d: STAR, fill: colors.ground, stroke: colors.ground, strokeWidth: 3.2 },
  { d: STAR, fill: '#FFD21F', stroke: '#5C4400', strokeWidth: 1.1 },
];

function monumentArt(type: MonumentType, condition: Condition): Layer[] {
  const { outline, shade, openings } = BUILDINGS[type];
  const paint = CONDITION_PAINTS[condition];
  return [
    ...rim(outline, 4.6),
    { d: outline, fill: paint.body },
    { d: shade, fill: paint.shade },
    { d: openings, fill: paint.opening },
    { d: outline, fill: 'none', stroke: paint.edge, strokeWidth: 1.3 },
  ];
}

export interface SymbolFacts {
  type: MonumentType;
  condition: Condition;
  notable?: boolean;
}

export function symbolNameOf({ type, condition, notable }: SymbolFacts, isVisited = false): SymbolName {
  return `${type}-${condition}${notable ? '-notable' : ''}${isVisited ? '-visited' : ''}`;
}

function monumentArts(): [SymbolName, Layer[]][] {
  return (Object.keys(BUILDINGS) as MonumentType[]).flatMap((type) =>
    (Object.keys(CONDITION_PAINTS) as Condition[]).flatMap((condition): [SymbolName, Layer[]][] => {
      const art = monumentArt(type, condition);
      return [false, true].flatMap((notable) =>
        [false, true].map((isVisited): [SymbolName, Layer[]] => [
          symbolNameOf({ type, condition, notable }, isVisited),
          [...art, ...(notable ? NOTABLE_BADGE : []), ...(isVisited ? VISITED_BADGE : [])],
        ]),
      );
    }),
  );
}

export const SYMBOL_ART = Object.fromEntries([
  ...monumentArts(),
  ...Object.entries(PLACES).map(([kind, { plate, color, sign, cutOut }]) => [
    kind,
    [
      ...rim(plate, 3),
      { d: plate, fill: color },
      { d: sign, fill: colors.ground },
      { d: cutOut, fill: color },
    ],
  ]),
  [
    'selection',
    [
      { d: disc(20, 20, 20), fill: colors.primary, opacity: 0.2 },
      { d: disc(20, 20, 17.5), fill: colors.ground, stroke: colors.primary, strokeWidth: 1.6 },
    ],
  ],
  [
    'position',
    [
      { d: disc(20, 20, 20), fill: colors.primary, opacity: 0.25 },
      { d: disc(20, 20, 11), fill: colors.primary, stroke: colors.ground, strokeWidth: 4 },
    ],
  ],
]) as Record<SymbolName, readonly Layer[]>;

/** The side, in points, at which a symbol stands on a map. A marker is as large as a thumb needs. */
export function sizeOnMap(name: SymbolName): number {
  if (name === 'selection') return 76;
  if (name === 'position') return 28;
  return name.includes('-notable') ? 54 : 44;
}
