import { pathLengthM } from '@castles/core/lists/shortestOrder';
import { LIST_LIMITS } from '@castles/core/models/list';
import type { Monument } from '@castles/core/models/monument';
import type { FlashListRef } from '@shopify/flash-list';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { LongList } from '@/components/ui/LongList';
import { Page } from '@/components/ui/Page';
import { Words } from '@/components/ui/Words';
import type { CustomList } from '@/data/lists/useLists';
import { useVisited } from '@/data/visits/diary/useVisited';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { TripMap } from '@/features/map/components/TripMap';
import { useFormats } from '@/hooks/useFormats';
import type { ScreenProps } from '@/navigation/screenSpec';
import { Leg } from '../sections/Leg';
import { RouteStop } from '../sections/RouteStop';
import { WithCustomList } from '../sections/WithCustomList';

function MapAndStops({ list: { name, monuments } }: { list: CustomList }): ReactElement {
  const { t } = useTranslation('lists');
  const formats = useFormats();
  const visited = useVisited();
  const stops = useRef<FlashListRef<Monument>>(null);
  const [selectedId, setSelectedId] = useState<string>();
  // The map is drawn first.
  const listed = useDeferredValue(monuments, []);
  const max = LIST_LIMITS.placesOnRoute;
  if (monuments.length === 0) return <Notice glyph={MapIcon} title={t('empty')} message={t('emptyHint')} />;
  if (monuments.length > max)
    return <Notice glyph={MapIcon} title={t('route.tooLong', { max })} message={t('route.split')} />;

  function select(id: string): void {
    setSelectedId(id);
    void stops.current?.scrollToIndex({
      index: monuments.findIndex((monument) => monument.id === id),
      animated: true,
    });
  }

  const caption = `${t('route.length', { distance: formats.distance(pathLengthM(monuments)) })}. ${t('route.handOff')}`;
  return (
    <>
      <View className="flex-1 overflow-hidden border-b border-line">
        <TripMap
          label={t('route.title', { name })}
          monuments={monuments}
          visited={visited}
          selectedId={selectedId}
          onSelect={select}
        />
      </View>
      <View className="flex-1">
        <LongList
          ref={stops}
          data={listed}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={null}
          ListHeaderComponent={
            <Words kind="meta" tone="muted" className="pb-2">
              {caption}
            </Words>
          }
          renderItem={({ item, index }) => (
            <>
              <Leg from={listed[index - 1]} to={item} />
              <RouteStop
                monument={item}
                number={index + 1}
                isVisited={visited.has(item.id)}
                isSelected={item.id === selectedId}
              />
            </>
          )}
        />
      </View>
    </>
  );
}

export function ListMapScreen({ route }: ScreenProps<'ListMap'>): ReactElement {
  const { t } = useTranslation('lists');
  return (
    <WithCustomList id={route.params.id}>
      {(list) => (
        <Page isBare title={t('route.title', { name: list.name })}>
          <PremiumOnly feature="customLists">
            <MapAndStops list={list} />
          </PremiumOnly>
        </Page>
      )}
    </WithCustomList>
  );
}
