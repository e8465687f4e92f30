import type { MonumentOpening } from '@castles/core/openingHours/monumentOpening';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

interface OpeningWords {
  /** "Open today until 17:00" for a moment, "Open 9:00–17:00" for a day. */
  state(opening: MonumentOpening): string;
  /** "Sat 16 Jan" */
  day(day: string): string;
}

export function useOpeningWords(): OpeningWords {
  const { t, i18n } = useTranslation('openingHours');
  return {
    state(opening) {
      if (opening.state === 'closed' && opening.opensAt) return t('state.opensAt', opening);
      if (opening.state !== 'open') return t(`state.${opening.state}`);
      const { from, until } = opening;
      if (!until) return t('allDay');
      return from ? t('state.openBetween', { from, until }) : t('state.openUntil', { until });
    },
    day: (day) => dayjs(day).locale(i18n.language).format(t('dayPattern')),
  };
}
