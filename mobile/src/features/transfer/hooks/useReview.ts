import type { HeldDiary } from '@castles/core/transfer/archive/planRestore';
import { indexDiary, review, type ReviewRow, type Standing, tickedIn } from '@castles/core/transfer/review';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useWithPremium } from '@/data/plan/useAccess';
import { importSaving } from '../services/onDemand';
import type { FoundVisits } from '../services/pendingImport';
import { type LongWork, useLongWork } from './useLongWork';

const GROUPS = ['doubtful', 'notFound', 'matched', 'lacksPhotos', 'inDiary'] as const;
type ReviewGroup = (typeof GROUPS)[number];

const GROUP_OF: Record<Standing, ReviewGroup> = {
  new: 'matched',
  similar: 'doubtful',
  needsDate: 'doubtful',
  needsChoice: 'doubtful',
  notFound: 'notFound',
  lacksPhotos: 'lacksPhotos',
  inDiary: 'inDiary',
};

export type ReviewItem = ReviewRow | { group: ReviewGroup; count: number };

interface Review {
  source: string;
  /** The rows under their groups' headings, those that need the user first. */
  items: ReviewItem[];
  tickedCount: number;
  newVisitCount: number;
  /** Neither ticked nor in the diary. */
  leftOutCount: number;
  /** Sorts the rows into their groups afresh. */
  regroup: () => void;
  work: LongWork;
  save: () => void;
}

export function useReview(found: FoundVisits, diary: HeldDiary): Review {
  const { t } = useTranslation('transfer');
  const catalogue = useCatalogue();
  const work = useLongWork();
  const index = useMemo(() => indexDiary(diary, catalogue), [diary, catalogue]);
  const rows = useMemo(() => review(found.findings, index), [found.findings, index]);

  // A row stays where it is once it is settled, so that the list does not move under the thumb.
  const [groups, setGroups] = useState<ReviewGroup[]>();
  if (!groups) setGroups(rows.map(({ standing }) => GROUP_OF[standing]));
  const items = useMemo(
    () =>
      GROUPS.flatMap((group) => {
        const members = rows.filter((row) => groups?.[row.index] === group);
        return members.length > 0 ? [{ group, count: members.length }, ...members] : [];
      }),
    [rows, groups],
  );

  const { origin, files } = found;
  const source = files.length === 1 ? files[0]!.name : t(`source.${origin}`, { count: files.length });
  const ticked = tickedIn(rows);
  const save = useWithPremium(`import:${found.id}`, 'manualVisits', () =>
    work.run((progress) => importSaving().saveFindings(found, ticked, source, progress)),
  );
  return {
    source,
    items,
    tickedCount: ticked.length,
    newVisitCount: ticked.filter(({ visitId }) => !visitId).length,
    leftOutCount: rows.filter(({ isTicked, standing }) => !isTicked && standing !== 'inDiary').length,
    regroup: () => setGroups(undefined),
    work,
    save,
  };
}
