import { PHOTO_LIMITS } from '@castles/core/api/media';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readPhotos } from '@/data/photos/photoStore';
import { pickPhotosFor, removePhoto, retryUploads } from '@/data/photos/visitPhotos.service';
import type { PickedPhotos, VisitPhoto } from '@/data/photos/types';
import { diaryQuery } from './diaryQuery';

export type PhotoAdding = UseMutationResult<PickedPhotos, Error, void>;

interface VisitPhotos {
  photos: UseQueryResult<VisitPhoto[]>;
  adding: PhotoAdding;
  removal: UseMutationResult<void, Error, string>;
  retry: UseMutationResult<void, Error, void>;
}

export function useVisitPhotos(visitId: string): VisitPhotos {
  const photos = useQuery(
    diaryQuery(['photos', visitId], (db, owner) => readPhotos(db, owner, 'visit_id = ?', visitId)),
  );
  const room = PHOTO_LIMITS.perVisit - (photos.data?.length ?? 0);
  return {
    photos,
    adding: useMutation({ mutationFn: () => pickPhotosFor(visitId, room) }),
    removal: useMutation({ mutationFn: removePhoto }),
    retry: useMutation({ mutationFn: () => retryUploads(visitId) }),
  };
}
