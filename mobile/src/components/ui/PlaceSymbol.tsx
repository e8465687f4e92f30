import type { ReactElement } from 'react';
import type { PlaceKind } from './symbolArt';
import { SymbolDrawing } from './SymbolDrawing';

interface PlaceSymbolProps {
  kind: PlaceKind;
  isSelected?: boolean;
  size?: number;
}

/** The marker of a car park, a stop, a station or a viewpoint. */
export function PlaceSymbol({ kind, isSelected, size = 36 }: PlaceSymbolProps): ReactElement {
  return <SymbolDrawing name={kind} size={size} backdrop={isSelected ? 'selection' : undefined} />;
}
