import type { CatalogueChanges } from './api/catalogue';
import type { Cover, Monument, RetiredMonument } from './models/monument';

type Row = [
  id: string,
  name: string,
  municipality: string,
  lat: number,
  lon: number,
  fame: number,
  traits: number,
  cover?: [id: string, credit: number],
];

/** The catalogue at under half of its size: a row names what many monuments share by its place in a table. */
export interface PackedCatalogue {
  version: string;
  traits: Omit<Monument, 'id' | 'name' | 'municipality' | 'lat' | 'lon' | 'fame' | 'cover'>[];
  credits: Omit<Cover, 'id'>[];
  rows: Row[];
  retired: RetiredMonument[];
}

/** Gives a function that finds a value's place in `table`, and adds one that is new. */
function placesIn<Value>(table: Value[]): (value: Value) => number {
  const places = new Map<string, number>();
  return (value) => {
    const key = JSON.stringify(value);
    const place = places.get(key) ?? table.push(value) - 1;
    places.set(key, place);
    return place;
  };
}

export function packCatalogue({ version, monuments, retired }: CatalogueChanges): PackedCatalogue {
  const packed: PackedCatalogue = { version, traits: [], credits: [], rows: [], retired };
  const traitsAt = placesIn(packed.traits);
  const creditAt = placesIn(packed.credits);
  for (const { id, name, municipality, lat, lon, fame, cover, ...traits } of monuments) {
    const row: Row = [id, name, municipality, lat, lon, fame, traitsAt(traits)];
    if (cover) {
      const { id: coverId, ...credit } = cover;
      row.push([coverId, creditAt(credit)]);
    }
    packed.rows.push(row);
  }
  return packed;
}

export function unpackCatalogue({
  version,
  traits,
  credits,
  rows,
  retired,
}: PackedCatalogue): CatalogueChanges {
  const monuments = rows.map(([id, name, municipality, lat, lon, fame, at, cover]): Monument => ({
    id,
    name,
    municipality,
    lat,
    lon,
    fame,
    cover: cover ? { id: cover[0], ...credits[cover[1]]! } : null,
    ...traits[at]!,
  }));
  return { version, monuments, retired };
}
