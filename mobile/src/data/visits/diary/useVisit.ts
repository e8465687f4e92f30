import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { deleteDraft, readDrafts } from '@/data/drafts/draftStore';
import { trustedNow } from '@/data/sync/trustedTime';
import { queryClient } from '@/services/query/queryClient';
import { saveNote, writeDiary } from '../changeVisit.service';
import { deleteVisit, type LocalVisit } from '../visitStore';
import { diaryQuery } from './diaryQuery';
import { readVisit } from './diaryStore';
import { readMeaning } from './placeStore';
import type { VisitMeaning } from './types';

const visitQuery = (id: string) => diaryQuery(['one', id], (db, owner) => readVisit(db, owner, id));

/** Its data is null for a visit that is not in the diary, and the remaining visit for a merged duplicate. */
export const useVisit = (id: string): UseQueryResult<LocalVisit | null> => useQuery(visitQuery(id));

export function useVisitMeaning({ id, monumentId, visitedAt }: LocalVisit): VisitMeaning | undefined {
  const catalogue = useCatalogue();
  const visit = { id, monumentId, visitedAt };
  return useQuery({
    ...diaryQuery(['meaning', visit], (db, owner) => readMeaning(db, owner, visit, catalogue)),
    placeholderData: keepPreviousData,
  }).data;
}

/** A note as it is typed, and the visit's note when the typing began. */
export interface TypedNote {
  text: string;
  replaces: string | null;
}

/** Its result is false if the visit is gone. `onSaved` is called even if the screen has closed meanwhile. */
export function useNoteSaving(
  id: string,
  onSaved: (note: TypedNote) => void,
): UseMutationResult<boolean, Error, TypedNote> {
  return useMutation({
    mutationFn: ({ text, replaces }: TypedNote) => saveNote(id, text, replaces),
    async onSuccess(isSaved, note) {
      // Done only once the saved note has been read back, so that the old one never shows again.
      await queryClient.refetchQueries(visitQuery(id), { cancelRefetch: false });
      if (isSaved) onSaved(note);
    },
  });
}

/** Whoever deletes a visit wants none of its drafts either. */
export function useVisitRemoval(id: string, onRemoved: () => void): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      writeDiary(async (tx, owner) => {
        for (const draft of await readDrafts(tx, owner))
          if (draft.survivorId === id) await deleteDraft(tx, owner, draft);
        await deleteVisit(tx, owner, id, trustedNow());
      }),
    onSuccess: onRemoved,
  });
}
