import type { Position } from '@castles/core/geo';
import { REGIONS } from '@castles/core/models/monument';
import { BORDER, REGION_OUTLINES, type Ring } from '@castles/core/regionOutlines';
import type { TFunction } from 'i18next';
import { colors, fonts } from '@/constants/theme';
import type { Formats } from '@/services/i18n/formats';
import { reachOf } from '@/features/map/services/markerLayout';
import { metresPerPoint, type Pixel, project, screenOf } from '@/features/map/services/viewport';
import type { MapCanvasProps, MapPoint, Size, Viewport } from '@/features/map/types';
import { ACCURACY_TINT, ROUTE_LINE } from '../markerStyle';
import type { Markers } from '../useMarkers';
import { boxAround, broken, type Name, type TypeStyle, writeNames } from './lettering';
import { CITIES, NEIGHBOURS, REGION_LOOKS } from './placeNames';
import { paintSpecks, type Specks } from './specks';

export interface Scene extends Pick<MapCanvasProps<MapPoint>, 'fix' | 'route' | 'tags'> {
  size: Size;
  specks: Specks;
  markers: Markers<MapPoint>;
  selectedId: string | undefined;
  t: TFunction<['map', 'common']>;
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
  notable: { family: fonts.heavy, size: 13.5, color: colors.ink },
  monument: { family: fonts.strong, size: 12, color: colors.ink },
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

function paintRoute(brush: Brush): void {
  const line = new Path2D();
  for (const { x, y } of brush.route?.map(brush.pixelOf) ?? []) line.lineTo(x, y);
  stroke(brush, line, ROUTE_LINE.color, ROUTE_LINE.width);
}

/** The selected place chooses its spot first, and then the best known. */
function captionsOf({ viewport: { zoom }, markers, selectedId, route, pixelOf }: Brush): Name[] {
  return [...markers.singles]
    .filter(({ point }) => route || point.notable || zoom >= FROM_ZOOM.captions)
    .sort((a, b) => b.level - a.level || (b.point.fame ?? 0) - (a.point.fame ?? 0))
    .flatMap(({ point, look: { caption: [name, note] = [] } }) => {
      if (!name) return [];
      const lines: Name['lines'] = broken(name).map((text) => ({
        text,
        style: point.notable ? TYPE.notable : TYPE.monument,
      }));
      if (note && !point.notable && zoom >= FROM_ZOOM.secondLines)
        lines.push({ text: note, style: TYPE.note });
      return { lines, at: pixelOf(point), clearance: reachOf(point, selectedId) + 1 };
    });
}

function paintNames(brush: Brush): void {
  const { context, size, viewport, markers, selectedId, fix, tags = [], pixelOf, t } = brush;
  const { zoom } = viewport;
  const named = (text: string, style: TypeStyle, at: Position, clearance?: number): Name => ({
    lines: broken(text).map((line) => ({ text: line, style })),
    at: pixelOf(at),
    clearance,
  });

  const cities = zoom < FROM_ZOOM.regionNames ? [] : CITIES.map((city) => named(city.name, TYPE.city, city));
  const regions = (zoom < FROM_ZOOM.regionNames ? [] : NAMED_LANDS).map((land) =>
    named(t(`common:region.${land.name}`).toUpperCase(), TYPE.region, land),
  );
  const countries = NEIGHBOURS.map((land) =>
    named(t(`country.${land.id}`).toUpperCase(), TYPE.country, land),
  );

  const symbols = [
    ...markers.singles.map(({ point }) => boxAround(pixelOf(point), 2 * reachOf(point, selectedId))),
    ...markers.clusters.map((cluster) => boxAround(pixelOf(cluster), 36)),
    ...tags.map((tag) => boxAround(pixelOf(tag), 14 + 7 * tag.text.length, 20)),
    ...(fix ? [boxAround(pixelOf(fix), 20)] : []),
    // The scale's corner.
    boxAround({ x: 0, y: size.height }, 210, 56),
  ];
  writeNames(context, [...captionsOf(brush), ...cities, ...regions, ...countries], symbols);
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
  paintSpecks(context, scene.specks, viewport, size);
  paintRoute(brush);
  if (fix?.accuracyM)
    fillDisc(brush, brush.pixelOf(fix), fix.accuracyM / metresPerPoint(viewport), ACCURACY_TINT);
  paintNames(brush);
  paintScale(brush);
}
