import type { Pixel } from '@/features/map/services/viewport';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TypeStyle {
  family: string;
  size: number;
  color: string;
  spacing?: number;
}

export interface Name {
  lines: { text: string; style: TypeStyle }[];
  at: Pixel;
  /** How far it keeps from `at`, where a symbol stands. An area's name has none, and sits on or near its spot. */
  clearance?: number;
}

const LINE_HEIGHT = 1.2;
const MAX_CHARACTERS = 26;
const SHORT_NAME = 11;
const AREA_OFFSETS = [0, 24, -24, 48, -48];

export const boxAround = ({ x, y }: Pixel, width: number, height = width): Box => ({
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});

const overlap = (a: Box, b: Box): boolean =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

const shortened = (text: string): string =>
  text.length > MAX_CHARACTERS ? `${text.slice(0, MAX_CHARACTERS - 1).trimEnd()}…` : text;

/** A long name on two lines, broken at the space nearest its middle. */
export function broken(text: string): string[] {
  const offMiddle = (at: number): number => Math.abs(at - text.length / 2);
  const [at] = [...text.matchAll(/ /g)].map(({ index }) => index).sort((a, b) => offMiddle(a) - offMiddle(b));
  return text.length > SHORT_NAME && at ? [text.slice(0, at), text.slice(at + 1)] : [text];
}

function spotsFor({ at, clearance }: Name, width: number, height: number): Box[] {
  const moved = (right: number, down: number): Box =>
    boxAround({ x: at.x + right, y: at.y + down }, width, height);
  if (clearance === undefined)
    return AREA_OFFSETS.flatMap((down) => AREA_OFFSETS.map((right) => moved(right, down)));
  const [across, along] = [clearance + width / 2, clearance + height / 2];
  const flush = width / 2 - clearance;
  return [
    ...[0, flush, -flush].map((right) => moved(right, along)),
    ...[0, -clearance / 2, clearance / 2].flatMap((down) => [moved(across, down), moved(-across, down)]),
    ...[0, flush, -flush].map((right) => moved(right, -along)),
  ];
}

function setType(context: CanvasRenderingContext2D, { family, size, color, spacing = 0 }: TypeStyle): void {
  context.font = `${size}px ${family}`;
  context.letterSpacing = `${spacing}px`;
  context.fillStyle = color;
}

/** Writes each name at the first spot that is free, and leaves out one that has none. Earlier names come first. */
export function writeNames(
  context: CanvasRenderingContext2D,
  names: readonly Name[],
  symbols: readonly Box[],
): void {
  const mapWidth = context.canvas.width / devicePixelRatio;
  const taken = [...symbols];
  Object.assign(context, {
    textAlign: 'center',
    textBaseline: 'middle',
    lineWidth: 3,
    strokeStyle: '#FFFFFFB3',
  });
  for (const name of names) {
    const lines = name.lines.map(({ text, style }) => {
      setType(context, style);
      return { text: shortened(text), style, width: context.measureText(shortened(text)).width };
    });
    const width = Math.max(...lines.map((line) => line.width)) + 4;
    const height = lines.reduce((sum, { style }) => sum + style.size * LINE_HEIGHT, 0);
    // An area's name stays where it is while the map moves. A marker's is never cut by the edge.
    const isCut = ({ left }: Box): boolean =>
      name.clearance !== undefined && (left < 0 || left + width > mapWidth);
    const spot = spotsFor(name, width, height).find(
      (box) => !isCut(box) && !taken.some((other) => overlap(box, other)),
    );
    if (!spot) continue;
    taken.push(spot);
    let top = spot.top;
    for (const { text, style } of lines) {
      const middle = [spot.left + width / 2, top + (style.size * LINE_HEIGHT) / 2] as const;
      setType(context, style);
      context.strokeText(text, ...middle);
      context.fillText(text, ...middle);
      top += style.size * LINE_HEIGHT;
    }
  }
}
