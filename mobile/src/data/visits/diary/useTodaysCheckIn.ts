import type { Monument } from '@castles/core/models/monument';
import { useQuery } from '@tanstack/react-query';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import type { LocalVisit } from '../visitStore';
import { diaryQuery } from './diaryQuery';
import { checkInAt, readCheckInsOfDay } from './diaryStore';
import { useToday } from './useToday';

/** Finds today's GPS visit to a monument. */
export function useTodaysCheckIn(): (monument: Monument) => LocalVisit | undefined {
  const catalogue = useCatalogue();
  const today = useToday();
  const { data = [] } = useQuery(
    diaryQuery(['checkIns', today], (db, owner) => readCheckInsOfDay(db, owner, today)),
  );
  return ({ id }) => checkInAt(id, data, catalogue);
}
