import type { Monument } from '@castles/core/models/monument';
import Castle from 'lucide-react-native/icons/castle';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface MonumentSymbolProps {
  monument: Pick<Monument, 'type' | 'condition'>;
  isVisited?: boolean;
  size?: number;
}

export function MonumentSymbol({ size = 36 }: MonumentSymbolProps): ReactElement {
  return <Icon glyph={Castle} size={size} color="muted" />;
}
