import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePhotoUri } from '@/data/photos/usePhotoUri';

interface OwnPhotoProps {
  id: string;
  /** Keeps every pixel, for zooming. */
  isFullSize?: boolean;
  onLoad?: (size: { width: number; height: number }) => void;
  /** Lies on top of the photo, and only while that shows. */
  children?: ReactNode;
}

/** A visit's photo, covering its parent. Until it is on the phone, whatever lies beneath shows. */
export function OwnPhoto({ id, isFullSize, onLoad, children }: OwnPhotoProps): ReactNode {
  const uri = usePhotoUri(id).data;
  if (!uri) return null;
  return (
    <>
      <Image
        source={uri}
        recyclingKey={id}
        // The image cache would keep a copy on disk after the photo has been deleted.
        cachePolicy="memory"
        allowDownscaling={!isFullSize}
        accessibilityLabel=""
        onLoad={({ source }) => onLoad?.(source)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </>
  );
}
