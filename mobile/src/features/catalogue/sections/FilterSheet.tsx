import { CONDITIONS, MONUMENT_TYPES, REGIONS } from '@castles/core/models/monument';
import { type MonumentFilter, NEAR_STATION_M, VISITED_CHOICES } from '@castles/core/monumentFilter';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useFormats } from '@/hooks/useFormats';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { AnyOf, ChipGroup } from '../components/ChipGroup';
import { useFilter, useFilteredMonuments } from '../hooks/useFilteredMonuments';
import { choose } from '../services/filterChoices';
import { OpenChoice } from './OpenChoice';

interface FilterSheetProps {
  /** The List's choice of order. */
  sorting?: ReactNode;
  onClose: () => void;
}

export function FilterSheet({ sorting, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const words = useMonumentWords();
  const distance = useFormats().distance(NEAR_STATION_M);
  const filter = useFilter();
  const { monuments, facts, lacksFacts, unknownHoursCount } = useFilteredMonuments();
  const change = (part: Partial<MonumentFilter>): void => choose({ filter: { ...filter, ...part } });
  return (
    <Sheet
      title={t(sorting ? 'filter.title' : 'filter.open')}
      onClose={onClose}
      footer={
        <>
          <FailureBanner error={facts.error} />
          <Button
            label={lacksFacts ? t('common:done') : t('filter.show', { count: monuments.length })}
            onPress={onClose}
          />
        </>
      }
    >
      {sorting}
      <ChipGroup title={t('filter.only')}>
        {VISITED_CHOICES.map((visited) => (
          <Chip
            key={visited}
            role="checkbox"
            label={t(`filter.${visited}`)}
            isOn={filter.visited === visited}
            onPress={() => change({ visited: filter.visited === visited ? undefined : visited })}
          />
        ))}
        {(['isNotable', 'isNearStation'] as const).map((flag) => (
          <Chip
            key={flag}
            role="checkbox"
            label={t(`filter.${flag}`, { distance })}
            isOn={filter[flag]}
            onPress={() => change({ [flag]: !filter[flag] })}
          />
        ))}
      </ChipGroup>
      <OpenChoice filter={filter} unknownHoursCount={lacksFacts ? 0 : unknownHoursCount} onChange={change} />
      <AnyOf
        title={t('filter.type')}
        values={MONUMENT_TYPES}
        chosen={filter.types}
        labelOf={(type) => t(`common:type.${type}`)}
        onChange={(types) => change({ types })}
      />
      <AnyOf
        title={t('filter.condition')}
        values={CONDITIONS}
        chosen={filter.conditions}
        labelOf={(condition) => t(`common:condition.${condition}`)}
        onChange={(conditions) => change({ conditions })}
      />
      <AnyOf
        title={t('filter.region')}
        values={REGIONS}
        chosen={filter.regions}
        labelOf={words.region}
        onChange={(regions) => change({ regions })}
      />
    </Sheet>
  );
}
