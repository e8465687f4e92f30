import type { AccessKind, Background } from '@castles/core/models/background';
import type { Credit } from '@castles/core/models/credit';
import type { Condition, MonumentType } from '@castles/core/models/monument';
import type { MonumentRow } from '../../db/schema/catalogue';
import { OSM_CREDIT } from '../clients/overpass';
import { type Correction, correctedAccess } from './corrections';
import { PRAGUE, rounded } from './czechia';
import type { Entry } from './memory';
import { aliasesFrom } from './names';
import { isRuin, otherNamesOf, visitingOf } from './osmTags';
import type { Site } from './sites';
import type { Locator } from './whereabouts';
import { articleAddress } from './wikiAddresses';

export interface Described {
  id: string;
  site: Site;
  /** Oldest first. */
  corrections: Correction[];
  before: MonumentRow | undefined;
}

/** Wikipedia counts it among those that are gone, and neither the map nor the tickets show anything left. */
export function hasVanished({ article, elements, type, starter }: Site): boolean {
  const isLeft =
    elements.length > 0 || [type, article?.type].includes('ruin') || starter?.condition === 'accessible';
  return !!article?.hasVanished && !isLeft;
}

function typeOfSite({ starter, elements, article, type }: Site): MonumentType {
  if (elements[0] && isRuin(elements[0].tags)) return 'ruin';
  return starter?.type ?? article?.type ?? type;
}

function conditionOf({ starter, elements, article }: Site, type: MonumentType): Condition {
  const signs = elements.map(({ tags }) => visitingOf(tags));
  if (starter?.condition === 'accessible' || signs.some((each) => each.isOpen)) return 'accessible';
  const wasClosed = starter?.condition === 'ruin' && starter.type !== 'ruin';
  const isClosed = wasClosed || article?.hasVanished || signs.some((each) => each.isClosed);
  return type === 'ruin' || isClosed ? 'ruin' : 'limited';
}

function accessOf({ starter, elements }: Site, type: MonumentType): AccessKind | null {
  const signs = elements.map(({ tags }) => visitingOf(tags));
  const admission = signs.find((each) => each.admission)?.admission;
  if (admission && admission !== 'no') return 'ticketed';
  if (signs.some((each) => each.isClosed)) return null;
  if (!admission) return starter?.access ?? null;
  // A building that charges nothing may still be locked.
  return type === 'ruin' ? 'free' : null;
}

function backgroundOf({ starter, article }: Site): Background {
  if (!article) return starter?.background ?? {};
  const { title, englishTitle } = article;
  const articles = {
    cs: articleAddress('cs', title),
    ...(englishTitle && { en: articleAddress('en', englishTitle) }),
  };
  return { ...starter?.background, articles };
}

const labelsOf = ({ starter, elements, article }: Site): string[] => [
  ...(starter?.aliases ?? []),
  article?.englishTitle ?? '',
  article?.germanTitle ?? '',
  ...elements.flatMap(({ tags }) => otherNamesOf(tags)),
];

function practical(
  field: 'openingHours' | 'admission' | 'website',
  { site, corrections }: Described,
): [string, Credit] | [null, null] {
  const correction = corrections.findLast((each) => each[field]);
  if (correction?.[field]) return [correction[field], correction.credit];
  for (const { id, tags } of site.elements) {
    const value = visitingOf(tags)[field];
    if (value) return [value, { ...OSM_CREDIT, sourceUrl: `https://www.openstreetmap.org/${id}` }];
  }
  const { website, websiteCredit } = site.starter ?? {};
  return field === 'website' && website && websiteCredit ? [website, websiteCredit] : [null, null];
}

/** A site's entry, or the reason why a new site gets none. */
export function describeSite(described: Described, locate: Locator, hasReadOsm: boolean): Entry | string {
  const { id, site, before } = described;
  const { starter, elements } = site;
  const corrected = Object.assign({}, ...described.corrections) as Partial<Correction>;
  const position = rounded({ lat: corrected.lat ?? site.lat, lon: corrected.lon ?? site.lon });
  const uncorrected = locate.official(site);
  const official = corrected.lat === undefined ? uncorrected : locate.official(position);
  if (official.region === null && !starter) return 'abroad';
  const known = starter ?? before;
  const region = official.region ?? uncorrected.region ?? known?.region ?? locate.likelyRegion(position);
  if (!region) return 'abroad, or too near a border to place without RÚIAN';
  const tags = elements[0]?.tags;
  const addressed =
    region === PRAGUE.region ? PRAGUE.municipality : (tags?.['addr:city'] ?? tags?.['addr:place']);
  const municipality =
    official.municipality ?? uncorrected.municipality ?? starter?.municipality ?? addressed;
  const name = corrected.name ?? site.name;
  const type = corrected.type ?? typeOfSite(site);
  const [openingHours, openingHoursCredit] = practical('openingHours', described);
  const [admission, admissionCredit] = practical('admission', described);
  const [website, websiteCredit] = practical('website', described);
  return {
    id,
    osmId: elements[0]?.id ?? (hasReadOsm ? null : (starter?.osmId ?? null)),
    name,
    aliases: aliasesFrom(name, [...(corrected.aliases ?? []), ...labelsOf(site)]),
    type,
    condition: corrected.condition ?? conditionOf(site, type),
    ...position,
    region,
    municipality: corrected.municipality ?? municipality ?? before?.municipality ?? '',
    notable: corrected.notable ?? starter?.notable ?? false,
    district: null,
    near: null,
    fame: starter?.fame ?? 0,
    access: correctedAccess(accessOf(site, type), corrected),
    background: backgroundOf(site),
    heritageId: starter?.heritageId ?? null,
    ...{ openingHours, openingHoursCredit, admission, admissionCredit, website, websiteCredit },
    retired: corrected.retired ?? (!!starter?.retired || hasVanished(site)),
    mergedInto: null,
  };
}
