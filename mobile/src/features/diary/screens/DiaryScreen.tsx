import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/feedback/Failure';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { LongList } from '@/components/ui/LongList';
import { Page } from '@/components/ui/Page';
import { Heading } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { useAccess } from '@/data/plan/useAccess';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useBackup } from '@/features/sync/hooks/useBackup';
import { DiaryTotals } from '../components/DiaryTotals';
import { GuestHint } from '../components/GuestHint';
import { VisitRow } from '../components/VisitRow';
import { useCollection } from '@/data/visits/diary/useCollection';
import { type DiaryLine, useDiaryPages } from '../hooks/useDiaryPages';
import { useIsGuest } from '@/data/session/useIsGuest';
import { openVisit } from '../services/openVisit';

const ENTRIES = [
  { capability: 'statistics', route: Route.Statistics, glyph: ChartColumn },
  { capability: 'manualVisits', route: Route.ManualVisit, glyph: Plus },
] as const;

function DiaryHeader(): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const collection = useCollection();
  const { may, unlock } = useAccess();
  const isGuest = useIsGuest();
  return (
    <View className="gap-3 pb-3">
      <Loaded query={collection} place="section">
        {(loaded) => <DiaryTotals collection={loaded} />}
      </Loaded>
      <View className="flex-row flex-wrap gap-3">
        {ENTRIES.map(({ capability, route, glyph }) => (
          <Button
            key={route}
            kind="secondary"
            label={t(capability)}
            spokenLabel={may(capability) ? undefined : `${t(capability)}, ${t('common:needsPremium')}`}
            glyph={may(capability) ? glyph : Lock}
            onPress={() => unlock(capability, () => goTo(route))}
            className="max-w-full grow"
          />
        ))}
      </View>
      {isGuest && collection.data?.visitCount ? <GuestHint onSignIn={() => goTo(Route.SignIn)} /> : null}
    </View>
  );
}

function NoVisits(): ReactElement | null {
  const { t } = useTranslation('diary');
  const isGuest = useIsGuest();
  const backup = useBackup();
  if (!isGuest && !backup) return null;
  // On a new phone, "No visits yet" would tell someone that their diary is lost.
  const state = backup && !backup.syncedAt ? 'awaited' : 'empty';
  return (
    <Notice glyph={BookOpen} title={t(`${state}.title`)} message={t(`${state}.message`)}>
      <Button label={t('empty.action')} onPress={() => goTo(Route.Map)} />
    </Notice>
  );
}

const keyOf = (line: DiaryLine): string => (typeof line === 'string' ? line : line.id);
const kindOf = (line: DiaryLine): string => typeof line;

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { pages, loadMore } = useDiaryPages();
  const { byId } = useCatalogue();
  const isGuest = useIsGuest();

  const renderLine = ({ item }: { item: DiaryLine }): ReactElement =>
    typeof item === 'string' ? (
      <Heading kind="strong" tone="muted" className="pt-1">
        {item}
      </Heading>
    ) : (
      <VisitRow visit={item} monument={byId(item.monumentId)} isGuest={isGuest} onOpen={openVisit} />
    );

  return (
    <Page title={t('tab.Diary')} isBare>
      <Loaded query={pages} place="bare">
        {(lines) => (
          <LongList
            data={lines}
            keyExtractor={keyOf}
            getItemType={kindOf}
            renderItem={renderLine}
            ListHeaderComponent={DiaryHeader}
            ListEmptyComponent={NoVisits}
            ListFooterComponent={<FailureBanner error={pages.error} onRetry={() => void pages.refetch()} />}
            onEndReached={loadMore}
            onEndReachedThreshold={1}
          />
        )}
      </Loaded>
    </Page>
  );
}
