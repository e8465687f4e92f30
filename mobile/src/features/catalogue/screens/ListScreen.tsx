import Bookmark from 'lucide-react-native/icons/bookmark';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { PositionHint } from '../sections/PositionHint';
import { useFilteredMonuments } from '../hooks/useFilteredMonuments';
import { useMonumentListing } from '../hooks/useMonumentListing';
import { FilterBar } from '../sections/FilterBar';
import { FilterButton } from '../sections/FilterButton';
import { FilteredRows } from '../sections/FilteredRows';
import { SORT_ORDERS } from '../services/filterChoices';

export function ListScreen(): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const filtered = useFilteredMonuments();
  const { rows, sort, chooseSort, position } = useMonumentListing(filtered.monuments);
  const isByDistance = sort === 'distance';

  const sorting = (
    <View className="gap-2">
      <Words kind="strong">{t('filter.sort')}</Words>
      <ChoiceChips
        label={t('filter.sort')}
        values={SORT_ORDERS}
        chosen={sort}
        labelOf={(order) => t(`sort.${order}`)}
        onChoose={chooseSort}
      />
    </View>
  );

  return (
    <Page
      isBare
      title={t('common:tab.List')}
      actions={<IconButton glyph={Search} label={t('search')} onPress={() => goTo(Route.Search)} />}
    >
      <View className="gap-2 border-b border-line px-4 pb-3">
        <ChipRow>
          <Chip glyph={Navigation} label={t('nearby.title')} onPress={() => goTo(Route.Nearby)} />
          <Chip glyph={Bookmark} label={t('lists')} onPress={() => goTo(Route.Lists)} />
          <FilterButton look="chip" sorting={sorting} />
        </ChipRow>
        <FilterBar isByDistance={isByDistance} />
        {isByDistance && <PositionHint position={position} />}
      </View>
      <FilteredRows
        hasThumbnails
        rows={rows}
        filtered={filtered}
        caption={t('common:monuments', { count: rows.length })}
      />
    </Page>
  );
}
