import { nearestFirst } from '@castles/core/geo';
import type { Monument } from '@castles/core/models/monument';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Notice } from '@/components/feedback/Notice';
import { Shimmer } from '@/components/feedback/Shimmer';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { LongList } from '@/components/ui/LongList';
import { Page } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { useMonumentSearch } from '@/data/catalogue/useMonumentSearch';
import type { CustomList } from '@/data/lists/useLists';
import { useVisited } from '@/data/visits/diary/useVisited';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { ListedRow } from '@/features/catalogue/components/ListedRow';
import { useFilteredMonuments } from '@/features/catalogue/hooks/useFilteredMonuments';
import { useSteadyPosition } from '@/features/catalogue/hooks/useSteadyPosition';
import { FilterBar } from '@/features/catalogue/sections/FilterBar';
import { FilterButton } from '@/features/catalogue/sections/FilterButton';
import { PositionHint } from '@/features/catalogue/sections/PositionHint';

import { useWayText } from '@/features/directions/hooks/useWayText';
import type { ScreenProps } from '@/navigation/screenSpec';
import { goBack } from '@/services/navigation/goTo';
import { useTicking } from '../hooks/useTicking';
import { WithCustomList } from '../sections/WithCustomList';

interface RowsProps {
  header?: ReactElement;
  row: (monument: Monument) => ReactElement;
}

/** Undefined `monuments` are on their way. */
function Rows({
  monuments,
  header,
  row,
}: RowsProps & { monuments: readonly Monument[] | undefined }): ReactElement {
  const { t } = useTranslation('lists');
  const nothingFound = <Notice glyph={SearchX} title={t('add.none')} message={t('add.noneHint')} />;
  return (
    <LongList
      data={monuments}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListEmptyComponent={monuments ? nothingFound : <Shimmer rows={5} />}
      renderItem={({ item }) => row(item)}
    />
  );
}

/** Apart, so that the search index is built only for someone who searches. */
function FoundRows({ query, row }: RowsProps & { query: string }): ReactElement {
  return <Rows monuments={useMonumentSearch(query).monuments} row={row} />;
}

/** Suggests the unvisited places around the user, or around the list's last place. A search looks at them all. */
function PlacesToAdd({ list }: { list: CustomList }): ReactElement {
  const { t } = useTranslation(['lists', 'catalogue']);
  const wayText = useWayText();
  const visited = useVisited();
  const { isHeld, toggle, problem } = useTicking(list);
  const [query, setQuery] = useState('');
  const [hidesVisited, setHidesVisited] = useState(true);
  const [anchor, setAnchor] = useState<Monument>();
  const position = useSteadyPosition();
  const origin = anchor ?? position.origin;
  const filtered = useFilteredMonuments().monuments;
  const isLocating = !anchor && position.isLocating;

  const suggested = useMemo(() => {
    const wanted = hidesVisited ? filtered.filter(({ id }) => !visited.has(id)) : filtered;
    return origin ? nearestFirst(wanted, origin).map(({ place }) => place) : wanted;
  }, [filtered, hidesVisited, visited, origin]);
  const offeredAnchor = anchor ?? list.monuments[list.monuments.length - 1];

  const choices = (
    <View className="gap-2 pb-3">
      <ChipRow>
        <Chip
          role="checkbox"
          label={t('catalogue:filter.unvisited')}
          isOn={hidesVisited}
          onPress={() => setHidesVisited(!hidesVisited)}
        />
        {offeredAnchor && (
          <Chip
            role="checkbox"
            label={anchor ? t('add.near', { name: anchor.name }) : t('add.nearLast')}
            isOn={anchor !== undefined}
            onPress={() => setAnchor(anchor ? undefined : offeredAnchor)}
          />
        )}
      </ChipRow>
      <FilterBar />
      {!anchor && !isLocating && <PositionHint position={position} />}
    </View>
  );

  const row = (monument: Monument): ReactElement => (
    <ListedRow
      monument={monument}
      isVisited={visited.has(monument.id)}
      aside={origin && origin !== monument ? wayText(origin, monument) : undefined}
      isChecked={isHeld(monument.id)}
      onPress={toggle}
    />
  );

  return (
    <>
      <View className="gap-2 px-4 pt-3">
        <SearchField label={t('add.search')} value={query} onChange={setQuery} />
        {problem && <Banner kind="error" message={problem} />}
      </View>
      {query.trim() ? (
        <FoundRows query={query} row={row} />
      ) : (
        <Rows monuments={isLocating ? undefined : suggested} header={choices} row={row} />
      )}
    </>
  );
}

export function AddPlacesScreen({ route }: ScreenProps<'AddPlaces'>): ReactElement {
  const { t } = useTranslation('lists');
  return (
    <WithCustomList id={route.params.id}>
      {(list) => (
        <Page
          isBare
          title={t('add.title')}
          actions={<FilterButton look="icon" />}
          footer={<Button label={t('add.done', { count: list.monuments.length })} onPress={goBack} />}
        >
          <PremiumOnly feature="customLists">
            <PlacesToAdd list={list} />
          </PremiumOnly>
        </Page>
      )}
    </WithCustomList>
  );
}
