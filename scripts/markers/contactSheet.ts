import { CONDITIONS, MONUMENT_TYPES } from '@castles/core/models/monument';
import { type Layer, SYMBOL_ART, symbolNameOf } from '@/components/ui/symbolArt';
import { colors } from '@/constants/theme';
import { svgOf } from './draw';
import { seenWith, type Vision, VISIONS } from './vision';

const WIDTH = 1000;
const MARGIN = 20;
const TITLE_HEIGHT = 30;

const markers = (isVisited: boolean, notable = false): (readonly Layer[])[] =>
  CONDITIONS.flatMap((condition) =>
    MONUMENT_TYPES.map((type) => SYMBOL_ART[symbolNameOf({ type, condition, notable }, isVisited)]),
  );

const PLACES = [SYMBOL_ART.parking, SYMBOL_ART.stop, SYMBOL_ART.station, SYMBOL_ART.viewpoint];
const ALL = [...markers(false), ...markers(true), ...PLACES];
const OUTLINES = markers(false)
  .slice(0, MONUMENT_TYPES.length)
  .map((art) => art.slice(-1).map(({ d }) => ({ d, fill: colors.ink })));

interface Band {
  title: string;
  arts: (readonly Layer[])[];
  side: number;
  isDark?: boolean;
  vision?: Vision;
}

const BANDS: Band[] = [
  {
    title: 'Castle, chateau and ruin: open to visitors, limited access, exterior only',
    arts: markers(false),
    side: 104,
  },
  { title: 'On light ground, at the map’s size', arts: ALL, side: 44 },
  { title: 'Notable', arts: [...markers(false, true), ...markers(true, true)], side: 54 },
  { title: 'On dark ground', arts: ALL, side: 44, isDark: true },
  { title: 'At 28 px, and by outline alone', arts: [...ALL, ...OUTLINES], side: 28 },
  ...(Object.keys(VISIONS) as Vision[])
    .slice(1)
    .map((vision) => ({ title: vision, arts: ALL, side: 44, vision })),
];

/** Every symbol on light and dark ground, and as people with each colour blindness see it. */
export function contactSheet(scale: number): string {
  let top = 0;
  const bands = BANDS.map(({ title, arts, side, isDark, vision }) => {
    const height = TITLE_HEIGHT + side + 12;
    const step = (WIDTH - 2 * MARGIN - side) / (arts.length - 1);
    const band = `<g transform="translate(0 ${top})">
      <rect width="${WIDTH}" height="${height}" fill="${isDark ? '#24352B' : '#F4F1E8'}"/>
      <text x="${MARGIN}" y="22" font-family="sans-serif" font-size="13" fill="${isDark ? colors.ground : colors.ink}">${title}</text>
      ${arts.map((art, index) => svgOf(art, side, Math.round(MARGIN + index * step), TITLE_HEIGHT)).join('')}</g>`;
    top += height;
    return vision ? band.replace(/#[0-9A-F]{6}/g, (color) => seenWith(vision, color)) : band;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH * scale}" height="${top * scale}"
    viewBox="0 0 ${WIDTH} ${top}">${bands.join('')}</svg>`;
}
