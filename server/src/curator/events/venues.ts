import { type Catalogue, indexCatalogue } from '@castles/core/catalogue';
import { nearestFirst } from '@castles/core/geo';
import type { Monument } from '@castles/core/models/monument';
import { createMonumentSearch, type MonumentSearch } from '@castles/core/search/monumentSearch';
import { createPlaceMatcher, type PlaceMatcher } from '@castles/core/transfer/sheets/matchPlace';
import type { MonumentRow } from '../../db/schema/catalogue';
import { publicMonument } from '../../features/catalogue/changes';
import { typeInName } from '../catalogue/names';
import { ListingError, type Place } from './listing';

/** How far from a monument an event may be: by its position alone, and when it also bears the name. */
const UNNAMED_REACH_M = 200;
const NAMED_REACH_M = 2000;

const partsOf = (text = ''): string[] => text.split(/[,;\n(]| [-–] /);

/** Finds the monument that an event belongs to. Of namesakes it takes only one that is clearly meant. */
export class Venues {
  private readonly ids: Map<string, string>;
  private readonly catalogue: Catalogue;
  private readonly search: MonumentSearch;
  private readonly matcher: PlaceMatcher;

  constructor(rows: MonumentRow[]) {
    this.ids = new Map(rows.map(({ id }) => [id.toLowerCase(), id]));
    this.catalogue = indexCatalogue(
      rows.filter(({ retired }) => !retired).map(publicMonument),
      rows
        .filter(({ retired }) => retired)
        .map((row) => ({ ...publicMonument(row), mergedInto: row.mergedInto })),
    );
    this.search = createMonumentSearch(this.catalogue.monuments);
    this.matcher = createPlaceMatcher(this.catalogue, this.search);
  }

  withId(id = ''): Monument | undefined {
    return this.catalogue.byId(this.ids.get(id.trim().toLowerCase()) ?? '');
  }

  /** By an id or a name, which the municipality may follow after a comma. */
  named(text: string): Monument {
    const [name = ''] = partsOf(text);
    const venue = this.withId(name) ?? this.choose(name, text);
    if (!venue) throw new ListingError(`no monument has the name or id "${text}"`);
    return venue;
  }

  at({ text = '', position }: Place): Monument | undefined {
    const parts = partsOf(text);
    if (position) {
      const named = parts.some(typeInName) ? parts.flatMap((part) => this.called(part)) : [];
      const [nearest] = [
        ...nearestFirst(named, position, NAMED_REACH_M),
        ...nearestFirst(this.catalogue.monuments, position, UNNAMED_REACH_M),
      ];
      return nearest?.place;
    }
    // A bare "Telč" is the town: only "Zámek Telč" is the monument.
    const name = parts.find((part) => typeInName(part) && this.called(part).length > 0);
    return name ? this.choose(name, text) : this.withId(text);
  }

  /** Nobody reviews a feed, so a part of a name or a mistyped one does not count. */
  private called(name: string): Monument[] {
    const { monuments, matchAt } = this.search(name);
    return monuments.filter((_, place) => matchAt(place) === 'exact');
  }

  private choose(name: string, text: string): Monument | undefined {
    const namesakes = this.called(name);
    if (namesakes.length < 2) return namesakes[0];
    const towns = partsOf(text.replace(name, '').replace(/\d+/g, '')).filter((part) => part.trim());
    const { monument } = this.matcher.match({ name, towns });
    if (monument) return monument;
    const choices = namesakes.map(({ id, type, municipality }) => `${id} (${type}, ${municipality})`);
    throw new ListingError(`"${text}" could be ${choices.join(' or ')}; give the id or the municipality`);
  }
}
