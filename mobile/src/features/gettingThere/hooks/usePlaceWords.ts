import { distanceM, type Position } from '@castles/core/geo';
import type { Fix } from '@castles/core/models/fix';
import { type Poi, POI_REACH_M } from '@castles/core/models/poi';
import { isClosedOn, walkingMinutes } from '@castles/core/wayfinding';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWayText } from '@/features/directions/hooks/useWayText';
import { useOpeningWords } from '@/features/openingHours/hooks/useOpeningWords';
import { useFormats } from '@/hooks/useFormats';

/** A place in the user's language. */
export interface PlaceWords {
  name: string;
  /** "570 m south-west · about 10 min walk" */
  way: string;
  fromUser?: string;
  /** Why it may be of no use: it is closed today, or for customers only. */
  warning: string;
  /** The facts that decide between places, for a closed card. */
  summary: string;
  facts: { label: string; value: string }[];
}

/** Nearer than this, a direction says more about the fix than about the place. */
const ARRIVED_M = 25;
const DOT = ' · ';

const joined = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(DOT);

export function usePlaceWords(monument: Position, today: string): (poi: Poi, fix?: Fix) => PlaceWords {
  const { t } = useTranslation('gettingThere');
  const formats = useFormats();
  const wayText = useWayText();
  const opening = useOpeningWords();

  return useMemo(() => {
    function durationText(total: number): string {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      return [hours && t('hours', { hours }), minutes && t('minutes', { minutes })].filter(Boolean).join(' ');
    }

    function disabledText(spaces: number | true): string {
      if (spaces === true) return t('some');
      return spaces === 0 ? t('none') : formats.number(spaces);
    }

    return (poi, fix) => {
      const { capacity, disabledSpaces, maxStayMinutes, layout } = poi;
      const bounded = (number: string): string => (poi.hasMoreSpaces ? t('atLeast', { number }) : number);
      const fee = poi.fee && t(`fee.${poi.fee}`);
      const modes = poi.modes?.map((mode) => t(`mode.${mode}`)).join(DOT);
      const facts = [
        ['modes', modes],
        ['fee', joined(fee, poi.charge?.replace(/;\s*/g, '; '))],
        ['capacity', capacity !== undefined && bounded(formats.number(capacity))],
        ['disabledSpaces', disabledSpaces !== undefined && disabledText(disabledSpaces)],
        ['maxStay', maxStayMinutes !== undefined && durationText(maxStayMinutes)],
        ['layout', poi.name && layout && t(`unnamed.${layout}`)],
      ] as const;
      const metres = distanceM(monument, poi);
      const walk = metres <= POI_REACH_M.stop && t('walk', { time: durationText(walkingMinutes(metres)) });
      const isClosed = isClosedOn(today, poi);
      const hasArrived = fix && distanceM(fix, poi) <= ARRIVED_M;
      return {
        name: poi.name || t(`unnamed.${layout ?? poi.modes?.[0] ?? poi.kind}`),
        way: joined(wayText(monument, poi), walk),
        warning: joined(
          isClosed && joined(t('closedToday'), opening.nextDay(poi.openingHours, today)),
          poi.customersOnly && t('customersOnly'),
        ),
        fromUser: hasArrived ? t('youAreHere') : fix && t('fromYou', { way: wayText(fix, poi) }),
        summary: joined(modes, fee, Boolean(capacity) && bounded(t('spaces', { count: capacity }))),
        facts: facts.flatMap(([fact, value]) => (value ? { label: t(`fact.${fact}`), value } : [])),
      };
    };
  }, [t, formats, wayText, opening, monument, today]);
}
