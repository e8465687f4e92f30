import type { Position } from '@castles/core/geo';
import type { Fix } from '@castles/core/models/fix';
import { CONDITIONS, REGIONS } from '@castles/core/models/monument';
import { BORDER, REGION_OUTLINES, type Ring } from '@castles/core/regionOutlines';
import type { TFunction } from 'i18next';
import { sizeOnMap } from '@/components/ui/symbolArt';
import { colors, fonts } from '@/constants/theme';
import type { Formats } from '@/services/i18n/formats';
import {
  boundsOf,
  contains,
  metresPerPoint,
  type Pixel,
  project,
  screenOf,
} from '@/features/map/services/viewport';
import type { MapPoint, PointLook, Size, Viewport } from '@/features/map/types';
import { ACCURACY_TINT, CONDITION_COLORS } from '../markerStyle';
import { boxAround, type Name, type TypeStyle, writeNames } from './lettering';
import { CITIES, NEIGHBOURS, REGION_LOOKS } from './placeNames';

export interface Scene {
  size: Size;
  /** Every clustered point, to show where a cluster's members lie. */
  specks: readonly MapPoint[];
  markers: readonly { point: MapPoint; look: PointLook }[];
  clusters: readonly Position[];
  selectedId: string | undefined;
  fix: Fix | undefined;
  t: TFunction<'map'>;
  formats: Formats;
}

interface Brush extends Scene {
  context: CanvasRenderingContext2D;
  viewport: Viewport;
  onScreen: (world: Pixel) => Pixel;
  pixelOf: (position: Position) => Pixel;
}

const ABROAD = '#E7ECF1';
const LAND_TINTS = ['#F8F5E9', '#EBF2DF', '#F6EEDD', '#E5F0E6'] as const;
const BOUNDARY = '#9BA58F';

const TYPE = {
  monument: { family: fonts.strong, size: 12.5, color: colors.ink },
  note: { family: fonts.regular, size: 11, color: colors.quiet },
  city: { family: fonts.heavy, size: 13, color: colors.quiet },
  region: { family: fonts.strong, size: 10.5, color: '#5F6B52', spacing: 1.2 },
  country: { family: fonts.strong, size: 11, color: '#5D6B7C', spacing: 2 },
} satisfies Record<string, TypeStyle>;

/** The zoom from which each thing is drawn. */
const FROM_ZOOM = { regionNames: 7, captions: 8.5, grid: 9.5, secondLines: 10.5 };

const projected = (ring: Ring): Pixel[] => ring.map(([lon, lat]) => project({ lat, lon }));
const COUNTRY = [projected(BORDER)];
const LANDS = REGIONS.map((name) => ({
  name,
  rings: REGION_OUTLINES[name].map(projected),
  ...REGION_LOOKS[name],
}));

/** Prague has its name as a city. */
const NAMED_LANDS = LANDS.filter(({ name }) => name !== 'Hlavní město Praha');

function pathOf(rings: Pixel[][], { onScreen }: Brush): Path2D {
  const path = new Path2D();
  for (const ring of rings) {
    const line = new Path2D();
    for (const { x, y } of ring.map(onScreen)) line.lineTo(x, y);
    line.closePath();
    path.addPath(line);
  }
  return path;
}

function stroke({ context }: Brush, path: Path2D, color: string, width: number): void {
  Object.assign(context, { strokeStyle: color, lineWidth: width }).stroke(path);
}

function fillDisc({ context }: Brush, { x, y }: Pixel, radius: number, color: string): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function paintLand(brush: Brush): void {
  const { context, size } = brush;
  context.fillStyle = ABROAD;
  context.fillRect(0, 0, size.width, size.height);
  const country = pathOf(COUNTRY, brush);
  stroke(brush, country, '#D9E0E8', 9);
  const boundaries = new Path2D();
  for (const { rings, tint } of LANDS) {
    const region = pathOf(rings, brush);
    context.fillStyle = LAND_TINTS[tint];
    context.fill(region, 'evenodd');
    boundaries.addPath(region);
  }
  stroke(brush, boundaries, '#C9CFBB', 1);
  stroke(brush, country, BOUNDARY, 1.4);
}

/** A round distance that is 36 to 90 points long. */
function scaleOf(viewport: Viewport): { metres: number; length: number } {
  const longest = 90 * metresPerPoint(viewport);
  const power = 10 ** Math.floor(Math.log10(longest));
  const metres = power * ([5, 2].find((step) => step * power <= longest) ?? 1);
  return { metres, length: metres / metresPerPoint(viewport) };
}

