import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactRow } from '../../../components/ui/FactRow';
import { Words } from '../../../components/ui/Words';
import type { Tally } from '../types';
import { Bar } from './Bar';

interface TallyRowProps {
  name: string;
  /** A year has only visits. */
  tally: Tally | Pick<Tally, 'visits'>;
  /** The visits that fill the bar. */
  most: number;
}

export function TallyRow({ name, tally, most }: TallyRowProps): ReactElement {
  const { t } = useTranslation(['statistics', 'common']);
  const visits = t('common:visits', { count: tally.visits });
  const collected = 'visited' in tally ? t('collected', { ...tally }) : undefined;
  return (
    <View
      accessible
      role="group"
      aria-label={[name, visits, collected].filter(Boolean).join(', ')}
      className="gap-1 py-1"
    >
      <FactRow label={name} value={visits} />
      <Bar share={tally.visits / Math.max(1, most)} />
      {collected && (
        <Words kind="meta" tone="muted">
          {collected}
        </Words>
      )}
    </View>
  );
}
