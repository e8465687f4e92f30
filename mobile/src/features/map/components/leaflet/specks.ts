import { CONDITIONS } from '@castles/core/models/monument';
import { type Pixel, project, screenOf } from '@/features/map/services/viewport';
import type { MapPoint, Size, Viewport } from '@/features/map/types';
import { CONDITION_COLORS } from '../markerStyle';

/** A dot for every clustered point, to show where a cluster's members lie. */
export type Specks = readonly { color: string; spots: readonly Pixel[] }[];

export function specksOf(points: readonly MapPoint[]): Specks {
  // Those open to visitors come last, so that they lie on top.
  return [...CONDITIONS].reverse().map((condition) => ({
    color: `${CONDITION_COLORS[condition]}CC`,
    spots: points.filter((point) => point.condition === condition).map(project),
  }));
}

export function paintSpecks(
  context: CanvasRenderingContext2D,
  specks: Specks,
  viewport: Viewport,
  size: Size,
): void {
  const onScreen = screenOf(viewport, size);
  const radius = Math.min(3, 0.9 + (viewport.zoom - 6) * 0.55);
  for (const { color, spots } of specks) {
    context.fillStyle = color;
    // One dot stands for all of its colour that would lie beneath it.
    const painted = new Set<number>();
    for (const spot of spots) {
      const { x, y } = onScreen(spot);
      if (x < 0 || y < 0 || x > size.width || y > size.height) continue;
      const cell = Math.floor(y / 3) * size.width + Math.floor(x / 3);
      if (painted.has(cell)) continue;
      painted.add(cell);
      context.beginPath();
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    }
  }
}
