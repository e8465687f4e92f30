import { DIARY_LIMITS, type RejectionCode } from '@castles/core/api/sync';
import type { Change, Merge } from '@castles/core/sync/merge';
import { isTombstone, type StoredVisit } from '@castles/core/sync/storedVisit';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { diarySizes, visits } from '../../db/schema/visits';

export interface DiarySize {
  visits: number;
  textBytes: number;
}

/** A deletion lengthens its visit's history by less than this, and must work in a full account too. */
const DELETION_BYTES = 1000;

export async function readDiarySize(tx: Database, userId: string): Promise<DiarySize> {
  const [kept] = await tx.select().from(diarySizes).where(eq(diarySizes.userId, userId));
  if (kept) return kept;
  const [counted] = await tx
    .select({
      visits: sql<number>`count(*)::int`,
      textBytes: sql<number>`coalesce(sum(octet_length(concat(${visits.note}, ${visits.history}))), 0)::int`,
    })
    .from(visits)
    .where(eq(visits.userId, userId));
  return counted!;
}

function textBytesOf(visit: StoredVisit | undefined): number {
  return Buffer.byteLength((visit?.note ?? '') + (visit?.history ? JSON.stringify(visit.history) : ''));
}

/** The size once `written` has taken the place of those among `stored` that have the same ids. */
export function sizeAfter(
  size: DiarySize,
  written: readonly StoredVisit[],
  stored: readonly StoredVisit[],
): DiarySize {
  const storedById = new Map(stored.map((visit) => [visit.id, visit]));
  const sum = { visits: size.visits, textBytes: size.textBytes };
  for (const visit of written) {
    const before = storedById.get(visit.id);
    sum.visits += before ? 0 : 1;
    sum.textBytes += textBytesOf(visit) - textBytesOf(before);
  }
  return sum;
}

/** Rejects the changes that would take the account past a limit. `sameDays` holds the stored visits of their days. */
export function withinLimits(
  wanted: readonly Change[],
  size: DiarySize,
  sameDays: readonly StoredVisit[],
): Pick<Merge, 'changes' | 'rejected'> {
  let { visits: visitCount, textBytes } = size;
  const dayCounts = new Map<string | null, number>();
  const countOnDay = ({ dayKey }: StoredVisit): number => {
    const count = dayKey === null ? 0 : (dayCounts.get(dayKey) ?? 0) + 1;
    dayCounts.set(dayKey, count);
    return count;
  };
  sameDays.forEach(countOnDay);

  function limitPassedBy({ before, after }: Change): RejectionCode | null {
    const addedBytes = textBytesOf(after) - textBytesOf(before);
    const freeBytes = before && !before.deleted && after.deleted ? DELETION_BYTES : 0;
    if (addedBytes > freeBytes && textBytes + addedBytes > DIARY_LIMITS.textBytes) return 'account_full';
    if (!before && visitCount >= DIARY_LIMITS.visits) return 'account_full';
    if (!before && countOnDay(after) > DIARY_LIMITS.perMonumentAndDay) return 'day_full';
    visitCount += before ? 0 : 1;
    textBytes += addedBytes;
    return null;
  }

  const rejected: Merge['rejected'] = [];
  const changes = wanted.filter((change) => {
    const code = limitPassedBy(change);
    // A visit that was refused can still be deleted: the server simply goes on lacking it.
    if (code && (change.before || !isTombstone(change.after))) rejected.push({ id: change.sent.id, code });
    return !code;
  });
  return { changes, rejected };
}
