import { getTime } from '@castles/core/api/sync';
import { MINUTE_MS } from '@castles/core/durations';
import { mapFields, utcStamp } from '@castles/core/sync/versions';
import type { Owner } from '@/data/session/owner';
import { type ClockCheck, loadClockCheck, storeClockCheck, trustedNow } from '@/data/sync/trustedTime';
import type { SyncRun } from '@/data/sync/types';
import { CallFailure } from '@/services/api/failure';
import { emitAppEvent } from '@/services/appEvents';
import type { Sql } from '@/services/database/sqlDatabase';
import { hasSyncState, readVisits, reviseVisits } from './visitStore';

const CHECK_EVERY_MS = 10 * MINUTE_MS;
/** A reply may take this long, so a smaller difference between the clocks proves nothing. */
const PRECISION_MS = 10_000;
const IS_UNCHECKED = `${hasSyncState('pending')} AND id IN (SELECT visit_id FROM unchecked_times)`;

const msBetween = (earlier: string, later: string): number => Date.parse(later) - Date.parse(earlier);

/** Moves the check-ins that were made after the clock changed, which it did between the last check and this one. */
async function correctTimes(
  tx: Sql,
  owner: Owner,
  last: ClockCheck | undefined,
  next: ClockCheck,
): Promise<number> {
  const errorMs = next.offsetMs - (last?.offsetMs ?? 0);
  if (Math.abs(errorMs) < MINUTE_MS) return 0;
  const corrected = (time: string): string => utcStamp(Date.parse(time) + errorMs);
  const latest = utcStamp(Date.parse(next.checkedAt) + PRECISION_MS);
  const isPossible = (time: string): boolean => time >= (last?.checkedAt ?? '') && time <= latest;
  // Where both times are possible, the check that is nearer in time is the better witness.
  const standsAsRecorded = (time: string): boolean =>
    last !== undefined &&
    isPossible(time) &&
    msBetween(last.checkedAt, time) <= msBetween(corrected(time), next.checkedAt);

  const wrong = (await readVisits(tx, owner, `AND ${IS_UNCHECKED}`)).filter(
    ({ visitedAt }) => isPossible(corrected(visitedAt)) && !standsAsRecorded(visitedAt),
  );
  return reviseVisits(
    tx,
    owner,
    wrong.map(({ id }) => id),
    (visit) =>
      mapFields(visit, ({ name, type }) => {
        const value = visit[name];
        return type === 'instant' && typeof value === 'string' ? corrected(value) : value;
      }),
  );
}

function ownersOfUnchecked(db: Sql): Promise<{ owner: Owner }[]> {
  return db.all(`SELECT DISTINCT owner FROM visits WHERE ${IS_UNCHECKED}`);
}

async function askServer({ call }: SyncRun, isNeeded: boolean): Promise<ClockCheck | undefined> {
  try {
    const { now } = await call(getTime, { timeoutMs: PRECISION_MS });
    const offsetMs = Date.parse(now) - Date.now();
    return { offsetMs: Math.abs(offsetMs) > PRECISION_MS ? offsetMs : 0, checkedAt: now };
  } catch (error) {
    // Without an answer the last offset stands, and the next pass asks again.
    if (error instanceof CallFailure && !(isNeeded && error.isTemporary)) return undefined;
    throw error;
  }
}

/** Compares the phone's clock with the server's: now and then, and before a check-in is sent and its time is final. */
export async function checkClock(run: SyncRun): Promise<void> {
  const { db, signal } = run;
  const known = await loadClockCheck(db);
  const isRecent = known && Math.abs(trustedNow().getTime() - Date.parse(known.checkedAt)) < CHECK_EVERY_MS;
  const isNeeded = (await ownersOfUnchecked(db)).length > 0;
  if (isRecent && !isNeeded) return;

  const check = await askServer(run, isNeeded);
  if (!check || signal.aborted) return;
  const correctedCount = await db.transaction(async (tx) => {
    let count = 0;
    for (const { owner } of await ownersOfUnchecked(tx)) count += await correctTimes(tx, owner, known, check);
    await tx.run('DELETE FROM unchecked_times');
    await storeClockCheck(tx, check);
    return count;
  });
  if (correctedCount > 0) emitAppEvent('diaryChanged', undefined);
}
