import { PAGE_SIZE } from '@castles/core/api/paging';
import { type Column, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

// A page starts after a time and an id, not at an offset, so that new rows neither repeat nor skip any.

export function beyond(
  after: string | undefined,
  time: SQLWrapper,
  side: '<' | '>',
  id: Column,
): SQL | undefined {
  if (!after) return undefined;
  const [ms, lastId] = after.split('.');
  const at = sql`${new Date(Number(ms)).toISOString()}::timestamptz`;
  const past = sql.raw(side);
  return sql`(${time} ${past}= ${at} and (${time} ${past} ${at} or ${id}::text ${past} ${lastId}))`;
}

/** `read` is asked for one row more than a page, which tells whether another follows. */
export async function readPage<Row extends { id: string }>(
  read: (limit: number) => Promise<Row[]>,
  timeOf: (row: Row) => Date | null,
  size = PAGE_SIZE,
): Promise<{ rows: Row[]; next: string | null }> {
  const rows = await read(size + 1);
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { rows: rows.slice(0, size), next: last ? `${Number(timeOf(last))}.${last.id}` : null };
}
