import type { Credit } from '@castles/core/models/credit';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CreditLine } from '@/components/ui/CreditLine';
import { Icon } from '@/components/ui/Icon';
import { MonumentPhoto } from '@/components/ui/MonumentPhoto';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { useOfflinePhoto } from '@/data/offlineLists/useOfflinePhoto';
import { usePhotoFailure } from '@/hooks/usePhotoFailure';

export type ShownPhoto = Credit & { id: string };

const FRAMES = {
  header: 'aspect-[16/10] max-h-80',
  preview: 'aspect-[16/10] rounded-card',
  whole: 'aspect-[3/2] rounded-card',
};

interface CreditedPhotoProps {
  photo: ShownPhoto;
  alt: string;
  frame: keyof typeof FRAMES;
  onPress?: () => void;
  /** Fills the frame when the photo cannot be loaded. The credit goes, and its line stays so that nothing jumps. */
  whenFailed?: ReactElement;
}

/** A photo with its author, source and licence below it. */
export function CreditedPhoto({ photo, alt, frame, onPress, whenFailed }: CreditedPhotoProps): ReactElement {
  const { t } = useTranslation('monument');
  const localUri = useOfflinePhoto(photo.id);
  const failure = usePhotoFailure(photo.id);
  const hasFailed = failure.hasFailed && !localUri;
  if (hasFailed && whenFailed) {
    return (
      <View aria-hidden className="gap-1">
        <View className={`w-full overflow-hidden ${FRAMES[frame]}`}>{whenFailed}</View>
        <Words kind="meta"> </Words>
      </View>
    );
  }

  const fallback = (
    <View className="items-center gap-1 p-2">
      <Icon glyph={hasFailed ? ImageOff : ImageIcon} size={24} color="muted" />
      {hasFailed && (
        <Words kind="meta" tone="quiet" className="text-center">
          {t('photos.failed')}
        </Words>
      )}
    </View>
  );
  const picture = (
    <MonumentPhoto
      photo={hasFailed || localUri === undefined ? null : photo}
      localUri={localUri ?? undefined}
      width={frame === 'whole' ? 1280 : 960}
      alt={alt}
      fit={frame === 'whole' ? 'contain' : 'cover'}
      fallback={fallback}
      onError={failure.onError}
      className={`w-full ${FRAMES[frame]}`}
    />
  );
  return (
    <View role="figure" className="gap-1">
      {onPress ? (
        <Tappable role="button" aria-label={alt} onPress={onPress} className="active:opacity-80">
          {picture}
        </Tappable>
      ) : (
        picture
      )}
      <View className={frame === 'header' ? 'px-4' : ''}>
        <CreditLine credit={photo} />
      </View>
    </View>
  );
}
