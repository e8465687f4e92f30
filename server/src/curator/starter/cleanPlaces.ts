import { type Correction, correctedAccess } from '../catalogue/corrections';
import { PRAGUE, rounded } from '../catalogue/czechia';
import type { Entry } from '../catalogue/memory';
import {
  aliasesFrom,
  capitalised,
  displayName,
  otherThing,
  tellingWords,
  typeInName,
} from '../catalogue/names';
import { NearbyGrid } from '../catalogue/nearbyGrid';
import { isTwin, TWINS_WITHIN_M } from '../catalogue/sites';
import { articleTitleAt } from '../catalogue/wikiAddresses';
import type { Report } from '../frame/report';
import { SourceError } from '../frame/sourceError';
import type { PlaceFacts } from './facts';

export type CleanPlace = PlaceFacts &
  Pick<Entry, 'name' | 'aliases' | 'condition' | 'municipality' | 'district' | 'near' | 'notable'>;

export interface CleanPlaces {
  /** Those that no longer stand are among them, since a refresh must not add them as new. */
  places: CleanPlace[];
  /** The id of each duplicate's survivor. */
  mergedInto: Map<string, string>;
}

const NO_MUNICIPALITY = /^((Vnitřní )?Město|Předměstí|Zámek|okres .*|správní obvod .*|)$/;
/** The only municipalities whose official names end in a numeral. */
const NUMBERED = /^(Horka|Radovesnice) I+$/;

/** The town of a quarter such as "Děčín IX-Bynov". A place with no usable locality is named after its town. */
function municipalityOf({ locality = '', region, label }: PlaceFacts): string {
  if (region === PRAGUE.region) return PRAGUE.municipality;
  if (NO_MUNICIPALITY.test(locality)) return displayName(label, '');
  if (NUMBERED.test(locality)) return locality;
  return capitalised(
    locality.replace(/ ?- ?(Vnitřní Město|Město|město|Jih)$/, '').replace(/ ([IVX]+|\d+)(-.*)?$/, ''),
  );
}

/** Adds the labels that hold a word by which the place cannot be found yet. */
function addAliases(place: CleanPlace, labels: string[]): void {
  const known = tellingWords([place.name, place.municipality, ...place.aliases].join(' '));
  const news = labels.filter((label) => tellingWords(label).some((word) => !known.includes(word)));
  place.aliases = aliasesFrom(place.name, [...place.aliases, ...news]);
}

function cleaned(place: PlaceFacts, correction: Partial<Correction> = {}): CleanPlace {
  const { label, locality = '', isRunByNpu, isNational } = place;
  const municipality = correction.municipality ?? municipalityOf(place);
  const name = correction.name ?? displayName(label, municipality);
  const access = correctedAccess(place.access, correction);
  // A castle that anyone may walk into at any time has no roof.
  const isRuin = typeInName(label) === 'ruin' || (place.type === 'castle' && access === 'free');
  const type = correction.type ?? (isRuin ? 'ruin' : place.type);
  const unopened = type === 'ruin' ? 'ruin' : 'limited';
  // Tickets that turn out to be a neighbour's take their count of visitors with them.
  const { visitors, ...uncounted } = place.background;
  const clean: CleanPlace = {
    ...place,
    ...{ name, type, municipality, access, district: null, near: null },
    aliases: aliasesFrom(name, correction.aliases ?? []),
    condition: correction.condition ?? (access === 'ticketed' || isRunByNpu ? 'accessible' : unopened),
    ...rounded({ lat: correction.lat ?? place.lat, lon: correction.lon ?? place.lon }),
    notable: correction.notable ?? (isNational || isRunByNpu),
    background: access === place.access ? place.background : uncounted,
  };
  const quarter = place.region === PRAGUE.region && !locality.startsWith(PRAGUE.municipality) ? locality : '';
  addAliases(clean, [displayName(articleTitleAt(place.background.articles?.cs), ''), quarter]);
  return clean;
}

function absorb(kept: CleanPlace, duplicate: CleanPlace): void {
  for (const mark of ['notable', 'isNational', 'isRunByNpu'] as const) kept[mark] ||= duplicate[mark];
  if (duplicate.condition === 'accessible') kept.condition = 'accessible';
  kept.access = duplicate.access === 'ticketed' ? 'ticketed' : (kept.access ?? duplicate.access);
  kept.website ??= duplicate.website;
  kept.photo ??= duplicate.photo;
  kept.background = { ...duplicate.background, ...kept.background };
  addAliases(kept, [duplicate.name]);
}

/** Of duplicates the oldest Wikidata item stays: it is the one that maps and articles point at. */
const oldestFirst = (a: PlaceFacts, b: PlaceFacts): number => Number(a.id.slice(1)) - Number(b.id.slice(1));

export function cleanPlaces(places: PlaceFacts[], corrections: Correction[], report: Report): CleanPlaces {
  const correctionOf = new Map(corrections.map((correction) => [correction.id, correction]));
  const kept = new Map<string, CleanPlace>();
  const grid = new NearbyGrid<CleanPlace>();
  const merges: [CleanPlace, string][] = [];
  const mergedInto = new Map<string, string>();
  function merge(survivor: CleanPlace, duplicate: CleanPlace): void {
    absorb(survivor, duplicate);
    mergedInto.set(duplicate.id, survivor.id);
    report.note('Dropped: duplicate', `${duplicate.id} ${duplicate.name} is ${survivor.id} ${survivor.name}`);
  }
  for (const place of places.toSorted(oldestFirst)) {
    const correction = correctionOf.get(place.id);
    const clean = cleaned(place, correction);
    const thing = correction?.name ? undefined : otherThing(clean.name);
    const twin = grid
      .within(clean, TWINS_WITHIN_M)
      .find(({ place: other }) => other.name === clean.name && isTwin(other, clean));
    const item = `${place.id} ${place.label}`;
    if (correction?.mergedInto) merges.push([clean, correction.mergedInto]);
    else if (correction?.retired) report.note(`Dropped: ${correction.note ?? 'by a correction'}`, item);
    else if (thing) report.note(`Dropped: ${thing}`, item);
    else if (!clean.name) report.note('Dropped: no name', item);
    else if (twin) merge(twin.place, clean);
    else if (kept.has(clean.id)) throw new SourceError(`${clean.id} stands for two different places`);
    else {
      if (clean.name !== place.label) report.note('Renamed', `${item} → ${clean.name}`);
      kept.set(clean.id, clean);
      grid.add(clean);
    }
  }
  for (const [duplicate, id] of merges) {
    const survivor = kept.get(id);
    if (!survivor) throw new SourceError(`${duplicate.id} is merged into ${id}, which is not in the starter`);
    merge(survivor, duplicate);
  }
  return { places: [...kept.values()], mergedInto };
}
