import type { Credit } from '@castles/core/models/credit';
import type { PhotoWidth } from '@castles/core/models/photo';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CreditLine } from '@/components/ui/CreditLine';
import { Icon } from '@/components/ui/Icon';
import { MonumentPhoto } from '@/components/ui/MonumentPhoto';
import { Words } from '@/components/ui/Words';

export type ShownPhoto = Credit & { id: string };

interface CreditedPhotoProps {
  photo: ShownPhoto;
  alt: string;
  width: PhotoWidth;
  fit?: 'cover' | 'contain';
  onPress?: () => void;
  /** Replaces the photo and its credit when the photo cannot be loaded. */
  whenFailed?: ReactElement;
}

/** A photo with its author, source and licence below it. */
export function CreditedPhoto({
  photo,
  alt,
  width,
  fit,
  onPress,
  whenFailed,
}: CreditedPhotoProps): ReactElement {
  const { t } = useTranslation('monument');
  // A long list recycles this, so the failure is remembered by photo.
  const [failedId, setFailedId] = useState<string>();
  const hasFailed = failedId === photo.id;
  if (hasFailed && whenFailed) return whenFailed;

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
      photo={hasFailed ? null : photo}
      width={width}
      alt={alt}
      fit={fit}
      fallback={fallback}
      onError={() => setFailedId(photo.id)}
      className={`w-full rounded-card ${fit === 'contain' ? 'aspect-[3/2]' : 'aspect-[16/10]'}`}
    />
  );
  return (
    <View role="figure" className="gap-1">
      {onPress ? (
        <Pressable role="button" aria-label={alt} onPress={() => onPress()} className="active:opacity-80">
          {picture}
        </Pressable>
      ) : (
        picture
      )}
      <CreditLine credit={photo} />
    </View>
  );
}
