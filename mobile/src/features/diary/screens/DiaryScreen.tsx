import { type NavigationProp, useNavigation, useScrollToTop } from '@react-navigation/native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import type { RouteParams } from '@/constants/routes';
import { useVisited } from '@/data/visits/diary/useVisited';
import { useSyncOnFocus } from '@/features/sync/hooks/useSyncOnFocus';
import type { ScreenProps } from '@/navigation/screenSpec';
import type { DiaryView } from '../components/ViewSwitch';
import { DiaryContent } from '../sections/DiaryContent';
import { DiaryHeader } from '../sections/DiaryHeader';
import { YearSheet } from '../sections/YearSheet';

const yearIn = (param = ''): number | undefined => (/^(19|20)\d\d$/.test(param) ? Number(param) : undefined);

export function DiaryScreen({ route }: ScreenProps<'Diary'>): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const navigation = useNavigation<NavigationProp<RouteParams, 'Diary'>>();
  const [view, setView] = useState<DiaryView>('visits');
  const [query, setQuery] = useState<string>();
  const [isChoosingYear, setChoosingYear] = useState(false);
  const hasVisits = useVisited().size > 0;
  const isSearching = query !== undefined;
  const year = isSearching ? undefined : yearIn(route.params?.year);
  const isWhole = !isSearching && year === undefined;
  useSyncOnFocus();

  const top = useMemo(() => {
    function scrollToTop(): void {
      setQuery(undefined);
      navigation.setParams({ year: undefined });
    }
    return { current: { scrollToTop } };
  }, [navigation]);
  useScrollToTop(top);

  function jumpTo(chosen: number): void {
    setChoosingYear(false);
    navigation.setParams({ year: String(chosen) });
  }

  const actions = isSearching ? (
    <Button kind="plain" label={t('common:cancel')} onPress={() => setQuery(undefined)} />
  ) : (
    hasVisits && (
      <>
        <IconButton glyph={CalendarRange} label={t('year.jump')} onPress={() => setChoosingYear(true)} />
        <IconButton glyph={Search} label={t('search.open')} onPress={() => setQuery('')} />
      </>
    )
  );

  return (
    <Page title={t('common:tab.Diary')} actions={actions} isBare>
      {!isWhole && (
        <View className="px-4 pb-1">
          {isSearching ? (
            <SearchField autoFocus label={t('search.field')} value={query} onChange={setQuery} />
          ) : (
            <Button
              kind="tinted"
              glyph={ArrowUpToLine}
              label={t('year.latest')}
              onPress={top.current.scrollToTop}
            />
          )}
        </View>
      )}
      <DiaryContent
        view={isWhole ? view : 'visits'}
        year={year}
        query={query}
        header={isWhole ? <DiaryHeader view={view} onChooseView={setView} /> : null}
      />
      {isChoosingYear && <YearSheet chosen={year} onChoose={jumpTo} onClose={() => setChoosingYear(false)} />}
    </Page>
  );
}
