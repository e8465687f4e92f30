import type { PremiumCapability } from '@castles/core/access';
import type { MonumentDetail } from '@castles/core/api/monument';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { useAccess } from '@/data/plan/useAccess';
import { CreditedPhoto } from '../components/CreditedPhoto';
import { Description } from '../components/Description';
import { PracticalFacts } from '../components/PracticalFacts';

interface SectionProps {
  detail: MonumentDetail;
}

const PRACTICAL: PremiumCapability = 'practicalInfo';
/** With the header's, these are the three that are free. */
const PREVIEWED_PHOTOS = 2;

export function PracticalSection({ detail }: SectionProps): ReactElement | null {
  const { t } = useTranslation('monument');
  const { may, unlock } = useAccess();
  const { facts } = detail.available;
  if (facts.length === 0 || (may(PRACTICAL) && !detail.isComplete)) return null;
  const teaser = facts
    .map((fact) => t(`practical.${fact}`))
    .map((name, at) => (at ? name.toLowerCase() : name));
  return (
    <Section title={t('practical.title')}>
      {may(PRACTICAL) ? (
        <PracticalFacts detail={detail} />
      ) : (
        <LinkRow
          isLocked
          glyph={Clock}
          title={teaser.join(', ')}
          detail={t('practical.teaserDetail')}
          onPress={() => unlock(PRACTICAL)}
        />
      )}
    </Section>
  );
}

export function AboutSection({ detail }: SectionProps): ReactElement | null {
  const { t } = useTranslation('monument');
  const { may, unlock } = useAccess();
  if (!detail.available.description || (may(PRACTICAL) && !detail.description)) return null;
  return (
    <Section title={t('about.title')}>
      {detail.description ? (
        <Description text={detail.description} />
      ) : (
        <LinkRow
          isLocked
          glyph={BookOpen}
          title={t('about.teaser')}
          detail={t('about.teaserDetail')}
          onPress={() => unlock(PRACTICAL)}
        />
      )}
    </Section>
  );
}

/** Nothing for a subscriber, or where no photo is held back. */
export function GalleryTeaser({
  detail,
  onUnlocked,
}: SectionProps & { onUnlocked?: () => void }): ReactElement | null {
  const { t } = useTranslation('monument');
  const { may, unlock } = useAccess();
  const count = detail.available.photos - detail.photos.length;
  if (count === 0 || may('fullGallery')) return null;
  return (
    <LinkRow
      isLocked
      glyph={Images}
      title={t('photos.locked', { count })}
      detail={t('photos.teaserDetail')}
      onPress={() => unlock('fullGallery', onUnlocked)}
    />
  );
}

export function PhotosSection({ detail }: SectionProps): ReactElement | null {
  const { t } = useTranslation('monument');
  const { monument, photos, available } = detail;
  const previewed = photos.slice(1, 1 + PREVIEWED_PHOTOS);
  if (previewed.length === 0) return null;
  const openGallery = (): void => goTo(Route.Gallery, { id: monument.id });
  return (
    <Section title={t('photos.title')}>
      <View className="flex-row gap-3">
        {previewed.map((photo, at) => (
          <View key={photo.id} className="flex-1">
            <CreditedPhoto
              photo={photo}
              width={960}
              alt={t('photos.alt', { name: monument.name, number: at + 2, total: available.photos })}
              onPress={() => goTo(Route.Gallery, { id: monument.id, photo: photo.id })}
            />
          </View>
        ))}
      </View>
      {photos.length > 1 + PREVIEWED_PHOTOS && (
        <LinkRow glyph={Images} title={t('photos.all', { count: photos.length })} onPress={openGallery} />
      )}
      <GalleryTeaser detail={detail} onUnlocked={openGallery} />
    </Section>
  );
}
