import { CONDITIONS, MONUMENT_TYPES } from '@castles/core/models/monument';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { Sheet } from '@/components/ui/Sheet';
import { Heading, Words } from '@/components/ui/Words';
import { ClusterBubble } from './ClusterBubble';

const SAMPLE_CLUSTER = { count: 12, visited: 3, accessible: 4, limited: 4, ruin: 4 };

function LegendTitle({ text }: { text: string }): ReactElement {
  return (
    <Heading aria-level={3} kind="label" tone="muted">
      {text}
    </Heading>
  );
}

function LegendRow({
  name,
  meaning,
  children,
}: {
  name: string;
  meaning: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <View aria-hidden className="w-12 items-center">
        {children}
      </View>
      <View className="flex-1">
        <Words kind="strong">{name}</Words>
        <Words kind="meta" tone="muted">
          {meaning}
        </Words>
      </View>
    </View>
  );
}

export function LegendSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  return (
    <Sheet title={t('legend.title')} onClose={onClose}>
      <LegendTitle text={t('legend.shape')} />
      <View className="flex-row flex-wrap gap-2">
        {MONUMENT_TYPES.map((type) => (
          <View key={type} accessible className="min-w-20 grow items-center gap-1 rounded-card bg-well p-2">
            <MonumentSymbol monument={{ type, condition: 'accessible' }} size={48} />
            <Words kind="strong">{t(`common:type.${type}`)}</Words>
          </View>
        ))}
      </View>
      <LegendTitle text={t('legend.colour')} />
      {CONDITIONS.map((condition) => (
        <LegendRow
          key={condition}
          name={t(`common:condition.${condition}`)}
          meaning={t(`common:conditionMeaning.${condition}`)}
        >
          <MonumentSymbol monument={{ type: 'castle', condition }} size={40} />
        </LegendRow>
      ))}
      <LegendTitle text={t('legend.others')} />
      <LegendRow name={t('common:notable')} meaning={t('legend.notable')}>
        <MonumentSymbol monument={{ type: 'castle', condition: 'accessible', notable: true }} size={48} />
      </LegendRow>
      <LegendRow name={t('common:visited')} meaning={t('legend.visited')}>
        <MonumentSymbol monument={{ type: 'castle', condition: 'accessible' }} isVisited size={40} />
      </LegendRow>
      <LegendRow name={t('legend.cluster')} meaning={t('legend.clusterMeaning')}>
        <ClusterBubble tally={SAMPLE_CLUSTER} />
      </LegendRow>
    </Sheet>
  );
}
