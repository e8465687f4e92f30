import Bookmark from 'lucide-react-native/icons/bookmark';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Notice } from '@/components/feedback/Notice';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { useAccess } from '@/data/plan/useAccess';
import { useVisited } from '@/data/visits/diary/useVisited';
import { ActiveChoices } from '../components/ActiveChoices';
import { FilterSheet } from '../components/FilterSheet';
import { MonumentRows } from '../components/MonumentRows';
import { DEFAULT_CHOICES, useMonumentListing } from '../hooks/useMonumentListing';

export function ListScreen(): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const access = useAccess();
  const visited = useVisited();
  const { rows, choices, choose, lacks } = useMonumentListing();
  const [isFiltering, setIsFiltering] = useState(false);
  const mayFilter = access.may('filters');

  return (
    <Page
      isBare
      title={t('common:tab.List')}
      actions={<IconButton glyph={Search} label={t('search.title')} onPress={() => goTo(Route.Search)} />}
    >
      <View className="gap-2 border-b border-line px-4 pb-3">
        <ChipRow>
          <Chip glyph={Navigation} label={t('nearby.title')} onPress={() => goTo(Route.Nearby)} />
          <Chip glyph={Bookmark} label={t('lists')} onPress={() => goTo(Route.Lists)} />
          <Chip
            glyph={SlidersHorizontal}
            label={t('filter.open')}
            isLocked={!mayFilter}
            onPress={() => access.unlock('filters', () => setIsFiltering(true))}
          />
        </ChipRow>
        <ActiveChoices choices={choices} onClear={() => choose(DEFAULT_CHOICES)} />
        {lacks && <Banner kind="neutral" message={t(`sort.lacks.${lacks}`)} />}
      </View>
      {rows.length === 0 ? (
        <Notice glyph={SearchX} title={t('filter.none')} message={t('filter.loosen')} />
      ) : (
        <MonumentRows
          hasThumbnails
          rows={rows}
          visited={visited}
          question={choices}
          caption={t('common:monuments', { count: rows.length })}
          onOpen={(id) => goTo(Route.Monument, { id })}
        />
      )}
      {isFiltering && mayFilter && (
        <FilterSheet
          choices={choices}
          matchCount={rows.length}
          onChange={choose}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Page>
  );
}
