import { LIST_LIMITS } from '@castles/core/models/list';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { listChanges, ListLimitError, OffensiveNameError } from '@/data/lists/changeLists.service';
import { useFailureMessage } from '@/hooks/useFailureMessage';

type Change = (lists: typeof listChanges) => Promise<unknown>;

export interface ListEditing {
  apply(change: Change, onDone?: () => void): void;
  isBusy: boolean;
  /** Why the last change was not saved. */
  problem: string | undefined;
}

export function useListEditing(): ListEditing {
  const { t } = useTranslation('lists');
  const messageOf = useFailureMessage();
  const { mutate, isPending, error } = useMutation({ mutationFn: (change: Change) => change(listChanges) });

  function problem(): string | undefined {
    if (error instanceof ListLimitError)
      return t(`tooMany.${error.limit}`, { max: LIST_LIMITS[error.limit] });
    if (error instanceof OffensiveNameError) return t('offensiveName');
    return error ? messageOf(error) : undefined;
  }

  return {
    apply: useCallback((change, onDone) => mutate(change, { onSuccess: () => onDone?.() }), [mutate]),
    isBusy: isPending,
    problem: problem(),
  };
}
