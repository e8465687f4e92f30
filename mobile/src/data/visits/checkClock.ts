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
const PRECISION_MS = 5000;

/** Moves the check-ins that cannot have happened when the clock said, between the last check and this one. */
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

  const clause = `AND ${hasSyncState('pending')} AND id IN (SELECT visit_id FROM unchecked_times)`;
  const wrong = (await readVisits(tx, owner, clause)).filter(
    ({ visitedAt }) => isPossible(corrected(visitedAt)) && !(last && isPossible(visitedAt)),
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

async function askServer({ call }: SyncRun): Promise<ClockCheck | undefined> {
  try {
    const { now } = await call(getTime, { timeoutMs: PRECISION_MS });
    const offsetMs = Date.parse(now) - Date.now();
    return { offsetMs: Math.abs(offsetMs) > PRECISION_MS ? offsetMs : 0, checkedAt: now };
  } catch (error) {
    // Without an answer the last offset stands, and the next pass asks again.
    if (error instanceof CallFailure) return undefined;
    throw error;
  }
}

/** Compares the phone's clock with the server's: now and then, and before a check-in is sent and its time is final. */
export async function checkClock(run: SyncRun): Promise<void> {
  const { db, owner, signal } = run;
  const known = await loadClockCheck(db);
  const isRecent = known && Math.abs(trustedNow().getTime() - Date.parse(known.checkedAt)) < CHECK_EVERY_MS;
  if (isRecent && !(await db.first('SELECT 1 FROM unchecked_times LIMIT 1'))) return;

  const check = await askServer(run);
  if (!check || signal.aborted) return;
  const correctedCount = await db.transaction(async (tx) => {
    const count = await correctTimes(tx, owner, known, check);
    await tx.run('DELETE FROM unchecked_times');
    await storeClockCheck(tx, check);
    return count;
  });
  if (correctedCount > 0) emitAppEvent('diaryChanged', undefined);
}
