import { MONUMENT_TYPES, REGIONS } from '@castles/core/models/monument';
import type { MonumentFilter } from '@castles/core/monumentFilter';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Section } from '@/components/ui/Section';
import { Route } from '@/constants/routes';
import { useYearTallies } from '@/data/visits/diary/useCollection';
import { Stamp } from '@/features/diary/components/Stamp';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { goTo } from '@/services/navigation/goTo';
import { TallyCard, TallyRow } from '../components/TallyRow';
import { showPlacesLeft } from '../services/showPlacesLeft';
import { shareOf } from '../services/statistics';
import type { Statistics, Tally } from '../types';

interface CollectedRowProps {
  name: string;
  tally: Tally;
  /** Which places it counts. */
  kind: Partial<MonumentFilter>;
  /** In place of the number of visits. */
  figure?: string;
  picture?: ReactNode;
}

/** How much of a kind is collected. It leads to the rest. */
export function CollectedRow({ tally, kind, figure, ...row }: CollectedRowProps): ReactElement {
  const { t } = useTranslation(['statistics', 'common']);
  const left = tally.monuments - tally.visited;
  return (
    <TallyRow
      {...row}
      figure={figure ?? t('common:visits', { count: tally.visits })}
      detail={[t('collected', { ...tally }), left && t('left', { count: left })].filter(Boolean).join(' · ')}
      share={shareOf(tally) / 100}
      onPress={left > 0 ? () => showPlacesLeft(kind) : undefined}
    />
  );
}

function Years(): ReactElement {
  const { t } = useTranslation(['statistics', 'common']);
  return (
    <Section title={t('byYear')}>
      <Loaded query={useYearTallies()} place="section">
        {(years) => (
          <TallyCard>
            {years.map(({ year, visits }) => (
              <TallyRow
                key={year}
                name={String(year)}
                figure={t('common:visits', { count: visits })}
                share={visits / Math.max(...years.map((other) => other.visits))}
                onPress={() => goTo(Route.Diary, { year: String(year) })}
              />
            ))}
          </TallyCard>
        )}
      </Loaded>
    </Section>
  );
}

export function Breakdown({ byType, byRegion, notable }: Statistics): ReactElement {
  const { t } = useTranslation(['statistics', 'common']);
  const words = useMonumentWords();
  const regions = [...REGIONS].sort((a, b) => byRegion[b].visits - byRegion[a].visits);
  return (
    <>
      <Section title={t('byType')}>
        <TallyCard>
          {MONUMENT_TYPES.map((type) => (
            <CollectedRow
              key={type}
              name={t(`common:type.${type}`)}
              tally={byType[type]}
              kind={{ types: [type] }}
              picture={<Stamp monument={{ id: type, name: '', type }} size={48} />}
            />
          ))}
        </TallyCard>
        <TallyCard>
          <CollectedRow name={t('notable')} tally={notable} kind={{ isNotable: true }} />
        </TallyCard>
      </Section>
      <Section title={t('byRegion')}>
        <TallyCard>
          {regions.map((region) => (
            <CollectedRow
              key={region}
              name={words.region(region)}
              tally={byRegion[region]}
              kind={{ regions: [region] }}
            />
          ))}
        </TallyCard>
      </Section>
      <Years />
    </>
  );
}
