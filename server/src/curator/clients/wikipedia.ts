import type { Position } from '@castles/core/geo';
import type { MonumentType } from '@castles/core/models/monument';
import type { Language } from '@castles/core/models/primitives';
import { oneLine } from '../catalogue/names';
import type { PoliteHttp } from '../frame/politeHttp';
import { SourceError } from '../frame/sourceError';
import { type Counter, MediaWiki, type WikiPage, withoutNamespace } from './mediaWiki';

const ROOTS: Record<string, MonumentType> = {
  'Kategorie:Hrady v Česku': 'castle',
  'Kategorie:Zámky v Česku': 'chateau',
  'Kategorie:Zříceniny hradů v Česku': 'ruin',
};
/** A set of monuments. One monument's own category, such as "Pražský hrad", holds its churches and towers. */
const SET_OF_MONUMENTS = /^(Hrady|Zámky|Zříceniny)( |$)| (hrady|zámky|zámečky|zříceniny)( |$)/;
/** A map tag sometimes leads to the village of the same name. */
const ABOUT_A_VILLAGE = /^.{0,200}? (je|jsou) (\S+ )?(obec|obcí|vesnice|ves|město|městys|část|osada)[ ,.]/;
const CATEGORY_NAMESPACE = 14;
/** The most introductions that one reply holds. */
const BATCH_SIZE = 20;
const LONGEST_TEXT = 6000;
const INTRODUCTION = { exintro: '1', explaintext: '1', exlimit: 'max' };

/** A Czech article, without its text. */
export interface Article {
  pageId: number;
  title: string;
  englishTitle?: string;
  germanTitle?: string;
  wikidata?: string;
  position?: Position;
  /** Absent for an article that only a map tag led to. */
  type?: MonumentType;
  hasVanished?: boolean;
  /** File names, the lead image first. */
  images: string[];
}

export interface Introduction {
  language: Language;
  title: string;
  body: string;
}

export interface WikipediaReading {
  articles: Article[];
  /** By the Czech article's page id. */
  introductions: Map<number, Introduction[]>;
}

type Marks = Pick<Article, 'type' | 'hasVanished'>;

async function walkCategories(wiki: MediaWiki, onCategory: Counter): Promise<Map<string, Marks>> {
  const marks = new Map<string, Marks>();
  // A Map's iterator reaches what is added on the way, and a category that loops back is not added again.
  const categories = new Map(Object.entries(ROOTS));
  let done = 0;
  for (const [category, inherited] of categories) {
    onCategory(done++, categories.size);
    const name = withoutNamespace(category);
    const type = /zříceniny/i.test(name) ? 'ruin' : /zámky|zámečky/i.test(name) ? 'chateau' : inherited;
    for (const { title, ns } of await wiki.members(category, 'page|subcat')) {
      if (ns === CATEGORY_NAMESPACE) {
        if (SET_OF_MONUMENTS.test(withoutNamespace(title)) && !categories.has(title))
          categories.set(title, type);
      } else if (ns === 0 && !title.startsWith('Seznam ')) {
        const known = marks.get(title);
        const types = [type, known?.type];
        marks.set(title, {
          type: (['ruin', 'chateau', 'castle'] as const).find((each) => types.includes(each)),
          hasVanished: known?.hasVanished || name.startsWith('Zaniklé'),
        });
      }
    }
  }
  if (marks.size === 0) throw new SourceError(`No article was found under ${Object.keys(ROOTS).join(', ')}`);
  return marks;
}

export function introductionOf(page: WikiPage | undefined, language: Language): Introduction[] {
  const paragraphs = (page?.extract ?? '').split('\n').map(oneLine).filter(Boolean);
  let length = 0;
  const body = paragraphs.filter((text, index) => (length += text.length) <= LONGEST_TEXT || index === 0);
  return page && body.length > 0 ? [{ language, title: page.title, body: body.join('\n') }] : [];
}

/** Empty where there is none, or only a section of some other article. */
const titleIn = (language: string, { langlinks }: WikiPage): string =>
  langlinks?.find(({ lang, title }) => lang === language && !title.includes('#'))?.title ?? '';

function articleOf(page: WikiPage, english: WikiPage | undefined, marks: Marks | undefined): Article {
  const images = (page.images ?? []).map(({ title }) => withoutNamespace(title));
  return {
    pageId: page.pageid ?? 0,
    title: page.title,
    englishTitle: english?.title,
    germanTitle: titleIn('de', page) || undefined,
    wikidata: page.pageprops?.wikibase_item,
    position: page.coordinates?.[0],
    ...marks,
    images: [page.pageimage?.replaceAll('_', ' ') ?? '', ...images].filter((name) => /\.jpe?g$/i.test(name)),
  };
}

export interface WikipediaClient {
  /** The articles in the categories of castles, chateaux and ruins, and those of `furtherTitles`. */
  everything(furtherTitles: string[]): Promise<WikipediaReading>;
  articles(titles: string[]): Promise<WikipediaReading>;
}

/** `url` has `{language}` in it. */
export function wikipediaClient(
  http: PoliteHttp,
  url: string,
  counter: (what: string) => Counter,
): WikipediaClient {
  const wikiIn = (language: Language): MediaWiki => new MediaWiki(http, url.replace('{language}', language));

  async function read(titles: string[], marks = new Map<string, Marks>()): Promise<WikipediaReading> {
    const pages = await wikiIn('cs').pages([...marks.keys(), ...titles], {
      batchSize: BATCH_SIZE,
      onBatch: counter('Czech articles'),
      properties: {
        prop: 'coordinates|pageprops|langlinks|pageimages|images|extracts',
        ...{ colimit: 'max', ppprop: 'wikibase_item', lllimit: 'max', piprop: 'name', imlimit: 'max' },
        ...INTRODUCTION,
      },
    });
    const distinct = [...new Map([...pages.values()].map((page) => [page.pageid, page])).values()].filter(
      ({ title, extract = '' }) => marks.has(title) || !ABOUT_A_VILLAGE.test(extract),
    );
    const english = await wikiIn('en').pages(
      distinct.map((page) => titleIn('en', page)),
      {
        batchSize: BATCH_SIZE,
        onBatch: counter('English articles'),
        properties: { prop: 'pageprops|extracts', ppprop: 'wikibase_item', ...INTRODUCTION },
      },
    );
    const reading: WikipediaReading = { articles: [], introductions: new Map() };
    for (const page of distinct) {
      // An English title often redirects to the village, which is another item.
      const linked = english.get(titleIn('en', page));
      const twin = linked?.pageprops?.wikibase_item === page.pageprops?.wikibase_item ? linked : undefined;
      // A categorised redirect leads to some other subject, so marks go by the page's own title.
      const article = articleOf(page, twin, marks.get(page.title));
      reading.articles.push(article);
      reading.introductions.set(article.pageId, [
        ...introductionOf(page, 'cs'),
        ...introductionOf(twin, 'en'),
      ]);
    }
    reading.articles.sort((a, b) => a.pageId - b.pageId);
    return reading;
  }

  return {
    everything: async (furtherTitles) =>
      read(furtherTitles, await walkCategories(wikiIn('cs'), counter('Wikipedia categories'))),
    articles: (titles) => read(titles),
  };
}
