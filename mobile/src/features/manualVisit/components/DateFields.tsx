import { TIME_PROBLEMS, type TypedDate, type TypedDateProblem } from '@castles/core/manualVisit';
import { hasHour, type VisitDate } from '@castles/core/visitDate';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { Words } from '@/components/ui/Words';
import { colors } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';

const MARKED = { borderColor: colors.danger };
const TYPING = {
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
  selectTextOnFocus: true,
} as const;

function Reading({ date }: { date: VisitDate }): ReactElement {
  const { t } = useTranslation(['manualVisit', 'diary']);
  const formats = useFormats();
  const day = formats.visitDayInWords(date);
  const words = date.datePrecision === 'year' ? t('diary:sometimeIn', { year: day }) : day;
  return (
    <View className="flex-row items-center gap-2">
      <Icon glyph={CalendarCheck} size={16} color="deep" />
      <Words kind="label" tone="deep" className="flex-1">
        {hasHour(date) ? t('when.at', { day, time: formats.time(date.visitedAt) }) : words}
      </Words>
    </View>
  );
}

interface DateFieldsProps {
  typed: TypedDate;
  read: VisitDate | TypedDateProblem;
  showsProblem: boolean;
  onChange: (changed: Partial<TypedDate>) => void;
}

/** Typed and not picked, so that 1965 is as near as yesterday, and a year alone will do. */
export function DateFields({ typed, read, showsProblem, onChange }: DateFieldsProps): ReactElement {
  const { t } = useTranslation('manualVisit');
  const problem = showsProblem && typeof read === 'string' ? read : undefined;
  const isOfTime = TIME_PROBLEMS.some((name) => name === problem);
  return (
    <Section title={t('when.title')}>
      <Words kind="meta" tone="muted">
        {t('when.hint')}
      </Words>
      {/* In rem, so that large text moves the time below the date. */}
      <View className="flex-row flex-wrap gap-x-3">
        <View className="max-w-full grow-[4] basis-[9rem]">
          <TextField
            {...TYPING}
            label={t('when.date')}
            value={typed.date}
            onChangeText={(date) => onChange({ date })}
            style={problem && !isOfTime && MARKED}
          />
        </View>
        <View className="max-w-full grow basis-[7rem]">
          <TextField
            {...TYPING}
            label={t('when.time')}
            value={typed.time}
            onChangeText={(time) => onChange({ time })}
            style={isOfTime && MARKED}
          />
        </View>
      </View>
      <View className="min-h-5">
        {typeof read !== 'string' && <Reading date={read} />}
        {problem && (
          <Words role="alert" kind="meta" tone="danger">
            {t(`problem.${problem}`)}
          </Words>
        )}
      </View>
    </Section>
  );
}
