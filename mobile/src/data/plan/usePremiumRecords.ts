import { useQuery } from '@tanstack/react-query';
import { useOwnLists } from '@/data/lists/useLists';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';

export type PremiumRecords = Record<'manualVisits' | 'photos' | 'lists', number>;

const COUNTS = `SELECT
  (SELECT count(*) FROM visits WHERE owner = ? AND deleted = 0 AND method = 'manual') AS manualVisits,
  (SELECT count(*) FROM visit_photos WHERE owner = ? AND deleted = 0) AS photos`;

/** How many records the user has of each kind that only Premium can make. Undefined until they are read. */
export function usePremiumRecords(): PremiumRecords | undefined {
  const lists = useOwnLists().data?.custom;
  const { data } = useQuery({
    queryKey: [QueryRoot.visits, 'premiumRecords'],
    queryFn: () => phoneDatabase.first<Omit<PremiumRecords, 'lists'>>(COUNTS, currentOwner(), currentOwner()),
  });
  return data && lists && { ...data, lists: lists.length };
}
