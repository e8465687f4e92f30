import { PHOTO_LIMITS } from '@castles/core/api/media';
import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Loaded } from '@/components/feedback/Loaded';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { colors } from '@/constants/theme';
import { useAccess } from '@/data/plan/useAccess';
import type { DraftPhotos } from '../hooks/useDraftPhotos';
import { usePhotoUri } from '../hooks/usePhotoUri';
import type { VisitPhoto } from '@/data/photos/types';

type ShownPhoto = Pick<VisitPhoto, 'id'> & Partial<Pick<VisitPhoto, 'uploadState'>>;

const BADGES = {
  pending: { glyph: CloudUpload, color: 'warning' },
  failed: { glyph: CircleAlert, color: 'danger' },
} as const;

function Picture({ uri, fit }: { uri: string | null; fit: 'cover' | 'contain' }): ReactElement {
  // The image cache would keep a copy on disk after the photo has been deleted.
  return (
    <Image
      source={uri}
      cachePolicy="memory"
      contentFit={fit}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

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
    <Pressable
      role="button"
      aria-label={[title, state && t(`state.${state}`), error && t('state.notFetched')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      className="aspect-square w-[31%] items-center justify-center overflow-hidden rounded-control bg-well active:opacity-70"
    >
      {uri !== undefined ? (
        <Picture uri={uri} fit="cover" />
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
    </Pressable>
  );
}

interface ViewerProps {
  id: string;
  title: string;
  onRemove: () => void;
  onClose: () => void;
}

/** It asks about deleting by itself, since iOS shows one sheet at a time. */
function Viewer({ id, title, onRemove, onClose }: ViewerProps): ReactElement {
  const { t } = useTranslation(['visitPhotos', 'common']);
  const { height } = useWindowDimensions();
  const [isAsking, setAsking] = useState(false);
  const footer = isAsking ? (
    <>
      <Words role="alert">{t('remove.question')}</Words>
      <Button kind="danger" label={t('common:delete')} onPress={onRemove} />
      <Button kind="plain" label={t('common:cancel')} onPress={() => setAsking(false)} />
    </>
  ) : (
    <Button kind="danger" glyph={Trash} label={t('remove.action')} onPress={() => setAsking(true)} />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Loaded query={usePhotoUri(id)} place="section">
        {(uri) => (
          <View className="overflow-hidden rounded-card bg-well" style={{ height: height * 0.55 }}>
            <Picture uri={uri} fit="contain" />
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}

interface PhotoGridProps {
  photos: readonly ShownPhoto[];
  adding: DraftPhotos['adding'];
  onRemove: (id: string) => void;
}

/** A visit's photos, saved or not, and the way to add more. Looking and deleting need no Premium. */
export function PhotoGrid({ photos, adding, onRemove }: PhotoGridProps): ReactElement {
  const { t } = useTranslation(['visitPhotos', 'common']);
  const { may, unlock } = useAccess();
  const [openId, setOpenId] = useState<string>();
  const openIndex = photos.findIndex(({ id }) => id === openId);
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
      {openId && openIndex >= 0 && (
        <Viewer
          id={openId}
          title={titleOf(openIndex)}
          onClose={() => setOpenId(undefined)}
          onRemove={() => {
            setOpenId(undefined);
            if (!adding.isPending) adding.reset();
            onRemove(openId);
          }}
        />
      )}
    </>
  );
}
