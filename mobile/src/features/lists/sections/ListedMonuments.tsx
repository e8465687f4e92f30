import type { Monument } from '@castles/core/models/monument';
import Castle from 'lucide-react-native/icons/castle';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { LongList } from '@/components/ui/LongList';
import { MonumentRow } from '@/components/ui/MonumentRow';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { useVisited } from '@/data/visits/diary/useVisited';

interface ListedMonumentsProps {
  monuments: readonly Monument[];
  /** Follows the count. */
  caption?: string;
  emptyHint?: string;
  /** Above the rows. */
  children?: ReactNode;
  /** In place of the rows that lead to Monument Detail. */
  row?: (monument: Monument, index: number) => ReactElement;
}

export function ListedMonuments({
  monuments,
  caption,
  emptyHint,
  children,
  row,
}: ListedMonumentsProps): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const visited = useVisited();
  return (
    <LongList
      data={monuments}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          {children}
          <Words kind="meta" tone="muted">
            {[t('common:monuments', { count: monuments.length }), caption].filter(Boolean).join(' · ')}
          </Words>
        </View>
      }
      ListEmptyComponent={
        <Notice glyph={Castle} title={t('empty')} message={emptyHint}>
          <Button kind="secondary" label={t('browse')} onPress={() => goTo(Route.List)} />
        </Notice>
      }
      renderItem={({ item, index }) =>
        row?.(item, index) ?? (
          <MonumentRow
            monument={item}
            isVisited={visited.has(item.id)}
            onPress={() => goTo(Route.Monument, { id: item.id })}
          />
        )
      }
    />
  );
}
