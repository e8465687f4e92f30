import { PHOTO_LIMITS } from '@castles/core/api/media';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { currentOwner } from '@/data/session/sessionStore';
import { readPhotos } from '@/data/photos/photoStore';
import { pickPhotosFor, removePhoto, retryUploads } from '@/data/photos/visitPhotos.service';
import type { PickedPhotos, VisitPhoto } from '@/data/photos/types';

interface VisitPhotos {
  photos: UseQueryResult<VisitPhoto[]>;
  adding: UseMutationResult<PickedPhotos, Error, void>;
  removal: UseMutationResult<void, Error, string>;
  retry: UseMutationResult<void, Error, void>;
}

export function useVisitPhotos(visitId: string): VisitPhotos {
  const photos = useQuery({
    queryKey: [QueryRoot.visits, 'photos', visitId],
    queryFn: () => readPhotos(phoneDatabase, currentOwner(), 'visit_id = ?', visitId),
  });
  const room = PHOTO_LIMITS.perVisit - (photos.data?.length ?? 0);
  return {
    photos,
    adding: useMutation({ mutationFn: () => pickPhotosFor(visitId, room) }),
    removal: useMutation({ mutationFn: removePhoto }),
    retry: useMutation({ mutationFn: () => retryUploads(visitId) }),
  };
}
