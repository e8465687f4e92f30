import { isDateLike } from '../writtenDate';
import type { Header, HeadingKind } from './headings';
import { isTypeName, type PlaceMatcher } from './matchPlace';
import type { Table } from './table';

/** Which columns hold what. */
export type Columns = Record<'name' | 'id' | 'type' | 'town' | 'note' | 'tick' | DatePart, number[]>;
type DatePart = 'date' | 'year' | 'month' | 'day' | 'time';

const SAMPLE_ROWS = 60;

/** Headings decide where there are some that we know, and a column's content where there are none. */
export function findColumns(rows: Table, header: Header | undefined, matcher: PlaceMatcher): Columns {
  const sample = rows.filter(({ cells }) => cells.filter(Boolean).length > 1).slice(0, SAMPLE_ROWS);
  const width = Math.max(header?.kinds.length ?? 0, ...sample.map(({ cells }) => cells.length));
  const all = Array.from({ length: width }, (_, column) => column);
  const valuesOf = (column: number): string[] => sample.flatMap(({ cells }) => cells[column] || []);
  const mostly = (test: (value: string) => boolean) => (column: number) =>
    2 * valuesOf(column).filter(test).length > valuesOf(column).length;

  const taken = new Set<number>();
  function take(isWanted: (column: number) => boolean, most = Infinity): number[] {
    const columns = all.filter((column) => !taken.has(column) && isWanted(column)).slice(0, most);
    for (const column of columns) taken.add(column);
    return columns;
  }
  const headed = (kind: HeadingKind) => (column: number) => header?.kinds[column] === kind;
  const holdsDates = mostly(isDateLike);

  const columns: Columns = {
    // "Den" and "Měsíc" may each hold a whole date, and "Navštíveno" only a tick.
    date: take(
      (column) =>
        headed('date')(column) ||
        ((['visited', 'day', 'month', 'time'] as const).some((kind) => headed(kind)(column)) &&
          holdsDates(column)),
    ),
    year: take(headed('year')),
    month: take(headed('month')),
    day: take(headed('day')),
    time: take(headed('time')),
    tick: take((column) => headed('visited')(column) && valuesOf(column).length > 0),
    id: take(headed('id')),
    note: take(headed('note')),
    type: take((column) => headed('type')(column) || (!header && mostly(isTypeName)(column))),
    town: take(headed('town')),
    name: [],
  };
  if (columns.date.length + columns.year.length === 0) columns.date = take(holdsDates, 1);

  // Many chateaux bear their town's name, so the column of names is the one that finds the better known places.
  const fameOf = (column: number): number =>
    valuesOf(column).reduce((sum, name) => {
      const { monument } = matcher.match({ name, towns: [] });
      return monument ? sum + 50 + monument.fame : sum;
    }, 0);
  const hasWords = mostly((value) => /\p{L}{2}/u.test(value));
  const contenders = [headed('name'), headed('place'), hasWords]
    .map((test) => all.filter((column) => !taken.has(column) && test(column)))
    .find((found) => found.length > 0);
  const [name] = (contenders ?? columns.town).sort((a, b) => fameOf(b) - fameOf(a));
  if (name !== undefined) {
    columns.name = [name];
    taken.add(name);
  }

  columns.town.push(...take((column) => headed('place')(column) || mostly(matcher.isTown)(column)));
  return columns;
}
