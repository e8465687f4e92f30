import {
  type HoursRule,
  parseOpeningHours,
  type Span,
  type YearDate,
} from '@castles/core/openingHours/parse';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactRow } from '@/components/ui/FactRow';
import { Words } from '@/components/ui/Words';

const LEAP_YEAR = 2000;

function spansText<Value>(spans: Span<Value>[], textOf: (value: Value) => string): string {
  return spans.map((ends) => [...new Set(ends.map(textOf))].join('–')).join(', ');
}

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** OpenStreetMap's hours as rows in the user's language. Any other text is shown as it stands. */
export function OpeningHoursRows({ text }: { text: string }): ReactElement {
  const { t, i18n } = useTranslation('openingHours');
  const hours = parseOpeningHours(text);
  if (!hours) return <Words>{text}</Words>;

  const dateText = ({ month, day }: YearDate): string =>
    dayjs(new Date(LEAP_YEAR, month - 1, day ?? 1))
      .locale(i18n.language)
      .format(day ? t('datePattern') : 'MMMM');

  const hasSeasons = hours.rules.some(({ dates }) => dates.length > 0);
  const seasons = hours.rules.map(({ dates }) => capitalised(spansText(dates, dateText) || t('allYear')));

  const daysText = ({ days }: HoursRule): string =>
    capitalised(spansText(days, (day) => t(`day.${day}`)) || t('daily'));

  function timesText({ times }: HoursRule): string {
    const listed = times.map((ends) => ends.join('–')).join(', ');
    return listed === '0:00–24:00' ? t('allDay') : listed || t('closed');
  }

  return (
    <View className="gap-2">
      {hours.rules.map((rule, at) => (
        <View key={at}>
          {hasSeasons && seasons[at] !== seasons[at - 1] && <Words kind="label">{seasons[at]}</Words>}
          <FactRow label={daysText(rule)} value={timesText(rule)} />
          {rule.comment ? (
            <Words kind="meta" tone="muted" className="text-right">
              {rule.comment}
            </Words>
          ) : null}
        </View>
      ))}
      {hours.hasOverlap && (
        <Words kind="meta" tone="muted">
          {t('laterRowHolds')}
        </Words>
      )}
    </View>
  );
}
