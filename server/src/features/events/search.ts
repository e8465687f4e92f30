import { HOUR_MS } from '@castles/core/durations';
import { czechRoot } from '@castles/core/search/czechRoot';
import { createMonumentSearch, type MonumentSearch } from '@castles/core/search/monumentSearch';
import { namingWordsOf, wordsOfQuery } from '@castles/core/search/query';
import { and, or, type SQL, sql } from 'drizzle-orm';
import { eachOf } from '../../db/arrayParameter';
import type { Database } from '../../db/database';
import { events } from '../../db/schema/events';
import { FROM_THE_START, readChanges } from '../catalogue/changes';
import { countEvents } from './queries';

const SHORTEST_STEM = 4;
const NOTHING = sql`false`;

/** A refresh makes many versions of the catalogue and changes few names, so the index goes by its age. */
const INDEX_LIFETIME_MS = HOUR_MS;

const lastBuilt = new WeakMap<Database, { atMs: number; search: MonumentSearch }>();

async function monumentSearchOf(db: Database, now: Date): Promise<MonumentSearch> {
  const built = lastBuilt.get(db);
  if (built && now.getTime() - built.atMs < INDEX_LIFETIME_MS) return built.search;
  const search = createMonumentSearch((await readChanges(db, FROM_THE_START)).monuments);
  lastBuilt.set(db, { atMs: now.getTime(), search });
  return search;
}

/** The start that a word shares with its other Czech forms: "prohlidky" gives "prohlid". */
function stemOf(word: string): string {
  let stem = czechRoot(word);
  while (!word.startsWith(stem)) stem = stem.slice(0, -1);
  return stem.length >= SHORTEST_STEM ? stem : word;
}

// A folded word has only letters and digits, so it cannot act as a pattern.
const hasWord = (word: string): SQL => sql`' ' || ${events.searchText} like ${`% ${stemOf(word)}%`}`;

/**
 * Events at the monuments that Search finds for a query, and those for which each naming word is in the text or
 * finds the monument. Near misses count only if nothing else matches.
 */
export async function matchingQuery(db: Database, now: Date, query: string): Promise<SQL> {
  const words = namingWordsOf(wordsOfQuery(query));
  if (words.length === 0) return NOTHING;
  const search = await monumentSearchOf(db, now);

  function matching(allowsNearMiss: boolean): SQL {
    const isAt = (name: string): SQL => {
      const { monuments, isNearMiss } = search(name);
      if (isNearMiss && !allowsNearMiss) return NOTHING;
      return sql`${events.monumentId} in (select ${eachOf(
        monuments.map(({ id }) => id),
        'text',
      )})`;
    };
    return sql`(${isAt(query)} or ${and(...words.map((word) => or(hasWord(word), isAt(word))))})`;
  }
  const exactly = matching(false);
  return (await countEvents(db, now, exactly)) > 0 ? exactly : matching(true);
}
