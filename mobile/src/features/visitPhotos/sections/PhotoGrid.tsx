import { PHOTO_LIMITS } from '@castles/core/api/media';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { colors } from '@/constants/theme';
import type { VisitPhoto } from '@/data/photos/types';
import { useAccess } from '@/data/plan/useAccess';
import { usePhotoUri } from '@/data/photos/usePhotoUri';
import type { PhotoAdding } from '@/data/visits/diary/useVisitPhotos';
import { OwnPhoto } from './OwnPhoto';
import { PhotoViewer } from './PhotoViewer';

type ShownPhoto = Pick<VisitPhoto, 'id'> & Partial<Pick<VisitPhoto, 'uploadState'>>;

const BADGES = {
  pending: { glyph: CloudUpload, color: 'warning' },
  failed: { glyph: CircleAlert, color: 'danger' },
} as const;

function Tile({
  photo,
  title,
  onPress,
}: {
  photo: ShownPhoto;
  title: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('visitPhotos');
  const { data: uri, error } = usePhotoUri(photo.id);
  const state = photo.uploadState;
  return (
    <Tappable
      role="button"
      aria-label={[title, state && t(`state.${state}`), error && t('state.notFetched')]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      className="aspect-square w-[31%] items-center justify-center overflow-hidden rounded-control bg-well active:opacity-70"
    >
      {uri !== undefined ? (
        <OwnPhoto id={photo.id} />
      ) : error ? (
        <Icon glyph={CloudOff} color="quiet" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.muted} />
      )}
      {state && state !== 'done' && (
        <View className="absolute bottom-1 right-1 rounded-full bg-ground p-1">
          <Icon size={18} {...BADGES[state]} />
        </View>
      )}
    </Tappable>
  );
}

interface PhotoGridProps {
  photos: readonly ShownPhoto[];
  adding: PhotoAdding;
  onRemove: (id: string) => void;
}

/** A visit's photos, saved or not, and the way to add more. Looking and deleting need no Premium. */
export function PhotoGrid({ photos, adding, onRemove }: PhotoGridProps): ReactElement {
  const { t } = useTranslation(['visitPhotos', 'common']);
  const { may, unlock } = useAccess();
  const [openId, setOpenId] = useState<string>();
  const ids = photos.map(({ id }) => id);
  const titleOf = (index: number): string => t('photo', { number: index + 1, total: photos.length });
  const { unreadableCount = 0, surplusCount = 0 } = adding.data ?? {};
  const isLocked = !may('visitPhotos');

  return (
    <>
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((photo, index) => (
            <Tile key={photo.id} photo={photo} title={titleOf(index)} onPress={() => setOpenId(photo.id)} />
          ))}
        </View>
      )}
      {unreadableCount > 0 && <Banner kind="warning" message={t('unreadable', { count: unreadableCount })} />}
      {surplusCount > 0 && (
        <Banner kind="warning" message={t('surplus', { count: surplusCount, max: PHOTO_LIMITS.perVisit })} />
      )}
      <FailureBanner error={adding.error} />
      {photos.length < PHOTO_LIMITS.perVisit && (
        <Button
          kind="secondary"
          glyph={isLocked ? Lock : ImagePlus}
          label={t('add')}
          spokenLabel={isLocked ? `${t('add')}, ${t('common:needsPremium')}` : undefined}
          isBusy={adding.isPending}
          // Not the picker after the Paywall: iOS cannot present it while that is closing.
          onPress={isLocked ? () => unlock('visitPhotos') : adding.mutate}
        />
      )}
      {openId && ids.includes(openId) && (
        <PhotoViewer
          ids={ids}
          firstId={openId}
          onClose={() => setOpenId(undefined)}
          onRemove={(id) => {
            if (!adding.isPending) adding.reset();
            onRemove(id);
          }}
        />
      )}
    </>
  );
}
