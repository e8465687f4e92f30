import type { Monument } from '@castles/core/models/monument';
import { pragueDay } from '@castles/core/pragueTime';
import { useQuery } from '@tanstack/react-query';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { currentOwner } from '@/data/session/sessionStore';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { readCheckInsOfDay } from '@/data/visits/diary/diaryStore';
import type { LocalVisit } from '@/data/visits/visitStore';
import { checkInAt } from '../services/recordVisit.service';

/** Finds today's GPS visit to a monument. Its users render on every fix, which carries them over midnight. */
export function useTodaysCheckIn(): (monument: Monument) => LocalVisit | undefined {
  const catalogue = useCatalogue();
  const now = new Date();
  const { data = [] } = useQuery({
    queryKey: [QueryRoot.visits, 'checkIns', pragueDay(now)],
    queryFn: () => readCheckInsOfDay(phoneDatabase, currentOwner(), now),
  });
  return (monument) => checkInAt(monument, data, catalogue);
}
