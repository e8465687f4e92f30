import type { Position } from '@castles/core/geo';
import type { Fix } from '@castles/core/models/fix';
import type { Condition } from '@castles/core/models/monument';
import type { SymbolName } from '@/components/ui/symbolArt';

/** The middle of the view, and its zoom: the world is 256 × 2^zoom points wide, for Google and Leaflet alike. */
export interface Viewport extends Position {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A strip across the map, in points from its upper edge. */
export interface Band {
  top: number;
  bottom: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapPoint extends Position {
  id: string;
  condition?: Condition;
  notable?: boolean;
  fame?: number;
}

export interface PointLook {
  symbol: SymbolName;
  /** What a screen reader hears. */
  label: string;
  /** Lines to write beside it on a map that has no names of its own. */
  caption?: readonly string[];
}

/** A few characters that stand on the map: a stop's number, a distance. */
export interface MapTag extends Position {
  text: string;
  isStrong?: boolean;
}

export type VisitedIds = Pick<ReadonlySet<string>, 'has'>;

/** What the phone's map and the browser's both take. */
export interface MapCanvasProps<Point extends MapPoint> {
  label: string;
  size: Size;
  /** Read once. */
  start: Viewport;
  /** The map glides there whenever this is a new object. */
  flight?: Viewport;
  /** A new array rebuilds the cluster index, so whatever changes more often belongs in `lookOf`. */
  points: readonly Point[];
  lookOf: (point: Point) => PointLook;
  visited?: VisitedIds;
  /** It has a marker of its own at every zoom. */
  selected?: Point;
  fix?: Fix;
  /** Joined by straight lines. */
  route?: readonly Position[];
  tags?: readonly MapTag[];
  /** It cannot be moved, so a page can scroll over it. */
  isStill?: boolean;
  onSelect: (point: Point) => void;
  /** Without it nothing is clustered. */
  onOpenCluster?: (group: readonly Point[]) => void;
  onPressGround?: () => void;
  /** The user has begun to move the map. */
  onGesture?: () => void;
  onSettle?: (viewport: Viewport) => void;
}
