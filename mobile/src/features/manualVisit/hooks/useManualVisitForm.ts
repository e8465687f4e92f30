import {
  type ClockFields,
  clockFieldsOf,
  type ClockProblem,
  readClockFields,
} from '@castles/core/manualVisit';
import { useForm, useStore } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { isValidNote } from '@/data/visits/note';
import type { LocalVisit } from '@/data/visits/visitStore';
import { type DraftPhotos, useDraftPhotos } from '@/features/visitPhotos/hooks/useDraftPhotos';
import { addManualVisit, moveManualVisit } from '../services/saveManualVisit.service';

interface Values extends ClockFields {
  monumentId: string;
  note: string;
}

interface Problems {
  lacksMonument: boolean;
  clock?: ClockProblem;
}

interface ManualVisitForm {
  values: Values;
  change: (field: keyof Values, value: string) => void;
  /** Set from the first try at saving until all is right. */
  problems: Problems | undefined;
  photos: DraftPhotos;
  hasUnsavedChanges: boolean;
  submit: () => void;
  isSaving: boolean;
  saveError: Error | null;
  savedId: string | undefined;
}

/** A new visit, perhaps to a given monument; or the monument and time of an existing one. */
export function useManualVisitForm(monumentId = '', existing?: LocalVisit): ManualVisitForm {
  const catalogue = useCatalogue();
  const photos = useDraftPhotos();
  // The id is fixed from the start, so that saving twice saves one.
  const [start] = useState(() => {
    const clock = clockFieldsOf(existing?.visitedAt ?? new Date());
    const values: Values = { ...clock, monumentId: existing?.monumentId ?? monumentId, note: '' };
    return { id: existing?.id ?? randomUUID(), visitedAt: existing?.visitedAt, clock, values };
  });

  // Fields that were not touched keep the instant: the hour that autumn repeats would otherwise move.
  function timeOf(values: Values): Date | ClockProblem {
    const isUntouched = Object.entries(start.clock).every(
      ([field, typed]) => values[field as keyof Values] === typed,
    );
    return start.visitedAt && isUntouched ? new Date(start.visitedAt) : readClockFields(values, new Date());
  }

  function problemsOf(values: Values): Problems | undefined {
    const time = timeOf(values);
    const clock = typeof time === 'string' ? time : undefined;
    const lacksMonument = !catalogue.byId(values.monumentId);
    return lacksMonument || clock || !isValidNote(values.note) ? { lacksMonument, clock } : undefined;
  }

  const saving = useMutation({
    mutationFn(values: Values) {
      const visit = {
        id: start.id,
        monumentId: values.monumentId,
        visitedAt: new Date(timeOf(values)).toISOString(),
      };
      return existing ? moveManualVisit(visit) : addManualVisit(visit, values.note, photos.ids);
    },
  });

  const form = useForm({
    defaultValues: start.values,
    validators: { onSubmit: ({ value }) => problemsOf(value) },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => saving.mutate(value),
  });
  const { values, submissionAttempts } = useStore(form.store, (state) => state);
  const isChanged = JSON.stringify(values) !== JSON.stringify(start.values) || photos.ids.length > 0;

  return {
    values,
    change: (field, value) => form.setFieldValue(field, value),
    problems: submissionAttempts > 0 ? problemsOf(values) : undefined,
    photos,
    hasUnsavedChanges: isChanged && !saving.isSuccess,
    submit: () => void form.handleSubmit(),
    isSaving: saving.isPending || saving.isSuccess,
    saveError: saving.error,
    savedId: saving.isSuccess ? start.id : undefined,
  };
}
