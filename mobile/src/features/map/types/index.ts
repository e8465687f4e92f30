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

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapPoint extends Position {
  id: string;
  condition?: Condition;
}

export interface PointLook {
  symbol: SymbolName;
  /** What a screen reader hears. */
  label: string;
  /** Lines to write beside it on a map that has no names of its own. */
  caption?: readonly string[];
}

export interface OpenedCluster<Point> {
  members: readonly Point[];
  /** The zoom from which it falls apart. Members on one spot have none. */
  splitZoom: number | undefined;
}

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
  selectedId?: string;
  fix?: Fix;
  /** It cannot be moved, so a page can scroll over it. */
  isStill?: boolean;
  onSelect: (point: Point) => void;
  /** Without it nothing is clustered. */
  onOpenCluster?: (cluster: OpenedCluster<Point>) => void;
  onPressGround?: () => void;
  /** The user has begun to move the map. */
  onGesture?: () => void;
  onSettle?: (viewport: Viewport) => void;
}
