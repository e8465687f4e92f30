import { PHOTO_LIMITS } from '@castles/core/api/media';
import { readTypedDate, type TypedDate, type TypedDateProblem } from '@castles/core/manualVisit';
import { hasHour, type VisitDate } from '@castles/core/visitDate';
import { useForm, useStore } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Draft } from '@/data/drafts/useDraft';
import { releaseFiles } from '@/data/photos/fileKeeping';
import { pickPhotos } from '@/data/photos/pickPhotos.service';
import { trustedNow } from '@/data/sync/trustedTime';
import type { PhotoAdding } from '@/data/visits/diary/useVisitPhotos';
import { isValidNote } from '@/data/visits/note';
import type { LocalVisit } from '@/data/visits/visitStore';
import { useFormats } from '@/hooks/useFormats';
import type { Formats } from '@/services/i18n/formats';
import { saveManualVisits } from '../services/saveManualVisit.service';
import type { ManualVisitValues } from '../types';

/** What follows the save. */
export type Next = 'close' | 'another';

export interface ManualVisitForm {
  values: ManualVisitValues;
  change: (changed: Partial<ManualVisitValues>) => void;
  date: VisitDate | TypedDateProblem;
  /** From a refused try at saving until all is right. */
  showsProblems: boolean;
  addingPhotos: PhotoAdding;
  /** It opened on a draft from earlier. */
  isResumed: boolean;
  discard: () => void;
  submit: (next: Next) => void;
  isSaving: boolean;
  error: unknown;
}

interface FormSource {
  draft: Draft<ManualVisitValues>;
  /** Ticked in a new form. */
  monumentId: string | undefined;
  edited: LocalVisit | undefined;
  onSaved: (visitIds: string[], next: Next) => void;
}

const NOTHING = { monumentIds: [], time: '', note: '', photoIds: [] };

const typedDateOf = (visit: VisitDate, formats: Formats): TypedDate => ({
  date: formats.visitDay(visit).replace(/\s/g, ' '),
  time: hasHour(visit) ? formats.time(visit.visitedAt) : '',
});

/** New visits, or the monument and date of an existing one. Each change is stored as a draft. */
export function useManualVisitForm({ draft, monumentId, edited, onSaved }: FormSource): ManualVisitForm {
  const formats = useFormats();
  const [untouched, setUntouched] = useState<ManualVisitValues>(() => ({
    ...NOTHING,
    ...typedDateOf(edited ?? { visitedAt: trustedNow().toISOString(), datePrecision: 'day' }, formats),
    monumentIds: monumentId ? [monumentId] : [],
  }));
  const [defaultValues] = useState(draft.value ?? untouched);
  const [isResumed, setResumed] = useState(draft.value !== undefined);

  // An untouched date keeps its instant: the seconds, and the hour that autumn repeats, would otherwise move.
  function dateOf({ date, time }: TypedDate): VisitDate | TypedDateProblem {
    if (!edited || date !== untouched.date || time !== untouched.time)
      return readTypedDate({ date, time }, trustedNow());
    return { visitedAt: edited.visitedAt, datePrecision: edited.datePrecision };
  }
  const isValid = (values: ManualVisitValues): boolean =>
    values.monumentIds.length > 0 && typeof dateOf(values) !== 'string' && isValidNote(values.note);

  const form = useForm({
    defaultValues,
    validators: { onSubmit: ({ value }) => (isValid(value) ? undefined : 'invalid') },
    canSubmitWhenInvalid: true,
    onSubmitMeta: 'close' as Next,
    onSubmit: ({ value, meta }): void => saving.mutate({ values: value, next: meta }),
  });
  const { values, submissionAttempts } = useStore(form.store, (state) => state);

  function startFrom(fresh: ManualVisitValues): void {
    setUntouched(fresh);
    setResumed(false);
    form.reset(fresh, { keepDefaultValues: true });
    draft.clear();
  }

  function change(changed: Partial<ManualVisitValues>): void {
    for (const [field, value] of Object.entries(changed))
      form.setFieldValue(field as keyof ManualVisitValues, value);
    const latest = form.state.values;
    if (JSON.stringify(latest) === JSON.stringify(untouched)) draft.clear();
    else draft.set(latest, latest.photoIds);
  }

  const addingPhotos = useMutation({
    async mutationFn() {
      const picked = await pickPhotos(PHOTO_LIMITS.perVisit - values.photoIds.length);
      change({ photoIds: [...form.state.values.photoIds, ...picked.ids] });
      await releaseFiles(picked.ids);
      return picked;
    },
  });

  const saving = useMutation({
    mutationFn: (saved: { values: ManualVisitValues; next: Next }): Promise<string[]> =>
      saveManualVisits(saved.values, dateOf(saved.values) as VisitDate, edited?.id),
    onSuccess(visitIds, saved): void {
      if (saved.next === 'another') startFrom({ ...untouched, ...NOTHING, date: saved.values.date });
      else draft.clear();
      addingPhotos.reset();
      onSaved(visitIds, saved.next);
    },
  });

  return {
    values,
    change,
    date: dateOf(values),
    showsProblems: submissionAttempts > 0 && !isValid(values),
    addingPhotos,
    isResumed,
    discard: () => startFrom(untouched),
    submit: (next) => void form.handleSubmit(next),
    isSaving: saving.isPending,
    error: saving.error ?? draft.error,
  };
}
