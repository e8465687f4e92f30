import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ART_BOX, SYMBOL_ART, type SymbolName } from './symbolArt';

interface SymbolDrawingProps {
  name: SymbolName;
  size: number;
  /** Drawn beneath it, on the same square. */
  backdrop?: SymbolName;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export const SymbolDrawing = memo(function SymbolDrawing(props: SymbolDrawingProps): ReactElement {
  const { name, size, backdrop } = props;
  const layers = backdrop ? [...SYMBOL_ART[backdrop], ...SYMBOL_ART[name]] : SYMBOL_ART[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${ART_BOX} ${ART_BOX}`}>
        {layers.map((layer, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...layer} />
        ))}
      </Svg>
    </View>
  );
});
