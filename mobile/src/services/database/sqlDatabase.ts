export type SqlValue = string | number | null;

/** The part of expo-sqlite that the app uses. Only its async calls persist in a browser. */
export interface SqlDriver {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

/** Write many rows in one statement through `json_each(?)`: each call costs a trip to another thread. */
export interface Sql {
  /** Outside a transaction, for reading only. */
  all<Row>(source: string, ...params: SqlValue[]): Promise<Row[]>;
  first<Row>(source: string, ...params: SqlValue[]): Promise<Row | undefined>;
  /** Gives the number of rows changed. */
  run(source: string, ...params: SqlValue[]): Promise<number>;
  script(source: string): Promise<void>;
}

export interface SqlDatabase extends Sql {
  /** All or nothing. Inside, use `tx` alone: the database itself waits for the transaction to end. */
  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
}

type WithDriver = <Result>(work: (driver: SqlDriver) => Promise<Result>) => Promise<Result>;

function statementsOn(withDriver: WithDriver, toRead = withDriver): Sql {
  const all: Sql['all'] = (source, ...params) => toRead((driver) => driver.getAllAsync(source, params));
  return {
    all,
    first: async <Row>(source: string, ...params: SqlValue[]) => (await all<Row>(source, ...params))[0],
    run: (source, ...params) => withDriver(async (driver) => (await driver.runAsync(source, params)).changes),
    script: (source) => withDriver((driver) => driver.execAsync(source)),
  };
}

/**
 * One connection, used in turn, so that nothing reads or joins another's open transaction. Reads that follow each other
 * share a turn, since most of a read's time is spent on the trip to another thread.
 */
export function sqlDatabase(connect: () => Promise<SqlDriver>): SqlDatabase {
  let lastWrite: Promise<unknown> = Promise.resolve();
  const reads = new Set<Promise<unknown>>();
  let connection: SqlDriver | undefined;

  const inTurn: WithDriver = (work) => {
    const result = Promise.allSettled([lastWrite, ...reads]).then(async () =>
      work((connection ??= await connect())),
    );
    lastWrite = result.catch(() => undefined);
    return result;
  };

  const besideOtherReads: WithDriver = (work) => {
    const driver = connection;
    if (!driver) return inTurn(work);
    const result = lastWrite.then(() => work(driver));
    reads.add(result);
    return result.finally(() => reads.delete(result));
  };

  return {
    ...statementsOn(inTurn, besideOtherReads),
    transaction: (work) =>
      inTurn(async (driver) => {
        await driver.execAsync('BEGIN IMMEDIATE');
        try {
          const result = await work(statementsOn((statement) => statement(driver)));
          await driver.execAsync('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and that error is the one to report.
          await driver.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
