import type { ReactElement } from 'react';
import { type SymbolFacts, symbolNameOf } from './symbolArt';
import { SymbolDrawing } from './SymbolDrawing';

interface MonumentSymbolProps {
  monument: SymbolFacts;
  isVisited?: boolean;
  size?: number;
}

/** The monument's marker: its shape is the type, its colour the condition, and a star makes it notable. */
export function MonumentSymbol({ monument, isVisited, size = 36 }: MonumentSymbolProps): ReactElement {
  return <SymbolDrawing name={symbolNameOf(monument, isVisited)} size={size} />;
}
