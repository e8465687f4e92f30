import type { Monument } from '@castles/core/models/monument';
import type { VisitDate } from '@castles/core/visitDate';
import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, Path, Text, TextPath } from 'react-native-svg';
import { BUILDINGS } from '@/components/ui/symbolArt';
import { colors, fonts } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { letteringOf, ring, STAMP_ART, tiltOf } from './stampArt';

/** The middle of the band that holds the lettering. */
const BAND = 34;
const CAPITAL_HEIGHT = 0.7;
const DATE_SIZE = 7;
const DATE_RADIUS = BAND + (DATE_SIZE * CAPITAL_HEIGHT) / 2;
const DATE_ARC = `M${-DATE_RADIUS} 0a${DATE_RADIUS} ${DATE_RADIUS} 0 0 0 ${2 * DATE_RADIUS} 0`;

function ArcText({ text, size, arc }: { text: string; size: number; arc: string }): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <Path id={id} d={arc} />
      </Defs>
      <Text fontFamily={fonts.heavy} fontSize={size} textAnchor="middle" letterSpacing={size / 20}>
        <TextPath href={`#${id}`} startOffset="50%">
          {text}
        </TextPath>
      </Text>
    </>
  );
}

function Lettering({ name, date }: { name: string; date: VisitDate }): ReactElement {
  const lettering = letteringOf(name);
  return (
    <>
      <ArcText {...lettering} arc={ring(BAND - (lettering.size * CAPITAL_HEIGHT) / 2 - 0.5)} />
      <ArcText text={useFormats().visitDay(date).toUpperCase()} size={DATE_SIZE} arc={DATE_ARC} />
    </>
  );
}

interface StampProps {
  monument: Pick<Monument, 'id' | 'name' | 'type'>;
  /** Without it the stamp has no lettering, which suits a small one. */
  date?: VisitDate;
  size: number;
}

/** Of the kind that walkers collect at a castle gate. Decoration: the words beside it say the same. */
export const Stamp = memo(function Stamp({ monument, date, size }: StampProps): ReactElement {
  const { ink, paper, rim } = STAMP_ART[monument.type];
  const { outline, openings } = BUILDINGS[monument.type];
  return (
    <View aria-hidden pointerEvents="none">
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <G fill={ink} strokeLinejoin="round" transform={`rotate(${tiltOf(monument.id)})`}>
          <Path d={rim} fill={paper} stroke={ink} strokeWidth={date ? 1.5 : 2.6} />
          {date && <Path d={ring(42)} fill="none" stroke={ink} strokeWidth={0.5} />}
          <Path d={ring(date ? 26 : 37)} fill={colors.ground} stroke={ink} strokeWidth={date ? 1 : 1.4} />
          {date && <Lettering name={monument.name} date={date} />}
          <G transform={`scale(${date ? 1.02 : 1.42}) translate(-20 -21)`}>
            <Path d={outline} />
            <Path d={openings} fill={colors.ground} />
          </G>
        </G>
      </Svg>
    </View>
  );
});
