import { addMonths, monthOf, weeksOfMonth } from '@castles/core/calendar';
import { fromPragueClock } from '@castles/core/pragueTime';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Heading, Words } from './Words';

interface MonthGridProps {
  chosen: string;
  today: string;
  /** What a day holds, in words. Such a day gets a dot. */
  noteOf?: (day: string) => string | undefined;
  onChoose: (day: string) => void;
}

function DayCell({ day, chosen, today, noteOf, onChoose }: MonthGridProps & { day: string }): ReactElement {
  const date = useFormats().date(fromPragueClock(day));
  const note = noteOf?.(day);
  const isChosen = day === chosen;
  const frame = day === today ? 'border-primary' : 'border-transparent';
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={note ? `${date}, ${note}` : date}
      onPress={() => onChoose(day)}
      className={`min-h-11 flex-1 items-center justify-center rounded-control border pb-1 ${frame} ${isChosen ? 'bg-primary' : 'active:bg-well'}`}
    >
      <Words kind={note ? 'strong' : 'body'} tone={isChosen ? 'ground' : 'ink'} maxFontSizeMultiplier={1.6}>
        {Number(day.slice(8))}
      </Words>
      <View
        className={`h-1.5 w-1.5 rounded-full ${!note ? 'bg-transparent' : isChosen ? 'bg-ground' : 'bg-primary'}`}
      />
    </Tappable>
  );
}

/** The month of the chosen day. Turning to another chooses its first day, or today if that is in it. */
export function MonthGrid(props: MonthGridProps): ReactElement {
  const { chosen, today, onChoose } = props;
  const { t } = useTranslation();
  const title = useFormats().month(fromPragueClock(chosen));
  const month = monthOf(chosen);

  function turn(step: number): void {
    const other = addMonths(month, step);
    onChoose(other === monthOf(today) ? today : `${other}-01`);
  }

  return (
    <View className="-mx-2.5">
      <View className="flex-row items-center">
        <IconButton
          isRepeatable
          glyph={ChevronLeft}
          label={t('calendar.previousMonth')}
          onPress={() => turn(-1)}
        />
        <Heading className="flex-1 text-center">{title}</Heading>
        <IconButton
          isRepeatable
          glyph={ChevronRight}
          label={t('calendar.nextMonth')}
          onPress={() => turn(1)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {t('calendar.weekdays')
          .split(' ')
          .map((name) => (
            <Words key={name} kind="meta" tone="muted" className="flex-1 text-center">
              {name}
            </Words>
          ))}
      </View>
      <View role="radiogroup" aria-label={title}>
        {weeksOfMonth(month).map((week, row) => (
          <View key={row} className="flex-row">
            {week.map((day, column) =>
              day ? (
                <DayCell key={day} day={day} {...props} />
              ) : (
                <View key={column} className="flex-1 border border-transparent" />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
