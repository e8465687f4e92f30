import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { CreditLine } from '@/components/ui/CreditLine';
import { Page } from '@/components/ui/Page';
import { Words } from '@/components/ui/Words';
import { SOURCES } from '../constants/sources';

const SOURCE_NAMES = Object.keys(SOURCES) as (keyof typeof SOURCES)[];

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation('about');
  return (
    <Page title={t('sources.title')}>
      <Words tone="muted">{t('sources.intro')}</Words>
      {SOURCE_NAMES.map((name) => (
        <Card key={name}>
          <Words kind="strong">{t(`sources.gives.${name}`)}</Words>
          <CreditLine credit={SOURCES[name]} />
        </Card>
      ))}
    </Page>
  );
}
