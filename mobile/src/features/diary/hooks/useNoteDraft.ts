import { useDraft } from '@/data/drafts/useDraft';
import { type TypedNote, useNoteSaving, useVisit } from '@/data/visits/diary/useVisit';

export interface NoteDraft {
  isLoaded: boolean;
  /** What the field shows. Until the user types it is the saved note, so an edit from another phone shows. */
  text: string;
  isUnsaved: boolean;
  type: (text: string) => void;
  discard: () => void;
  save: (onSaved: () => void) => void;
  isSaving: boolean;
  error: unknown;
}

/** A visit's note as it is being written. */
export function useNoteDraft(visitId: string): NoteDraft {
  const saved = useVisit(visitId).data?.note ?? null;
  const draft = useDraft<TypedNote>('note', visitId);
  const saving = useNoteSaving(visitId, draft.clear);
  const typed = draft.value;
  return {
    isLoaded: draft.isLoaded,
    text: typed?.text ?? saved ?? '',
    isUnsaved: typed !== undefined && typed.text.trim() !== (saved ?? ''),
    type: (text) =>
      text === (saved ?? '') ? draft.clear() : draft.set({ text, replaces: typed ? typed.replaces : saved }),
    discard: () => draft.clear(),
    save: (onSaved) => typed && saving.mutate(typed, { onSuccess: (isSaved) => isSaved && onSaved() }),
    isSaving: saving.isPending,
    error: saving.error ?? draft.error,
  };
}
