import { SourceError } from './sourceError';

const EXAMPLES_SHOWN = 5;

/** What one job did, as lists of items under headings such as "Added" or "Dropped: no licence". */
export class Report {
  readonly lists = new Map<string, string[]>();
  /** Each makes the command exit with 1, after the rest of the work is done. */
  readonly failures: string[] = [];

  note(heading: string, item: string): void {
    const list = this.lists.get(heading) ?? [];
    this.lists.set(heading, list);
    list.push(item);
  }

  fail(message: string): void {
    this.failures.push(message);
  }

  /** Reads one source. If that fails it is reported and the result is undefined: keep its old data. */
  async attempt<Result>(source: string, read: () => Result | Promise<Result>): Promise<Result | undefined> {
    try {
      return await read();
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      this.fail(`${source} failed, and its old data is kept: ${error.message}`);
      return undefined;
    }
  }

  lines(inFull: boolean): string[] {
    const lists = [...this.lists].sort(([a], [b]) => (a < b ? -1 : 1));
    const notes = lists.flatMap(([heading, items]) => {
      const shown = inFull ? items : items.slice(0, EXAMPLES_SHOWN);
      const more = items.length - shown.length;
      return [
        `${heading}: ${items.length}`,
        ...shown.map((item) => `  ${item}`),
        ...(more > 0 ? [`  and ${more} more (--verbose lists them)`] : []),
      ];
    });
    return [...notes, ...this.failures.map((message) => `Error: ${message}`)];
  }
}
