import type { Sql } from '@/services/database/sqlDatabase';

export interface ClockCheck {
  /** What must be added to the phone's clock to give the server's. */
  offsetMs: number;
  /** By the server's clock. */
  checkedAt: string;
}

let offsetMs = 0;

/** The phone's clock, corrected by what it was last found to be off. Use it for every time that is stored. */
export const trustedNow = (): Date => new Date(Date.now() + offsetMs);

/** Reads the last check, which `trustedNow` then follows. */
export async function loadClockCheck(db: Sql): Promise<ClockCheck | undefined> {
  const check = await db.first<ClockCheck>(
    'SELECT offset_ms AS offsetMs, checked_at AS checkedAt FROM server_clock',
  );
  offsetMs = check?.offsetMs ?? 0;
  return check;
}

export async function storeClockCheck(tx: Sql, check: ClockCheck): Promise<void> {
  await tx.run(
    'INSERT OR REPLACE INTO server_clock (only_row, offset_ms, checked_at) VALUES (1, ?, ?)',
    check.offsetMs,
    check.checkedAt,
  );
  offsetMs = check.offsetMs;
}
