import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fileNameOf } from '@/data/photos/photoStore';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { queryClient, QueryRoot } from '@/services/query/queryClient';
import { deleteDraft, type DraftKind, putDraft, readDrafts, type StoredDraft } from './draftStore';

const DRAFTS = {
  queryKey: [QueryRoot.visits, 'drafts'],
  queryFn: (): Promise<StoredDraft[]> => readDrafts(phoneDatabase, currentOwner()),
};

export interface Draft<Value> {
  /** Show the form only once this is true, or typing would replace what was stored. */
  isLoaded: boolean;
  value: Value | undefined;
  /** Why the draft could not be read or stored. What is typed stays on screen all the same. */
  error: unknown;
  /** Call it at each keystroke. The files of `photoIds` are kept for as long as the draft names them. */
  set: (value: Value, photoIds?: readonly string[]) => void;
  clear: () => void;
}

/** What the current user has typed into a form and not saved. It outlasts the screen, a restart and signing in. */
export function useDraft<Value>(kind: DraftKind, visitId = ''): Draft<Value> {
  const isThis = (draft: StoredDraft): boolean => draft.kind === kind && draft.visitId === visitId;
  const drafts = useQuery({ ...DRAFTS, select: (all) => all.find(isThis) ?? null });
  const [lastWrite, setLastWrite] = useState<{ error?: unknown }>({});

  function replaceWith(replacement: StoredDraft[], writing: Promise<void>): void {
    // A read that began before this keystroke would bring back older text.
    void queryClient.cancelQueries(DRAFTS);
    queryClient.setQueryData<StoredDraft[]>(DRAFTS.queryKey, (all = []) => [
      ...all.filter((draft) => !isThis(draft)),
      ...replacement,
    ]);
    // This also renders within the keystroke; the cache tells of it later, which would move the caret.
    setLastWrite({});
    writing.catch((error: unknown) => setLastWrite({ error }));
  }

  return {
    isLoaded: !drafts.isPending,
    value: drafts.data?.value as Value | undefined,
    error: lastWrite.error ?? drafts.error,
    set(value, photoIds = []) {
      const draft = { kind, visitId, value };
      replaceWith([draft], putDraft(phoneDatabase, currentOwner(), draft, photoIds.map(fileNameOf)));
    },
    clear: () => replaceWith([], deleteDraft(phoneDatabase, currentOwner(), { kind, visitId })),
  };
}
