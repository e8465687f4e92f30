import { useEffect, useState } from 'react';
import { onForeground } from '@/services/lifecycle/foreground';
import { onReconnect } from '@/services/network/connection';

interface PhotoFailure {
  hasFailed: boolean;
  onError: () => void;
}

/** Remembers that a photo did not load, until the signal or the user returns and it is worth another try. */
export function usePhotoFailure(photoId: string | undefined): PhotoFailure {
  // Rows are recycled, so the failure is remembered by photo.
  const [failedId, setFailedId] = useState<string>();
  useEffect(() => {
    if (!failedId) return;
    const stops = [onReconnect, onForeground].map((listen) => listen(() => setFailedId(undefined)));
    return () => stops.forEach((stop) => stop());
  }, [failedId]);
  return { hasFailed: failedId !== undefined && failedId === photoId, onError: () => setFailedId(photoId) };
}
