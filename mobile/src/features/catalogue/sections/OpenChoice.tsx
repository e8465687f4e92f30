import { addDays } from '@castles/core/calendar';
import type { MonumentFilter } from '@castles/core/monumentFilter';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { useToday } from '@/data/visits/diary/useToday';
import { useOpeningWords } from '@/features/openingHours/hooks/useOpeningWords';
import { ChipGroup } from '../components/ChipGroup';

interface OpenChoiceProps {
  filter: MonumentFilter;
  unknownHoursCount: number;
  onChange: (part: Partial<MonumentFilter>) => void;
}

/** Today, tomorrow and the coming weekend. */
function likelyDays(today: string): string[] {
  const isWeekend = (day: string): boolean => [0, 6].includes(new Date(day).getUTCDay());
  return Array.from({ length: 7 }, (_, ahead) => addDays(today, ahead)).filter(
    (day, ahead) => ahead < 2 || isWeekend(day),
  );
}

export function OpenChoice({ filter, unknownHoursCount, onChange }: OpenChoiceProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const words = useOpeningWords();
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const { open, keepsUnknownHours } = filter;
  const offered = [...new Set(['now', ...likelyDays(today), open ?? 'now'])];
  const labelOf = (when: string): string =>
    when === 'now' ? t('filter.now') : when === today ? t('filter.today') : words.day(when);
  return (
    <>
      <ChipGroup title={t('filter.opening')}>
        {offered.map((when) => (
          <Chip
            key={when}
            role="checkbox"
            label={labelOf(when)}
            isOn={when === open}
            onPress={() => onChange({ open: when === open ? undefined : when })}
          />
        ))}
        <Chip glyph={CalendarDays} label={t('filter.otherDay')} onPress={() => setPicking(!isPicking)} />
      </ChipGroup>
      {isPicking && (
        <MonthGrid
          chosen={open && open !== 'now' ? open : today}
          today={today}
          onChoose={(day) => onChange({ open: day })}
        />
      )}
      {unknownHoursCount > 0 && (
        <ChipRow>
          <Chip
            role="checkbox"
            label={t('filter.keepUnknown', { total: unknownHoursCount })}
            isOn={keepsUnknownHours}
            onPress={() => onChange({ keepsUnknownHours: !keepsUnknownHours })}
          />
        </ChipRow>
      )}
    </>
  );
}
