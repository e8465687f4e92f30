import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, Platform, Text, View } from 'react-native';
import { openWebLink } from '@/services/links/openLink';
import type { Size } from '../types';

/** The strip along the bottom that holds Google's logo and our credit. Nothing may be put over it. */
export const CREDIT_STRIP = 36;

const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';

/** Fills its parent, tells its children the size, and credits the map's data. */
export function MapFrame({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const { t } = useTranslation('map');
  const [size, setSize] = useState<Size>();

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A browser reports nothing by nothing for a screen beneath another.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  }

  return (
    <View testID="map-frame" onLayout={measure} className="flex-1 overflow-hidden bg-well">
      {size && children(size)}
      <Text
        role="link"
        allowFontScaling={false}
        onPress={() => openWebLink(OSM_COPYRIGHT)}
        className="absolute bottom-0 right-0 max-w-[72%] rounded-tl-control bg-ground/80 px-1.5 py-1 text-right font-regular text-[10px] leading-[16px] text-quiet"
      >
        {t(Platform.OS === 'web' ? 'creditWithOutlines' : 'credit')}
      </Text>
    </View>
  );
}
