import { distanceM } from '@castles/core/geo';
import type { MonumentRow } from '../../db/schema/catalogue';
import type { Memory } from './memory';
import { nameKey } from './names';
import { NearbyGrid } from './nearbyGrid';
import { SAME_ID_M, SAME_NAME_M, type Site } from './sites';

export interface Identities {
  sites: Map<string, Site>;
  /** Monuments whose elements and articles have all gone over to another. */
  mergedInto: Map<string, string>;
  links: Memory['links'];
}

const keysOf = ({ elements, article }: Site): string[] => [
  ...elements.map(({ id }) => `osm/${id}`),
  ...(article ? [`wiki/${article.pageId}`] : []),
];

/** Gives each site the id that it had before, however it is mapped now, and a new site a new id. */
export function identify(
  found: Site[],
  rows: Map<string, MonumentRow>,
  oldLinks: Memory['links'],
): Identities {
  const sites = new Map<string, Site>();
  for (const site of found) if (site.starter) sites.set(site.starter.id, site);
  const earlier = new NearbyGrid([...rows.values()].filter(({ id }) => !sites.has(id)));
  const linkedTo = (site: Site): string[] => keysOf(site).flatMap((key) => oldLinks[key] ?? []);

  /** From the surest sign to the least; each is tried for all sites before the next. */
  const signs: ((site: Site) => (string | undefined)[])[] = [
    (site) => linkedTo(site).sort((a, b) => Number(b === site.wikidata) - Number(a === site.wikidata)),
    (site) =>
      earlier.within(site, SAME_ID_M).flatMap(({ place }) => (place.id === site.wikidata ? place.id : [])),
    (site) =>
      earlier
        .within(site, SAME_NAME_M)
        .filter(({ place }) => !place.mergedInto && nameKey(place.name) === nameKey(site.name))
        .map(({ place }) => place.id),
    (site) =>
      [site.wikidata, ...keysOf(site).map((key) => key.replaceAll('/', '-'))].filter(
        (id) => !rows.has(id ?? ''),
      ),
    // The element's own id was given to a monument that it no longer belongs to.
    (site) => [`${keysOf(site)[0]?.replaceAll('/', '-')}-${rows.size}`],
  ];
  let nameless = found.filter((site) => !site.starter);
  for (const sign of signs) {
    nameless = nameless.filter((site) => {
      const id = sign(site).find((each) => each && !sites.has(each));
      if (id) sites.set(id, site);
      return !id;
    });
  }

  const links = { ...oldLinks };
  const mergedInto = new Map<string, string>();
  for (const [id, site] of sites) {
    for (const oldId of linkedTo(site)) {
      const old = rows.get(oldId);
      if (old && !sites.has(oldId) && distanceM(old, site) <= SAME_ID_M) mergedInto.set(oldId, id);
    }
    for (const key of keysOf(site)) links[key] = id;
  }
  return { sites, mergedInto, links };
}
