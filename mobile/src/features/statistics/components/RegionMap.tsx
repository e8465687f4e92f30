import { type Region, REGIONS } from '@castles/core/models/monument';
import { REGION_OUTLINES, type Ring } from '@castles/core/regionOutlines';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Words } from '@/components/ui/Words';
import { colors } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { project, screenOf, wholeCountry } from '@/features/map/services/viewport';
import { visitRanges } from '../services/statistics';
import type { Tally } from '../types';

/** Large enough for whole numbers, which are far quicker to write out than fractions. */
const DRAWING = { width: 2100, height: 1260 };
const SHADES = ['#BFDBFE', '#60A5FA', colors.primary, '#1E3A8A'];

function regionPaths(): { region: Region; d: string }[] {
  const onScreen = screenOf(wholeCountry(DRAWING), DRAWING);
  const lineOf = (ring: Ring): string => {
    const pixels = ring.map(([lon, lat]) => onScreen(project({ lat, lon })));
    return `M${pixels.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}Z`;
  };
  return REGIONS.map((region) => ({ region, d: REGION_OUTLINES[region].map(lineOf).join('') }));
}

/** The 14 regions, darker for more visits, and what each shade means. */
export function RegionMap({ byRegion }: { byRegion: Record<Region, Tally> }): ReactElement {
  const { t } = useTranslation('statistics');
  const formats = useFormats();
  const paths = useMemo(regionPaths, []);
  const counts = REGIONS.map((region) => byRegion[region].visits);
  const ranges = visitRanges(Math.max(...counts), SHADES.length);
  const classes = [
    { from: 0, to: 0, shade: colors.well },
    // Fewer ranges than shades take the darker ones, so that a first visit stands out.
    ...ranges.map((range, step) => ({ ...range, shade: SHADES.at(step - ranges.length) })),
  ];

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={t('regionMap', { visited: counts.filter(Boolean).length, all: REGIONS.length })}
        style={{ aspectRatio: DRAWING.width / DRAWING.height }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING.width} ${DRAWING.height}`}>
          {paths.map(({ region, d }) => (
            <Path
              key={region}
              d={d}
              fill={classes.find(({ to }) => byRegion[region].visits <= to)?.shade}
              fillRule="evenodd"
              stroke="#9CA3AF"
              strokeWidth={4.5}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-1">
        <Words kind="meta" tone="muted">
          {t('legend')}
        </Words>
        {classes.map(({ from, to, shade }) => (
          <View key={from} className="flex-row items-center gap-1">
            <View className="h-3 w-3 border border-muted" style={{ backgroundColor: shade }} />
            <Words kind="meta">{[...new Set([from, to])].map(formats.number).join('–')}</Words>
          </View>
        ))}
      </View>
    </View>
  );
}
