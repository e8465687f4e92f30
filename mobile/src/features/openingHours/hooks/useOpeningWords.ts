import { nextOpenDay } from '@castles/core/openingHours/evaluate';
import type { MonumentOpening } from '@castles/core/openingHours/monumentOpening';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

interface OpeningWords {
  /** "Open today until 17:00" for a moment, "Open 9:00–17:00" for a day. */
  state(opening: MonumentOpening): string;
  /** "Sat 16 Jan" */
  day(day: string): string;
  /** "Next open on Sat 16 Jan", where the hours tell. */
  nextDay(hours: string | null | undefined, today: string): string | undefined;
}

export function useOpeningWords(): OpeningWords {
  const { t, i18n } = useTranslation('openingHours');
  return useMemo(() => {
    const dayText = (day: string): string => dayjs(day).locale(i18n.language).format(t('dayPattern'));
    return {
      day: dayText,
      state(opening) {
        if (opening.state === 'closed' && opening.opensAt) return t('state.opensAt', opening);
        if (opening.state !== 'open') return t(`state.${opening.state}`);
        const { from, until } = opening;
        if (!until) return t('allDay');
        return from ? t('state.openBetween', { from, until }) : t('state.openUntil', { until });
      },
      nextDay(hours, today) {
        const day = hours && nextOpenDay(hours, today);
        return day ? t('opensOn', { day: dayText(day) }) : undefined;
      },
    };
  }, [t, i18n.language]);
}
