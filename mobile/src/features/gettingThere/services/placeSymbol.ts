import { isRailway, type Poi } from '@castles/core/models/poi';
import type { PlaceKind } from '@/components/ui/symbolArt';

export const symbolOf = (poi: Poi): PlaceKind => (isRailway(poi) ? 'station' : poi.kind);
