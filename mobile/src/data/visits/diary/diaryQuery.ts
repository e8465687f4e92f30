import type { Owner } from '@/data/session/owner';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import type { Sql } from '@/services/database/sqlDatabase';
import { QueryRoot } from '@/services/query/queryClient';

/** A read of the current user's diary, which is repeated whenever the diary changes. */
export function diaryQuery<Data>(
  key: readonly unknown[],
  read: (db: Sql, owner: Owner) => Promise<Data>,
): { queryKey: readonly unknown[]; queryFn: () => Promise<Data> } {
  return { queryKey: [QueryRoot.visits, ...key], queryFn: () => read(phoneDatabase, currentOwner()) };
}
