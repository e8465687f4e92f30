import type { MonumentDetail } from '@castles/core/api/monument';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { LongList } from '@/components/ui/LongList';
import { Page } from '@/components/ui/Page';
import type { ScreenProps } from '@/navigation/screenSpec';
import { CreditedPhoto } from '../sections/CreditedPhoto';
import { DetailStatus } from '../sections/DetailStatus';
import { useMonumentDetail } from '@/data/details/useMonumentDetail';
import { GalleryTeaser } from '../sections/PhotosSection';
import { MissingMonument } from '../sections/MissingMonument';

export function GalleryScreen({ route: { params } }: ScreenProps<'Gallery'>): ReactElement {
  const { t } = useTranslation('monument');
  const query = useMonumentDetail(params.id);
  if (!query.monument) return <MissingMonument query={query} />;
  const { name } = query.monument;

  function gallery(detail: MonumentDetail): ReactElement {
    const { photos, available } = detail;
    if (photos.length === 0) {
      return <Notice glyph={ImageOff} title={t('photos.none')} message={t('photos.noneMessage')} />;
    }
    const askedAt = photos.findIndex(({ id }) => id === params.photo);
    return (
      <LongList
        data={photos}
        keyExtractor={({ id }) => id}
        initialScrollIndex={askedAt > 0 ? askedAt : undefined}
        renderItem={({ item, index }) => (
          <CreditedPhoto
            photo={item}
            frame="whole"
            alt={t('photos.alt', { name, number: index + 1, total: available.photos })}
          />
        )}
        ListFooterComponent={
          <View className="gap-3 pt-3">
            <GalleryTeaser detail={detail} />
            <DetailStatus query={query} />
          </View>
        }
      />
    );
  }

  return (
    <Page isBare title={t('photos.of', { name })}>
      <Loaded query={query} place="bare">
        {gallery}
      </Loaded>
    </Page>
  );
}
