import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { colors } from '@/constants/theme';

const Placeholder = createShimmerPlaceholder(LinearGradient);
const SHADES = [colors.well, colors.line, colors.well];
const BLOCK = { width: '100%', borderRadius: 10 } as const;
/** In a browser the library would render again in every frame, and so delay what is awaited. CSS pulses instead. */
const IS_STILL = Platform.OS === 'web';

/** Card-shaped blocks where content is on its way. */
export function Shimmer({ rows = 3, height = 66 }: { rows?: number; height?: number }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3 web:animate-pulse">
      {Array.from({ length: rows }, (_, row) => (
        <Placeholder
          key={row}
          width={width}
          height={height}
          shimmerColors={SHADES}
          style={BLOCK}
          stopAutoRun={IS_STILL}
        />
      ))}
    </View>
  );
}
