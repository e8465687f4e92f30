import { distanceM, type Position } from '@castles/core/geo';
import type { MonumentType } from '@castles/core/models/monument';
import type { OsmElement } from '../clients/overpass';
import type { Article } from '../clients/wikipedia';
import type { Report } from '../frame/report';
import type { Correction } from './corrections';
import { mayLieInCzechia, rounded } from './czechia';
import type { Entry, Memory } from './memory';
import { displayName, nameKey, otherThing } from './names';
import { NearbyGrid } from './nearbyGrid';
import { articleTitleOf, isTownPalace, labelOf, nameOf, typeOf } from './osmTags';

/** A Wikidata id on a map element farther off than this was put there by mistake. */
export const SAME_ID_M = 1000;
export const SAME_NAME_M = 300;
/** A castle and a chateau of one name are one building only if they are this near. */
const SAME_NAME_OTHER_TYPE_M = 60;
const SAME_BUILDING_M = 30;
export const TWINS_WITHIN_M = 100;
/** Within this, what has no article of its own is a wing, a tower or a gate. */
const SAME_GROUNDS_M = 150;

/** One place on the ground, with all that the sources have of it. */
export interface Site extends Position {
  name: string;
  type: MonumentType;
  wikidata?: string;
  starter?: Entry;
  /** The best first. */
  elements: OsmElement[];
  article?: Article;
}

const wikidataOf = (text = ''): string | undefined => (/^Q\d{1,15}$/.test(text) ? text : undefined);

/** Whether two of one name are one building, though each has a Wikidata item. Nearness alone proves nothing. */
export function isTwin(a: Pick<Site, 'lat' | 'lon' | 'type'>, b: typeof a): boolean {
  return distanceM(a, b) <= (a.type === b.type ? TWINS_WITHIN_M : 15);
}

/** Outlines before points, and what has a Wikidata id before what has none. */
const rankOf = ({ id, tags }: OsmElement): number =>
  (tags.wikidata ? 0 : 2) + (id.startsWith('node') ? 1 : 0);

/** Gathers elements and articles into sites. The result depends on the memory alone, never on an earlier run. */
class SiteFinder {
  readonly sites: Site[] = [];
  private readonly grid = new NearbyGrid<Site>();
  private readonly byWikidata = new Map<string | undefined, Site>();

  constructor(private readonly report: Report) {}

  found(site: Site): void {
    this.sites.push(site);
    if (!site.starter?.mergedInto) this.grid.add(site);
    if (site.wikidata) this.byWikidata.set(site.wikidata, site);
  }

  alias(wikidata: string, id: string): void {
    const site = this.byWikidata.get(id);
    if (site && !this.byWikidata.has(wikidata)) this.byWikidata.set(wikidata, site);
  }

  private namesake(name: string, type: MonumentType | undefined, position: Position): Site | undefined {
    const key = nameKey(name);
    const namesakes = this.grid
      .within(position, SAME_NAME_M)
      .filter(({ place }) => nameKey(place.name) === key);
    const isAlike = (site: Site): boolean => !type || (site.type === 'chateau') === (type === 'chateau');
    const match =
      namesakes.find(({ place }) => isAlike(place)) ??
      namesakes.find((each) => each.distanceM <= SAME_NAME_OTHER_TYPE_M);
    return key ? match?.place : undefined;
  }

  /** Gives the element back, without what it wrongly claims, if its id does not settle where it belongs. */
  joinElementById(element: OsmElement): OsmElement | undefined {
    const site = this.byWikidata.get(element.tags.wikidata);
    if (!site) return element;
    const metres = Math.round(distanceM(site, element));
    const item = `${element.id} ${labelOf(element.tags)} is ${metres} m from ${site.wikidata} ${site.name}`;
    if (metres > SAME_ID_M) {
      this.report.note('To check: Wikidata id of a distant place, ignored', item);
      const { wikidata, wikipedia, wikimedia_commons, ...tags } = element.tags;
      return { ...element, tags };
    }
    if (metres > SAME_NAME_M) this.report.note('To check: positions differ', item);
    site.elements.push(element);
    return undefined;
  }

