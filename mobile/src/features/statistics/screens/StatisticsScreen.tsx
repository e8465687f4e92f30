import { MONUMENT_TYPES, REGIONS } from '@castles/core/models/monument';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useFormats } from '@/hooks/useFormats';
import { goTo } from '@/services/navigation/goTo';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { DiaryTotals } from '@/features/diary/components/DiaryTotals';
import { Bar } from '../components/Bar';
import { RegionMap } from '../components/RegionMap';
import { TallyRow, type TallyRowProps } from '../components/TallyRow';
import { useStatistics } from '../hooks/useStatistics';
import { shareOf } from '../services/statistics';
import type { Statistics } from '../types';

function TallyCard({ rows }: { rows: TallyRowProps[] }): ReactElement {
  return (
    <Card>
      {rows.map((row) => (
        <TallyRow key={row.name} {...row} />
      ))}
    </Card>
  );
}

function Breakdown({ whole, byType, byRegion, byYear }: Statistics): ReactElement {
  const { t } = useTranslation(['statistics', 'common']);
  const formats = useFormats();
  const regions = REGIONS.map((name) => ({ name, tally: byRegion[name] }));
  return (
    <>
      <Card>
        <FactRow label={t('share')} value={t('percent', { share: formats.number(shareOf(whole)) })} />
        <Bar share={shareOf(whole) / 100} />
        <Words kind="meta" tone="muted">
          {t('collected', { ...whole })}
        </Words>
      </Card>
      <Section title={t('byType')}>
        <TallyCard
          rows={MONUMENT_TYPES.map((type) => ({ name: t(`common:type.${type}`), tally: byType[type] }))}
        />
      </Section>
      <Section title={t('byRegion')}>
        <Card>
          <RegionMap byRegion={byRegion} />
        </Card>
        <TallyCard rows={regions.sort((a, b) => b.tally.visits - a.tally.visits)} />
      </Section>
      <Section title={t('byYear')}>
        <TallyCard rows={byYear.map((tally) => ({ name: String(tally.year), tally }))} />
      </Section>
    </>
  );
}

function OwnStatistics(): ReactElement {
  const { t } = useTranslation('statistics');
  return (
    <Loaded query={useStatistics()}>
      {({ collection, ...statistics }) => (
        <>
          <DiaryTotals collection={collection} />
          {collection.visitCount > 0 ? (
            <Breakdown {...statistics} />
          ) : (
            <Notice glyph={ChartColumn} title={t('empty.title')} message={t('empty.message')}>
              <Button label={t('empty.action')} onPress={() => goTo(Route.Map)} />
            </Notice>
          )}
        </>
      )}
    </Loaded>
  );
}

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation('statistics');
  return (
    <Page title={t('title')}>
      <PremiumOnly feature="statistics">
        <OwnStatistics />
      </PremiumOnly>
    </Page>
  );
}
