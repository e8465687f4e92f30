import { useQuery } from '@tanstack/react-query';
import { phoneDatabase } from '../../../services/database/phoneDatabase';
import { QueryRoot } from '../../../services/query/queryClient';
import { currentOwner } from '../../../services/session/sessionStore';

const NONE: ReadonlyMap<string, string> = new Map();

/** The time of the last visit to each visited monument, by its id. */
export function useVisited(): ReadonlyMap<string, string> {
  const { data } = useQuery({
    queryKey: [QueryRoot.visits, 'visited'],
    async queryFn() {
      const rows = await phoneDatabase.all<{ id: string; at: string }>(
        'SELECT monument_id AS id, max(visited_at) AS at FROM visits WHERE owner = ? AND deleted = 0 GROUP BY 1',
        currentOwner(),
      );
      return new Map(rows.map(({ id, at }) => [id, at]));
    },
  });
  return data ?? NONE;
}
