import { FREE_CAPS } from '@castles/core/access';
import type { MonumentDetail } from '@castles/core/api/monument';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { Route } from '@/constants/routes';
import { useAccess, usePremiumUnconfirmed, useWithPremium } from '@/data/plan/useAccess';
import { goTo } from '@/services/navigation/goTo';
import { CreditedPhoto } from './CreditedPhoto';

/** Nothing for a subscriber, or where no photo is held back. */
export function GalleryTeaser({ detail }: { detail: MonumentDetail }): ReactElement | null {
  const { t } = useTranslation('monument');
  const { id } = detail.monument;
  const { may } = useAccess();
  const isUnconfirmed = usePremiumUnconfirmed();
  const openGallery = useWithPremium(`gallery:${id}`, 'fullGallery', () => goTo(Route.Gallery, { id }));
  const count = detail.available.photos - detail.photos.length;
  if (count === 0 || may('fullGallery') || isUnconfirmed) return null;
  return (
    <LinkRow
      isLocked
      glyph={Images}
      title={t('photos.locked', { count })}
      detail={t('photos.teaserDetail')}
      onPress={openGallery}
    />
  );
}

/** With the header's, these are the photos that are free. */
export function PhotosSection({ detail }: { detail: MonumentDetail }): ReactElement | null {
  const { t } = useTranslation('monument');
  const { monument, photos, available } = detail;
  const previewed = photos.slice(1, FREE_CAPS.galleryPhotos);
  if (previewed.length === 0) return null;
  return (
    <Section title={t('photos.title')}>
      <View className="flex-row gap-3">
        {previewed.map((photo, at) => (
          <View key={photo.id} className="flex-1">
            <CreditedPhoto
              photo={photo}
              frame="preview"
              alt={t('photos.alt', { name: monument.name, number: at + 2, total: available.photos })}
              onPress={() => goTo(Route.Gallery, { id: monument.id, photo: photo.id })}
            />
          </View>
        ))}
      </View>
      {photos.length > FREE_CAPS.galleryPhotos && (
        <LinkRow
          glyph={Images}
          title={t('photos.all', { count: photos.length })}
          onPress={() => goTo(Route.Gallery, { id: monument.id })}
        />
      )}
      <GalleryTeaser detail={detail} />
    </Section>
  );
}
