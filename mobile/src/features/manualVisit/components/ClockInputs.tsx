import type { ClockFields, ClockProblem } from '@castles/core/manualVisit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { Words } from '@/components/ui/Words';
import { colors } from '@/constants/theme';

const GROUPS = { date: ['day', 'month', 'year'], time: ['hour', 'minute'] } as const;
const MARKED = { borderColor: colors.danger };

interface ClockInputsProps {
  fields: ClockFields;
  problem: ClockProblem | undefined;
  onChange: (field: keyof ClockFields, typed: string) => void;
}

function Group({
  name,
  fields,
  problem,
  onChange,
}: ClockInputsProps & { name: keyof typeof GROUPS }): ReactElement {
  const { t } = useTranslation('manualVisit');
  return (
    <Section title={t(name)}>
      <View className="flex-row flex-wrap gap-x-3">
        {GROUPS[name].map((field) => (
          // In rem, so that the fields grow with the text.
          <View key={field} className={field === 'year' ? 'w-[6rem]' : 'w-[4.5rem]'}>
            <TextField
              label={t(`field.${field}`)}
              inputMode="numeric"
              selectTextOnFocus
              value={fields[field]}
              onChangeText={(typed) => onChange(field, typed)}
              style={problem && MARKED}
            />
          </View>
        ))}
      </View>
      {problem && (
        <Words role="alert" kind="meta" tone="danger">
          {t(`problem.${problem}`)}
        </Words>
      )}
    </Section>
  );
}

/** Typed and not picked, so that 1965 is as near as yesterday on every platform. */
export function ClockInputs({ problem, ...inputs }: ClockInputsProps): ReactElement {
  const isOfTime = problem === 'noSuchTime' || problem === 'laterToday';
  return (
    <>
      <Group name="date" problem={isOfTime ? undefined : problem} {...inputs} />
      <Group name="time" problem={isOfTime ? problem : undefined} {...inputs} />
    </>
  );
}
