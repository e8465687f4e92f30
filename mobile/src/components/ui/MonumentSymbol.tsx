import type { Monument } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { symbolNameOf } from './symbolArt';
import { SymbolDrawing } from './SymbolDrawing';

interface MonumentSymbolProps {
  monument: Pick<Monument, 'type' | 'condition'>;
  isVisited?: boolean;
  size?: number;
}

/** The monument's marker: its shape is the type, its colour the condition. */
export function MonumentSymbol({ monument, isVisited, size = 36 }: MonumentSymbolProps): ReactElement {
  return <SymbolDrawing name={symbolNameOf(monument, isVisited)} size={size} />;
}
