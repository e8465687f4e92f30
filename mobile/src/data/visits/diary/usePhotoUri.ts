import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QueryRoot } from '@/services/query/queryClient';
import { photoUri } from '@/data/photos/visitPhotos.service';

export function usePhotoUri(id: string): UseQueryResult<string | null> {
  return useQuery({
    queryKey: [QueryRoot.phone, 'photo', id],
    queryFn: () => photoUri(id),
    refetchOnReconnect: true,
    // The address holds only as long as the file does.
    gcTime: 0,
  });
}
