import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { sweepFiles } from '@/data/photos/fileKeeping';
import { fileNameOf } from '@/data/photos/photoStore';
import { currentOwner, ownerOf, useSession } from '@/data/session/sessionStore';
import { diaryQuery } from '@/data/visits/diary/diaryQuery';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { logError } from '@/services/errors/logError';
import { queryClient } from '@/services/query/queryClient';
import { readAgain } from '@/services/query/readAgain';
import { deleteDraft, type DraftKind, putDraft, readDrafts, type StoredDraft } from './draftStore';

const DRAFTS = diaryQuery(['drafts'], readDrafts);

export interface Draft<Value> {
  /** Show the form only once this is true, or typing would replace what was stored. */
  isLoaded: boolean;
  value: Value | undefined;
  /** Why the draft could not be read or stored. */
  error: unknown;
  /** Call it at each keystroke. The files of `photoIds` are kept for as long as the draft names them. */
  set: (value: Value, photoIds?: readonly string[]) => void;
  /** With `saved`, it keeps a draft that has been typed into since that value was saved. */
  clear: (saved?: Value) => void;
}

/** What the current user has typed into a form and not saved. It outlasts the screen, a restart and signing in. */
export function useDraft<Value>(kind: DraftKind, visitId = ''): Draft<Value> {
  const owner = useSession(ownerOf);
  const findIn = (all: StoredDraft[] = []): StoredDraft | undefined =>
    all.find((draft) => draft.kind === kind && draft.visitId === visitId) ??
    all.find((draft) => draft.kind === kind && draft.survivorId === visitId);
  const drafts = useQuery({ ...DRAFTS, select: (all) => findIn(all) ?? null });
  const [lastWrite, setLastWrite] = useState<{ error?: unknown; unstored?: unknown }>({});
  const held = (): StoredDraft | undefined => findIn(queryClient.getQueryData(DRAFTS.queryKey));

  function show(draft: StoredDraft | undefined, writing: Promise<void>): void {
    const replaced = held();
    // A read that began before this keystroke would bring back older text.
    if (queryClient.isFetching(DRAFTS)) void readAgain(DRAFTS.queryKey);
    queryClient.setQueryData<StoredDraft[]>(DRAFTS.queryKey, (all = []) =>
      all.filter((other) => other !== replaced).concat(draft ?? []),
    );
    // This also renders within the keystroke; the cache tells of it later, which would move the caret.
    setLastWrite({});
    writing.catch((error: unknown) => {
      logError('storing a draft', error);
      setLastWrite({ error, unstored: held()?.value });
    });
  }

  return {
    isLoaded: !drafts.isPending,
    value: (lastWrite.unstored ?? drafts.data?.value) as Value | undefined,
    error: lastWrite.error ?? drafts.error,
    set(value, photoIds = []) {
      // Picked photos can arrive after their owner has signed out.
      if (owner !== currentOwner()) return;
      const draft = { kind, visitId, survivorId: visitId, ...held(), value };
      show(draft, putDraft(phoneDatabase, owner, draft, photoIds.map(fileNameOf)));
    },
    clear(saved) {
      const draft = held();
      if (draft && saved !== undefined && JSON.stringify(draft.value) !== JSON.stringify(saved)) return;
      show(undefined, deleteDraft(phoneDatabase, owner, draft ?? { kind, visitId }).then(sweepFiles));
    },
  };
}

/** The ids of the visits that have a draft of this kind. */
export function useVisitsWithDraft(kind: DraftKind): string[] {
  const select = (all: StoredDraft[]): string[] =>
    all.filter((draft) => draft.kind === kind).map(({ visitId }) => visitId);
  return useQuery({ ...DRAFTS, select }).data ?? [];
}
