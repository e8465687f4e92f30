import type { Monument } from '@castles/core/models/monument';
import type { Correction } from '../catalogue/corrections';
import { PRAGUE, rounded } from '../catalogue/czechia';
import { capitalised, displayName, otherThing, typeInName } from '../catalogue/names';
import { NearbyGrid } from '../catalogue/nearbyGrid';
import { isTwin, TWINS_WITHIN_M } from '../catalogue/sites';
import type { Report } from '../frame/report';
import { SourceError } from '../frame/sourceError';
import type { Place } from './facts';

export type CleanPlace = Omit<Monument, 'osmId' | 'heritageId' | 'cover' | 'updatedAt' | 'aliases' | 'fame'>;

const NO_MUNICIPALITY = /^((Vnitřní )?Město|Předměstí|Zámek|okres .*|správní obvod .*|)$/;
/** The only municipalities whose official names end in a numeral. */
const NUMBERED = /^(Horka|Radovesnice) I+$/;

/** The town of a quarter such as "Děčín IX-Bynov". A place with no usable locality is named after its town. */
function municipalityOf({ locality = '', region, label }: Place): string {
  if (region === PRAGUE.region) return PRAGUE.municipality;
  if (NO_MUNICIPALITY.test(locality)) return displayName(label, '');
  if (NUMBERED.test(locality)) return locality;
  return capitalised(
    locality.replace(/ ?- ?(Vnitřní Město|Město|město|Jih)$/, '').replace(/ ([IVX]+|\d+)(-.*)?$/, ''),
  );
}

function cleaned(place: Place, correction: Correction | undefined): CleanPlace {
  const { id, region, label, isTicketed, isRunByNpu, isNational } = place;
  const municipality = correction?.municipality ?? municipalityOf(place);
  const type = correction?.type ?? (typeInName(label) === 'ruin' ? 'ruin' : place.type);
  const unopened = type === 'ruin' ? 'ruin' : 'limited';
  return {
    id,
    name: correction?.name ?? displayName(label, municipality),
    type,
    condition: correction?.condition ?? (isTicketed || isRunByNpu ? 'accessible' : unopened),
    ...rounded({ lat: correction?.lat ?? place.lat, lon: correction?.lon ?? place.lon }),
    region,
    municipality,
    notable: correction?.notable ?? (isNational || isRunByNpu),
  };
}

function absorb(kept: CleanPlace, duplicate: CleanPlace, report: Report): void {
  kept.notable ||= duplicate.notable;
  if (duplicate.condition === 'accessible') kept.condition = 'accessible';
  report.note('Dropped: duplicate', `${duplicate.id} ${duplicate.name} is ${kept.id} ${kept.name}`);
}

/** Of duplicates the oldest Wikidata item stays: it is the one that maps and articles point at. */
const oldestFirst = (a: Place, b: Place): number => Number(a.id.slice(1)) - Number(b.id.slice(1));

export function cleanPlaces(places: Place[], corrections: Correction[], report: Report): CleanPlace[] {
  const correctionOf = new Map(corrections.map((correction) => [correction.id, correction]));
  const kept = new Map<string, CleanPlace>();
  const grid = new NearbyGrid<CleanPlace>();
  const merges: [CleanPlace, string][] = [];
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
    else if (twin) absorb(twin.place, clean, report);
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
    absorb(survivor, duplicate, report);
  }
  return [...kept.values()];
}
