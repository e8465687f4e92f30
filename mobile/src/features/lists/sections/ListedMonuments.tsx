import type { Monument } from '@castles/core/models/monument';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from '@/components/ui/Bar';
import { Icon } from '@/components/ui/Icon';
import { LongList } from '@/components/ui/LongList';
import { Words } from '@/components/ui/Words';
import { useListSyncState } from '@/data/lists/useLists';
import { useBackupState } from '@/data/sync/useBackupState';
import { useVisited } from '@/data/visits/diary/useVisited';
import { ListedRow } from '@/features/catalogue/components/ListedRow';
import { openMonument } from '@/features/catalogue/services/openMonument';
import { BackupBadge } from '@/features/sync/components/BackupBadge';
import { useListWords } from '../hooks/useListWords';
import { Leg } from './Leg';

interface ListedMonumentsProps {
  monuments: readonly Monument[];
  /** Of the user's own list, whose backup state is then shown. */
  listId?: string;
  heading?: ReactNode;
  /** Below the bar of visited places. */
  caption?: string;
  /** The list's tools. */
  children?: ReactNode;
  empty?: ReactElement;
  /** Its order is a way to travel, so the rows show the distances between them. */
  isRoute?: boolean;
  /** In place of the rows that lead to Monument Detail. */
  row?: (monument: Monument, index: number) => ReactElement;
}

function Progress({ monuments }: Pick<ListedMonumentsProps, 'monuments'>): ReactElement {
  const { t } = useTranslation('lists');
  const words = useListWords();
  const share = words.countVisited(monuments) / monuments.length;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Words kind="heading">{words.progress(monuments)}</Words>
        {share === 1 && (
          <View className="flex-row items-center gap-1">
            <Icon glyph={CircleCheck} size={18} color="success" />
            <Words kind="label" tone="success">
              {t('complete')}
            </Words>
          </View>
        )}
      </View>
      <Bar share={share} />
    </>
  );
}

export function ListedMonuments(props: ListedMonumentsProps): ReactElement {
  const { monuments, heading, caption, children, empty, isRoute, row } = props;
  const visited = useVisited();
  const syncState = useListSyncState(props.listId);
  const backupStateOf = useBackupState();
  return (
    <LongList
      data={monuments}
      keyExtractor={({ id }) => id}
      {...(isRoute && { ItemSeparatorComponent: null })}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {heading}
          <View className="gap-1.5">
            {monuments.length > 0 && <Progress monuments={monuments} />}
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              {caption ? (
                <Words kind="meta" tone="muted" className="max-w-full">
                  {caption}
                </Words>
              ) : null}
              {syncState && <BackupBadge state={backupStateOf(syncState)} />}
            </View>
          </View>
          {children}
        </View>
      }
      ListEmptyComponent={empty}
      renderItem={({ item, index }) =>
        row?.(item, index) ?? (
          <>
            {isRoute && <Leg from={monuments[index - 1]} to={item} />}
            <ListedRow hasThumbnail monument={item} isVisited={visited.has(item.id)} onPress={openMonument} />
          </>
        )
      }
    />
  );
}
