import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactRow } from '@/components/ui/FactRow';
import { Words } from '@/components/ui/Words';
import type { Tally } from '../types';

export interface TallyRowProps {
  name: string;
  /** A year has only visits. */
  tally: Tally | Pick<Tally, 'visits'>;
}

export function TallyRow({ name, tally }: TallyRowProps): ReactElement {
  const { t } = useTranslation(['statistics', 'common']);
  const visits = t('common:visits', { count: tally.visits });
  const collected = 'visited' in tally ? t('collected', { ...tally }) : undefined;
  return (
    <View accessible role="group" aria-label={[name, visits, collected].filter(Boolean).join(', ')}>
      <FactRow label={name} value={visits} />
      {collected && (
        <Words kind="meta" tone="muted">
          {collected}
        </Words>
      )}
    </View>
  );
}
