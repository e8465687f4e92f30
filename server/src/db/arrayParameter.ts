import { type SQL, sql } from 'drizzle-orm';

/** Holds no control character, so that JSON and PostgreSQL quote it alike. Text that a user typed is not plain. */
export type PlainValue = string | number | boolean | null | undefined;

/** The drivers write an array element by element, which takes several times as long. */
const arrayLiteral = (values: readonly PlainValue[]): string => `{${JSON.stringify(values).slice(1, -1)}}`;

/** A row for each value, from one parameter. */
export const eachOf = (values: readonly PlainValue[], type: string): SQL =>
  sql`unnest(${arrayLiteral(values)}::${sql.raw(type)}[])`;
