import type { MonumentDetail } from '@castles/core/api/monument';
import { POI_KINDS } from '@castles/core/models/poi';
import { Fragment, type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { Page } from '@/components/ui/Page';
import { Heading } from '@/components/ui/Words';
import type { ScreenProps } from '@/navigation/screenSpec';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { PinMap } from '@/features/map/components/PinMap';
import { DetailStatus } from '../sections/DetailStatus';
import { useMonumentDetail } from '@/data/details/useMonumentDetail';
import { MissingMonument } from '../sections/MissingMonument';
import { NothingFound } from '@/features/gettingThere/sections/NothingFound';
import { PlaceEntry } from '@/features/gettingThere/sections/PlaceEntry';
import { PlacesFootnote } from '@/features/gettingThere/components/PlacesFootnote';
import { usePlaces } from '@/features/gettingThere/hooks/usePlaces';

const GAP_PX = 8;

interface MapAndListProps {
  detail: MonumentDetail;
  firstSelectedId?: string;
  status: ReactNode;
}

function MapAndList({ detail, firstSelectedId, status }: MapAndListProps): ReactElement {
  const { t } = useTranslation('gettingThere');
  const { selectedId, mapProps, cardProps } = usePlaces(detail, { firstSelectedId, pinOpensCard: true });
  const list = useRef<ScrollView>(null);
  // A card is laid out anew as it opens, and only then is its place in the list known.
  const reveal = (id: string) => (event: LayoutChangeEvent) => {
    if (id === selectedId) list.current?.scrollTo({ y: event.nativeEvent.layout.y - GAP_PX });
  };

  return (
    <>
      <View className="flex-[5] overflow-hidden border-b border-line">
        <PinMap {...mapProps} isInteractive />
      </View>
      <View className="flex-[4]">
        <ScrollView ref={list} tabIndex={0} contentContainerClassName="gap-2 px-4 pb-4 pt-2">
          {status}
          {POI_KINDS.map((kind) => {
            const pois = detail.pois.filter((poi) => poi.kind === kind);
            if (pois.length === 0) {
              return kind !== 'viewpoint' && <NothingFound key={kind} kind={kind} detail={detail} />;
            }
            return (
              <Fragment key={kind}>
                <Heading kind="label" tone="muted" className="pt-1">
                  {t(`all.${kind}`)}
                </Heading>
                {pois.map((poi) => (
                  <View key={poi.id} onLayout={reveal(poi.id)}>
                    <PlaceEntry {...cardProps(poi)} />
                  </View>
                ))}
              </Fragment>
            );
          })}
          <PlacesFootnote pois={detail.pois} surveyed={detail.surveyed} />
        </ScrollView>
      </View>
    </>
  );
}

export function SurroundingsScreen({ route: { params } }: ScreenProps<'Surroundings'>): ReactElement {
  const { t } = useTranslation('gettingThere');
  const query = useMonumentDetail(params.id);
  if (!query.monument) return <MissingMonument query={query} />;
  const status = <DetailStatus query={query} />;
  return (
    <Page isBare title={t('around', { name: query.monument.name })}>
      <PremiumOnly feature="gettingThere">
        {query.data?.isComplete ? (
          <MapAndList key={params.id} detail={query.data} firstSelectedId={params.place} status={status} />
        ) : (
          <View className="p-4">{status}</View>
        )}
      </PremiumOnly>
    </Page>
  );
}
