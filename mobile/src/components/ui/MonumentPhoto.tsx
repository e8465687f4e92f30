import { isLicensed } from '@castles/core/models/credit';
import type { Cover } from '@castles/core/models/monument';
import { photoPath, type PhotoWidth } from '@castles/core/models/photo';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoFailure } from '@/hooks/usePhotoFailure';
import { SERVER_URL } from '@/services/api/serverUrl';

interface MonumentPhotoProps {
  photo: Pick<Cover, 'id' | 'licence'> | null | undefined;
  width: PhotoWidth;
  /** A copy on the phone, shown in place of the server's. */
  localUri?: string;
  /** Shown until the photo arrives, and in place of one that is missing or unlicensed. */
  fallback: ReactNode;
  /** Leave it out where words beside the photo say the same. */
  alt?: string;
  fit?: 'cover' | 'contain';
  onLoad?: () => void;
  onError?: () => void;
  /** Gives the frame its size and corners. */
  className: string;
}

/** A catalogue photo from our server. Whoever shows one also shows its CreditLine. */
export function MonumentPhoto(props: MonumentPhotoProps): ReactElement {
  const { photo, width, localUri, fallback, alt = '', fit = 'cover', onLoad, onError, className } = props;
  const failure = usePhotoFailure(photo?.id);
  return (
    <View className={`items-center justify-center overflow-hidden bg-well ${className}`}>
      {fallback}
      {photo && isLicensed(photo) && (localUri || !failure.hasFailed) ? (
        <Image
          source={localUri ?? SERVER_URL + photoPath(photo.id, width)}
          recyclingKey={photo.id}
          accessibilityLabel={alt}
          contentFit={fit}
          onLoad={onLoad}
          onError={() => {
            failure.onError();
            onError?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
