import { nearestFirst } from '@castles/core/geo';
import { fold } from '@castles/core/text';
import type { MonumentRow } from '../../db/schema/catalogue';
import { nameKey, typeInName } from '../catalogue/names';
import { ListingError, type Place } from './listing';

/** How far from a monument an event may be: by its position alone, and when it also bears the name. */
const UNNAMED_REACH_M = 200;
const NAMED_REACH_M = 2000;

const OWNER_WORDS = /\b(statni|narodni kulturni pamatka|nkp)\b/g;
const keyOf = (name: string): string => nameKey(fold(name).replace(OWNER_WORDS, ''));
const partsOf = (text = ''): string[] => text.split(/[,;\n(]| [-–] /);

/** Keeps those that pass, unless none does. */
function prefer(candidates: MonumentRow[], test: (monument: MonumentRow) => boolean): MonumentRow[] {
  const passing = candidates.filter(test);
  return passing.length > 0 ? passing : candidates;
}

/** Finds the monument that an event belongs to, and never guesses between namesakes. */
export class Venues {
  private readonly byId = new Map<string, MonumentRow>();
  private readonly byName = new Map<string, MonumentRow[]>();
  private readonly current: MonumentRow[];

  constructor(monuments: MonumentRow[]) {
    const rows = new Map(monuments.map((row) => [row.id, row]));
    for (const row of monuments) this.byId.set(row.id.toLowerCase(), rows.get(row.mergedInto ?? '') ?? row);
    this.current = monuments.filter(({ retired }) => !retired);
    for (const row of this.current) {
      const key = keyOf(row.name);
      if (key) this.byName.set(key, [...(this.byName.get(key) ?? []), row]);
    }
  }

  withId(id = ''): MonumentRow | undefined {
    return this.byId.get(id.trim().toLowerCase());
  }

  /** By an id or a name, which the municipality may follow after a comma. */
  named(text: string): MonumentRow {
    const [name = ''] = partsOf(text);
    const venue = this.withId(name) ?? this.choose(name, text);
    if (!venue) throw new ListingError(`no monument has the name or id "${text}"`);
    return venue;
  }

  at({ text = '', position }: Place): MonumentRow | undefined {
    const parts = partsOf(text);
    if (position) {
      const keys = parts.map(keyOf);
      const near = nearestFirst(this.current, position, NAMED_REACH_M);
      const namesake = parts.some(typeInName)
        ? near.find(({ place }) => keys.includes(keyOf(place.name)))
        : undefined;
      return (namesake ?? near.find(({ distanceM }) => distanceM <= UNNAMED_REACH_M))?.place;
    }
    // A bare "Telč" is the town: only "Zámek Telč" is the monument.
    const name = parts.find((part) => typeInName(part) && this.byName.has(keyOf(part)));
    return name ? this.choose(name, text) : this.withId(text);
  }

  private choose(name: string, text: string): MonumentRow | undefined {
    const rest = ` ${fold(text.replace(name, ''))} `;
    const namesakes = this.byName.get(keyOf(name)) ?? [];
    const inTown = prefer(namesakes, ({ municipality }) => rest.includes(` ${fold(municipality)} `));
    const [venue, ...others] = prefer(inTown, ({ type }) => type === typeInName(name));
    if (!venue || others.length === 0) return venue;
    const choices = [venue, ...others].map(
      ({ id, type, municipality }) => `${id} (${type}, ${municipality})`,
    );
    throw new ListingError(`"${text}" could be ${choices.join(' or ')}; give the id or the municipality`);
  }
}
