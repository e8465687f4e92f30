import type { Poi } from '@castles/core/models/poi';
import type { PlaceKind } from '@/components/ui/symbolArt';

export const symbolOf = ({ kind, modes }: Poi): PlaceKind => (modes?.includes('train') ? 'station' : kind);
