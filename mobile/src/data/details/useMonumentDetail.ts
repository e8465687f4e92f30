import type { MonumentDetail } from '@castles/core/api/monument';
import type { Monument } from '@castles/core/models/monument';
import type { Language } from '@castles/core/models/primitives';
import { detailFor } from '@castles/core/monumentDetail';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryRoot } from '@/services/query/queryClient';
import { useAccess } from '@/data/plan/useAccess';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { refreshCatalogue } from '@/data/catalogue/catalogue.service';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { readSavedDetail } from './detailStore';
import { fetchDetail } from './monumentDetail.service';

export interface DetailQuery {
  /** From the phone's catalogue where it is there, so it needs no signal. */
  monument: Monument | undefined;
  data: MonumentDetail | undefined;
  /** Set while `data` is a saved copy that could not be renewed. */
  savedAt: string | undefined;
  /** `data` was saved while the app spoke another language, so the server may have a description in this one. */
  isOfOtherLanguage: boolean;
  /** The user is entitled, and `data` lacks the Premium parts. */
  lacksPremium: boolean;
  error: unknown;
  isFetching: boolean;
  refetch: () => void;
}

/** The saved copy at once, then the server's: on a hilltop the answer may take ten seconds, or never come. */
export function useMonumentDetail(askedId: string): DetailQuery {
  const known = useCatalogue().byId(askedId);
  const id = known?.id ?? askedId;
  const language = useTranslation().i18n.language as Language;
  const { audience, may } = useAccess();
  const isEntitled = may('gettingThere');

  const fresh = useQuery({
    queryKey: [QueryRoot.server, 'monument', id, language, isEntitled],
    queryFn: () => fetchDetail(id, language),
  });
  const saved = useQuery({
    queryKey: [QueryRoot.phone, 'savedDetail', id, language, isEntitled],
    queryFn: () => readSavedDetail(phoneDatabase, currentOwner(), id),
    gcTime: 0,
  });

  const isSavedFuller = isEntitled && saved.data?.detail.isComplete && !fresh.data?.isComplete;
  const copy = !fresh.data || isSavedFuller ? saved.data : undefined;
  const whole = copy?.detail ?? fresh.data;
  const data = useMemo(() => whole && detailFor(audience, whole), [audience, whole]);

  const isNewToPhone = !known && fresh.isSuccess;
  useEffect(() => {
    if (isNewToPhone) void refreshCatalogue();
  }, [isNewToPhone]);

  return {
    monument: known ?? data?.monument,
    data,
    savedAt: fresh.isFetching ? undefined : copy?.savedAt,
    isOfOtherLanguage: Boolean(copy && copy.language !== language),
    lacksPremium: isEntitled && data?.isComplete === false,
    error: fresh.error,
    isFetching: fresh.isFetching || saved.isFetching,
    refetch: () => void fresh.refetch(),
  };
}