  /** Gives the reason if the element is left out. */
  placeElement(element: OsmElement): string | undefined {
    const { tags } = element;
    const title = articleTitleOf(tags);
    const name = nameOf(tags);
    const wikidata = wikidataOf(tags.wikidata);
    const [nearest] = this.grid.within(element, SAME_GROUNDS_M);
    const namesake = this.namesake(name, typeOf(tags), element);
    const isOtherItem =
      title &&
      namesake?.elements.some((each) => articleTitleOf(each.tags)) &&
      !isTwin(namesake, { ...element, type: typeOf(tags) ?? namesake.type });
    const isSameBuilding = nearest && nearest.distanceM <= SAME_BUILDING_M;
    const thing = isTownPalace(tags) ? 'a town palace' : otherThing(name);
    const site =
      (isOtherItem ? undefined : namesake) ??
      (isSameBuilding && nearest.place.elements.length === 0 ? nearest.place : undefined);
    if (site) {
      site.elements.push(element);
      if (wikidata && !this.byWikidata.has(wikidata)) this.byWikidata.set(wikidata, site);
      return undefined;
    }
    if (!name) return 'no name';
    if (thing) return thing;
    if (isSameBuilding || (nearest && !title)) return 'part of another monument';
    this.found({ ...rounded(element), name, type: typeOf(tags) ?? 'castle', wikidata, elements: [element] });
    return undefined;
  }

  /** An article is its item's own page, so its id needs no check of the distance. */
  joinArticleById(article: Article): boolean {
    const site = this.byWikidata.get(article.wikidata);
    // A map tag may lead to the village's article, so one from no category counts only for the site's own id.
    if (!site || (!article.type && site.wikidata !== article.wikidata)) return false;
    if (!site.article || site.wikidata === article.wikidata) site.article = article;
    return true;
  }

  placeArticle(article: Article, type: MonumentType): string | undefined {
    const { position, title, hasVanished } = article;
    const name = displayName(title, '');
    if (!position) return 'no position';
    if (!mayLieInCzechia(position)) return 'abroad';
    if (hasVanished && type !== 'ruin') return 'vanished';
    const thing = name ? otherThing(name) : 'no name';
    if (thing) return thing;
    const wikidata = wikidataOf(article.wikidata);
    const namesake = this.namesake(name, type, position);
    if (namesake && !namesake.article) {
      namesake.article = article;
      namesake.wikidata ??= wikidata;
    } else if (namesake && isTwin(namesake, { ...position, type })) return 'duplicate';
    else this.found({ ...rounded(position), name, type, wikidata, elements: [], article });
    return undefined;
  }
}

/** `exclusions` are the starter's corrections: what they dropped or merged must not come back as new. */
export function findSites(memory: Memory, exclusions: Correction[], report: Report): Site[] {
  const finder = new SiteFinder(report);
  const drop = (reason: string | undefined, item: string): void => {
    if (reason) report.note(`Dropped: ${reason}`, item);
  };
  for (const starter of memory.starter) {
    const { lat, lon, name, type, id } = starter;
    finder.found({ lat, lon, name, type, wikidata: wikidataOf(id), starter, elements: [] });
  }
  for (const { id, mergedInto } of exclusions) if (mergedInto) finder.alias(id, mergedInto);
  const excluded = new Map<string | undefined, string>(
    exclusions.flatMap(({ id, retired, note }) => (retired ? [[id, note ?? 'by a correction']] : [])),
  );

  const elementItem = ({ id, tags }: OsmElement): string => `${id} ${labelOf(tags)}`.trim();
  const elements = (memory.osm ?? []).toSorted((a, b) => rankOf(a) - rankOf(b));
  // Every id is settled before any name, so that a name cannot take a site from its own element.
  for (const element of elements.flatMap((each) => finder.joinElementById(each) ?? [])) {
    const loose = finder.joinElementById(element);
    if (loose) drop(excluded.get(loose.tags.wikidata) ?? finder.placeElement(loose), elementItem(loose));
  }
  for (const article of (memory.articles ?? []).filter((each) => !finder.joinArticleById(each))) {
    if (!article.type) continue;
    drop(excluded.get(article.wikidata) ?? finder.placeArticle(article, article.type), article.title);
  }
  return finder.sites;
}