/** Close up there are no outlines in view, and only the grid shows that the ground moves. */
function paintGrid(brush: Brush): void {
  const { size, viewport, onScreen } = brush;
  const step = 48 * 2 ** (viewport.zoom % 1);
  const origin = onScreen({ x: 0, y: 0 });
  const grid = new Path2D();
  for (let x = origin.x % step; x < size.width; x += step) grid.rect(x, -1, 0, size.height + 2);
  for (let y = origin.y % step; y < size.height; y += step) grid.rect(-1, y, size.width + 2, 0);
  stroke(brush, grid, '#5F6B5214', 1);
}

function paintSpecks(brush: Brush): void {
  const { viewport, size, specks, pixelOf } = brush;
  const bounds = boundsOf(viewport, size);
  const radius = Math.min(3, 0.9 + (viewport.zoom - 6) * 0.55);
  // The accessible come last, so that they lie on top.
  for (const condition of [...CONDITIONS].reverse()) {
    for (const speck of specks) {
      if (speck.condition === condition && contains(bounds, speck)) {
        fillDisc(brush, pixelOf(speck), radius, `${CONDITION_COLORS[condition]}CC`);
      }
    }
  }
}

function paintNames(brush: Brush): void {
  const { context, size, viewport, markers, clusters, selectedId, pixelOf, t } = brush;
  const { zoom } = viewport;
  const named = (text: string, style: TypeStyle, at: Position, clearance?: number): Name => ({
    lines: text.split('\n').map((line) => ({ text: line, style })),
    at: pixelOf(at),
    clearance,
  });
  const reach = (point: MapPoint): number => (point.id === selectedId ? sizeOnMap('selection') / 2 : 21);

  const captions = markers.flatMap(({ point, look: { caption = [] } }): Name[] => {
    const lines = caption.slice(0, zoom < FROM_ZOOM.secondLines ? 1 : 2);
    if (lines.length === 0 || zoom < FROM_ZOOM.captions) return [];
    const styled = lines.map((text, line) => ({ text, style: line === 0 ? TYPE.monument : TYPE.note }));
    return [{ lines: styled, at: pixelOf(point), clearance: reach(point) }];
  });
  const cities = zoom < FROM_ZOOM.regionNames ? [] : CITIES.map((city) => named(city.name, TYPE.city, city));
  const regions = (zoom < FROM_ZOOM.regionNames ? [] : NAMED_LANDS).map((land) =>
    named(land.name.toUpperCase().replace(' ', '\n'), TYPE.region, land),
  );
  const countries = NEIGHBOURS.map((land) =>
    named(t(`country.${land.id}`).toUpperCase(), TYPE.country, land),
  );

  const symbols = [
    ...markers.map(({ point }) => boxAround(pixelOf(point), 2 * reach(point) - 2)),
    ...clusters.map((cluster) => boxAround(pixelOf(cluster), 40)),
    // The scale's corner.
    boxAround({ x: 0, y: size.height }, 210, 56),
  ];
  writeNames(context, [...captions, ...cities, ...regions, ...countries], symbols);
}

function paintScale(brush: Brush): void {
  const { context, size, viewport, formats } = brush;
  const { metres, length } = scaleOf(viewport);
  const [left, bottom] = [12, size.height - 9];
  stroke(brush, new Path2D(`M${left} ${bottom - 4}v4h${length}v-4`), colors.quiet, 1.2);
  const at = { x: left + length / 2, y: bottom - 9 };
  writeNames(context, [{ lines: [{ text: formats.distance(metres), style: TYPE.note }], at }], []);
}

/** Everything beneath the markers. It is painted anew for each frame, so it stays sharp through a zoom. */
export function paintGround(canvas: HTMLCanvasElement, viewport: Viewport, scene: Scene): void {
  const { size, fix } = scene;
  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) return;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineJoin = 'round';

  const onScreen = screenOf(viewport, size);
  const brush: Brush = { ...scene, context, viewport, onScreen, pixelOf: (at) => onScreen(project(at)) };

  paintLand(brush);
  if (viewport.zoom >= FROM_ZOOM.grid) paintGrid(brush);
  paintSpecks(brush);
  if (fix?.accuracyM)
    fillDisc(brush, brush.pixelOf(fix), fix.accuracyM / metresPerPoint(viewport), ACCURACY_TINT);
  paintNames(brush);
  paintScale(brush);
}
