import { inArray } from 'drizzle-orm';
import { photos, textBlocks } from '../../db/schema/catalogue';
import { fillProgress } from '../../db/schema/curator';
import { upsertRows } from '../../db/upsertRows';
import { readSettings } from '../../settings';
import type { Assembled } from '../catalogue/assemble';
import { descriptionsOf, fetchGalleries } from '../catalogue/galleries';
import type { Entry, Stored } from '../catalogue/memory';
import { sourceSettings } from '../catalogue/readings';
import { saveGalleries } from '../catalogue/save';
import type { Site } from '../catalogue/sites';
import { articleTitleAt } from '../catalogue/wikiAddresses';
import { commonsClient } from '../clients/commons';
import type { Counter } from '../clients/mediaWiki';
import { type Article, wikipediaClient } from '../clients/wikipedia';
import { ACCEPT_LOSSES, type JobContext } from '../frame/job';
import { isSuspiciousLoss } from '../frame/losses';
import { SourceError } from '../frame/sourceError';
import { bestKnownFirst, readOpened, type Step } from './queue';

/** As many introductions as one reply of Wikipedia holds. */
const MONUMENTS_A_STEP = 20;

const counter = (): Counter => () => undefined;

type Known = Assembled & Pick<Stored, 'covers'>;

/** A title may have come to mean something else, so an article counts only if it is the monument's own item. */
function withArticle(site: Site, articles: Article[]): Site {
  const isOwn = ({ pageId, wikidata }: Article): boolean =>
    pageId === site.article?.pageId || (!!wikidata && wikidata === site.wikidata);
  return { ...site, article: articles.find(isOwn) ?? site.article };
}

async function fill(
  monuments: Entry[],
  { sites, memory, covers }: Known,
  context: JobContext,
): Promise<void> {
  const { db, env, http, now, options, report, write } = context;
  const { WIKIPEDIA_URL, COMMONS_URL } = readSettings(sourceSettings, env);
  const titles = monuments.map(({ background }) => articleTitleAt(background.articles?.cs));
  const reading = await wikipediaClient(http, WIKIPEDIA_URL, counter).articles(titles);
  const ids = monuments.map(({ id }) => id);
  const these: Assembled = { memory, entries: new Map(), sites: new Map() };
  for (const entry of monuments) {
    const site = sites.get(entry.id);
    these.entries.set(entry.id, entry);
    if (site) these.sites.set(entry.id, withArticle(site, reading.articles));
  }
  await write((tx) => upsertRows(tx, textBlocks, descriptionsOf(these, reading)));

  const gallery = await fetchGalleries(commonsClient(http, COMMONS_URL), these, covers, { report, counter });
  const had = await db.$count(photos, inArray(photos.monumentId, ids));
  // One monument may well lose its only photo.
  if (isSuspiciousLoss(had, gallery.length || 1) && !options[ACCEPT_LOSSES]) {
    throw new SourceError(
      `Commons has ${gallery.length} photos where there were ${had}. If the loss is real, add --${ACCEPT_LOSSES}.`,
    );
  }
  await write(async (tx) => {
    await saveGalleries(tx, ids, gallery, context);
    await upsertRows(
      tx,
      fillProgress,
      ids.map((id) => ({ id, filledAt: now() })),
    );
  });
}

/** Fetches the descriptions and galleries that have not been asked for since `freshSince`. */
export async function* articleSteps(
  known: Known,
  freshSince: Date,
  context: JobContext,
): AsyncGenerator<Step> {
  const progress = await context.db.select().from(fillProgress);
  const fresh = new Set(
    progress.filter(({ filledAt }) => filledAt && filledAt > freshSince).map(({ id }) => id),
  );
  const due = [...known.entries.values()].filter(({ id }) => !fresh.has(id));
  const waiting = new Map(due.sort(bestKnownFirst).map((entry) => [entry.id, entry]));
  while (waiting.size > 0) {
    const opened = (await readOpened(context.db)).flatMap((id) => waiting.get(id) ?? []);
    const next = (opened.length > 0 ? opened : [...waiting.values()]).slice(0, MONUMENTS_A_STEP);
    for (const { id } of next) waiting.delete(id);
    yield {
      name: `Descriptions and galleries from ${next[0]?.name} on (${waiting.size} more to come)`,
      run: () => fill(next, known, context),
    };
  }
}
