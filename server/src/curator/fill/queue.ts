import { desc, isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { fillProgress } from '../../db/schema/curator';
import type { Entry } from '../catalogue/memory';
import type { JobContext } from '../frame/job';

/** A source that fails this many steps in a row is down, and is left alone until the next run. */
const FAILURES_IN_A_ROW = 3;

export const bestKnownFirst = (a: Entry, b: Entry): number => b.fame - a.fame || (a.id < b.id ? -1 : 1);

/** The monuments that somebody has opened, the latest first. */
export async function readOpened(db: Database): Promise<string[]> {
  const { id, openedAt } = fillProgress;
  const rows = await db.select({ id }).from(fillProgress).where(isNotNull(openedAt)).orderBy(desc(openedAt));
  return rows.map((row) => row.id);
}

export interface Step {
  name: string;
  run(): Promise<void>;
}

/** A step that fails is reported, and does not hold up those behind it. */
export async function workThrough(
  steps: AsyncIterable<Step>,
  { report, progress }: JobContext,
): Promise<void> {
  let failures = 0;
  for await (const { name, run } of steps) {
    progress(name);
    const isDone = await report.attempt(name, () => run().then(() => true));
    failures = isDone ? 0 : failures + 1;
    if (failures === FAILURES_IN_A_ROW) return;
  }
}
