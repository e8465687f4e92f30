import { latSchema, lonSchema } from '@castles/core/models/primitives';
import { z } from 'zod';
import type { PoliteHttp } from '../frame/politeHttp';
import { checkShape, parseJson, SourceError, TransientError } from '../frame/sourceError';

const MAX_CONTINUATIONS = 200;
const PASSING_ERRORS = /^(maxlag|ratelimited|readonly|internal_api_error)/;

const titled = z.array(z.object({ title: z.string() }));
const renamed = z.array(z.object({ from: z.string(), to: z.string() })).default([]);

export const pageSchema = z.object({
  title: z.string(),
  ns: z.number().optional(),
  pageid: z.number().optional(),
  coordinates: z.array(z.object({ lat: latSchema, lon: lonSchema })).optional(),
  pageprops: z.object({ wikibase_item: z.string().optional() }).optional(),
  langlinks: z.array(z.object({ lang: z.string(), title: z.string() })).optional(),
  extract: z.string().optional(),
  pageimage: z.string().optional(),
  images: titled.optional(),
  imageinfo: z
    .array(
      z.object({
        url: z.string().optional(),
        thumburl: z.string().optional(),
        // PHP writes an empty map as a list.
        extmetadata: z.record(z.string(), z.object({ value: z.unknown() })).catch({}),
      }),
    )
    .optional(),
});
export type WikiPage = z.infer<typeof pageSchema>;

const replySchema = z.object({
  error: z.object({ code: z.string(), info: z.string().default('') }).optional(),
  continue: z.record(z.string(), z.coerce.string()).optional(),
  query: z
    .object({ pages: z.array(pageSchema).default([]), normalized: renamed, redirects: renamed })
    .prefault({}),
});
type Reply = z.infer<typeof replySchema>;
type Parameters = Record<string, string>;

/** "File:A.jpg" and "Soubor:A.jpg" are both "A.jpg". */
export const withoutNamespace = (title: string): string => title.slice(title.indexOf(':') + 1);

/** The `query` action of one wiki's API. */
export class MediaWiki {
  constructor(
    private readonly http: PoliteHttp,
    private readonly url: string,
  ) {}

  private ask(parameters: Parameters): Promise<Reply> {
    const origin = `The reply of ${new URL(this.url).host}`;
    const all = { action: 'query', format: 'json', formatversion: '2', maxlag: '5', ...parameters };
    return this.http.request({
      // Fifty long titles do not fit in an address.
      ...(parameters.titles
        ? { url: this.url, form: all }
        : { url: `${this.url}?${new URLSearchParams(all)}` }),
      parse(text) {
        const reply = checkShape(replySchema, parseJson(text, origin), origin);
        if (!reply.error) return reply;
        const message = `${origin} is the error ${reply.error.code}: ${reply.error.info}`;
        throw PASSING_ERRORS.test(reply.error.code) ? new TransientError(message) : new SourceError(message);
      },
    });
  }

  /** Follows `continue` to the end. A page's properties may arrive spread over several replies. */
  private async askAll(
    parameters: Parameters,
  ): Promise<{ pages: Map<string, WikiPage>; moves: Map<string, string> }> {
    const pages = new Map<string, WikiPage>();
    const moves = new Map<string, string>();
    let next: Parameters | undefined = {};
    for (let count = 0; next; count++) {
      if (count === MAX_CONTINUATIONS) throw new SourceError(`${this.url} never ends its reply`);
      const reply = await this.ask({ ...parameters, ...next });
      for (const { from, to } of [...reply.query.normalized, ...reply.query.redirects]) moves.set(from, to);
      for (const page of reply.query.pages) {
        const known = pages.get(page.title);
        pages.set(page.title, {
          ...page,
          ...known,
          langlinks: [...(known?.langlinks ?? []), ...(page.langlinks ?? [])],
          images: [...(known?.images ?? []), ...(page.images ?? [])],
        });
      }
      // `iistart` leads to a file's older versions.
      next = reply.continue?.iistart ? undefined : reply.continue;
    }
    return { pages, moves };
  }

  async members(category: string, kinds: string): Promise<WikiPage[]> {
    const generator = { generator: 'categorymembers', gcmtitle: category, gcmtype: kinds, gcmlimit: 'max' };
    return [...(await this.askAll(generator)).pages.values()];
  }

  /** Only the first `limit` files, with `properties`. */
  async firstFiles(category: string, limit: number, properties: Parameters): Promise<WikiPage[]> {
    const generator = {
      generator: 'categorymembers',
      gcmtitle: category,
      gcmtype: 'file',
      gcmlimit: `${limit}`,
    };
    return (await this.ask({ ...generator, ...properties })).query.pages;
  }

  /** The pages that exist, under the titles by which they were asked for. */
  async pages(
    titles: Iterable<string>,
    { batchSize, properties, onBatch }: { batchSize: number; properties: Parameters; onBatch: Counter },
  ): Promise<Map<string, WikiPage>> {
    const wanted = [...new Set(titles)].filter((title) => title && !title.includes('|')).sort();
    const found = new Map<string, WikiPage>();
    for (let start = 0; start < wanted.length; start += batchSize) {
      onBatch(start, wanted.length);
      const batch = wanted.slice(start, start + batchSize);
      const { pages, moves } = await this.askAll({ ...properties, redirects: '1', titles: batch.join('|') });
      for (const title of batch) {
        const normalized = moves.get(title) ?? title;
        const page = pages.get(moves.get(normalized) ?? normalized);
        if (page?.pageid) found.set(title, page);
      }
    }
    return found;
  }
}

export type Counter = (done: number, total: number) => void;
