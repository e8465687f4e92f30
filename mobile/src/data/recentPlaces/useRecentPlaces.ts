import type { Monument } from '@castles/core/models/monument';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { logError } from '@/services/errors/logError';
import { QueryRoot } from '@/services/query/queryClient';
import { readAgain } from '@/services/query/readAgain';
import { addRecentPlace, readRecentPlaceIds } from './recentPlaceStore';

const RECENT_KEY = [QueryRoot.phone, 'recentPlaces'];

/** The places that were last opened from Search, the latest first. */
export function useRecentPlaces(): Monument[] {
  const { byId } = useCatalogue();
  const { data } = useQuery({
    queryKey: RECENT_KEY,
    queryFn: () => readRecentPlaceIds(phoneDatabase, currentOwner()),
  });
  return useMemo(() => [...new Set(data?.flatMap((id) => byId(id) ?? []))], [data, byId]);
}

export function rememberPlace(monumentId: string): void {
  const owner = currentOwner();
  phoneDatabase
    .transaction((tx) => addRecentPlace(tx, owner, monumentId))
    .then(() => readAgain(RECENT_KEY))
    .catch((error: unknown) => logError('recent places', error));
}
