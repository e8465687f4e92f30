import { type HeldDiary, planRestore, type RestorePlan } from '@castles/core/transfer/archive/planRestore';
import type { Archive } from '@castles/core/transfer/archive/readArchive';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useAccess } from '@/data/plan/useAccess';
import { trustedNow } from '@/data/sync/trustedTime';
import { importSaving } from '../services/onDemand';
import { type LongWork, useLongWork } from './useLongWork';

export function useRestore(
  archive: Archive,
  diary: HeldDiary,
): { plan: RestorePlan; work: LongWork; restore: () => void } {
  const catalogue = useCatalogue();
  const { may } = useAccess();
  const hasPremium = may('manualVisits') && may('visitPhotos') && may('customLists');
  const work = useLongWork();
  const plan = useMemo(
    () => planRestore(archive, diary, { catalogue, hasPremium, now: trustedNow(), newId: randomUUID }),
    [archive, diary, catalogue, hasPremium],
  );
  return {
    plan,
    work,
    restore: () => work.run((progress) => importSaving().restoreArchive(archive, plan, progress)),
  };
}
