import { CONDITIONS, MONUMENT_TYPES, REGIONS } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { type ListChoices, SORT_ORDERS } from '../types';

interface AnyOfProps<Value> {
  title: string;
  values: readonly Value[];
  chosen: readonly Value[];
  labelOf: (value: Value) => string;
  onChange: (chosen: Value[]) => void;
}

function AnyOf<Value extends string>({
  title,
  values,
  chosen,
  labelOf,
  onChange,
}: AnyOfProps<Value>): ReactElement {
  const toggle = (toggled: Value): void =>
    onChange(values.filter((value) => chosen.includes(value) !== (value === toggled)));
  return (
    <View role="group" aria-label={title} className="gap-2">
      <Words kind="strong">{title}</Words>
      <ChipRow>
        {values.map((value) => (
          <Chip
            key={value}
            role="checkbox"
            label={labelOf(value)}
            isOn={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

interface FilterSheetProps {
  choices: ListChoices;
  matchCount: number;
  onChange: (choices: ListChoices) => void;
  onClose: () => void;
}

export function FilterSheet({ choices, matchCount, onChange, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const change = (part: Partial<ListChoices>): void => onChange({ ...choices, ...part });
  return (
    <Sheet
      title={t('filter.title')}
      onClose={onClose}
      footer={<Button label={t('filter.show', { count: matchCount })} onPress={onClose} />}
    >
      <Words kind="strong">{t('filter.sort')}</Words>
      <ChoiceChips
        label={t('filter.sort')}
        values={SORT_ORDERS}
        chosen={choices.sort}
        labelOf={(sort) => t(`sort.${sort}`)}
        onChoose={(sort) => change({ sort })}
      />
      <AnyOf
        title={t('filter.type')}
        values={MONUMENT_TYPES}
        chosen={choices.types}
        labelOf={(type) => t(`common:type.${type}`)}
        onChange={(types) => change({ types })}
      />
      <AnyOf
        title={t('filter.condition')}
        values={CONDITIONS}
        chosen={choices.conditions}
        labelOf={(condition) => t(`common:condition.${condition}`)}
        onChange={(conditions) => change({ conditions })}
      />
      <AnyOf
        title={t('filter.region')}
        values={REGIONS}
        chosen={choices.regions}
        labelOf={(region) => region}
        onChange={(regions) => change({ regions })}
      />
    </Sheet>
  );
}
