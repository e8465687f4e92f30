import { useQuery } from '@tanstack/react-query';
import { OFFLINE_KEY, offlinePhotos } from './offlineLists.service';

/** The address of the copy of a monument's photo that an offline list keeps. Null for none; undefined until known. */
export function useOfflinePhoto(photoId: string): string | null | undefined {
  const { data, isError } = useQuery({
    queryKey: [...OFFLINE_KEY, 'photo', photoId],
    queryFn: async () => (await offlinePhotos.uriOf(photoId)) ?? null,
    // The address holds only as long as the file does.
    gcTime: 0,
  });
  return isError ? null : data;
}
