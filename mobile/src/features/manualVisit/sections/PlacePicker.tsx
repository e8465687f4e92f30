import { monumentsOf } from '@castles/core/lists/monuments';
import { FAVOURITES_ID, NOTABLE_ID } from '@castles/core/models/list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { LongList } from '@/components/ui/LongList';
import { Page } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { Words } from '@/components/ui/Words';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useMonumentSearch } from '@/data/catalogue/useMonumentSearch';
import { useListMonuments, useOwnLists } from '@/data/lists/useLists';
import { TickablePlace, type Ticks } from './TickablePlace';

/** Stands for the ticked places where a list's id is expected. */
export const TICKED = 'ticked';

export interface PickerStart {
  listId?: string;
  query?: string;
}

interface PlacePickerProps extends Ticks {
  start: PickerStart;
  onDone: () => void;
}

/** A whole page for ticking places off a list or a search. */
export function PlacePicker({ start, onDone, ...ticks }: PlacePickerProps): ReactElement {
  const { t } = useTranslation('manualVisit');
  const catalogue = useCatalogue();
  const [query, setQuery] = useState(start.query ?? '');
  // The ticked places as they were when that source was chosen, so that unticking one does not take its row away.
  const [source, setSource] = useState({ id: start.listId ?? NOTABLE_ID, tickedIds: ticks.ids });
  const matches = useMonumentSearch(query).monuments;
  const listed =
    useListMonuments(source.id) ?? monumentsOf(source.id === TICKED ? source.tickedIds : [], catalogue);
  const isSearching = query.trim() !== '';
  const sources = [
    { id: NOTABLE_ID, name: t('picker.notable') },
    { id: FAVOURITES_ID, name: t('picker.favourites') },
    ...(useOwnLists().data?.custom ?? []),
    { id: TICKED, name: t('picker.ticked') },
  ].sort((a, b) => Number(b.id === start.listId) - Number(a.id === start.listId));
  const count = ticks.ids.length;

  return (
    <Page
      title={t('picker.title')}
      isBare
      footer={<Button label={count ? t('picker.done', { count }) : t('picker.skip')} onPress={onDone} />}
    >
      <View className="gap-2 pb-1 pt-3">
        <View className="px-4">
          <SearchField label={t('monument.search')} value={query} onChange={setQuery} />
        </View>
        {!isSearching && (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
            <View role="radiogroup" aria-label={t('picker.source')} className="flex-row gap-2 px-4">
              {sources.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  isOn={id === source.id}
                  onPress={() => setSource({ id, tickedIds: ticks.ids })}
                />
              ))}
            </View>
          </ScrollView>
        )}
      </View>
      <LongList
        key={isSearching ? '' : source.id}
        data={isSearching ? matches : listed}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TickablePlace monument={item} {...ticks} />}
        ListEmptyComponent={<Words tone="muted">{t(isSearching ? 'monument.none' : 'picker.empty')}</Words>}
      />
    </Page>
  );
}
