import type { Position } from '@castles/core/geo';
import { type Region, REGIONS } from '@castles/core/models/monument';
import { fold } from '@castles/core/text';
import { decimalCell } from '../frame/cells';

const BOX = { south: 48.5, north: 51.1, west: 12, east: 18.9 };

export const PRAGUE = { region: 'Hlavní město Praha', municipality: 'Praha' } as const;

export function mayLieInCzechia({ lat, lon }: Position): boolean {
  return lat >= BOX.south && lat <= BOX.north && lon >= BOX.west && lon <= BOX.east;
}

export const latCell = decimalCell(BOX.south, BOX.north);
export const lonCell = decimalCell(BOX.west, BOX.east);

/** To about a metre. More digits would only make the catalogue larger. */
export function rounded({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}

const regionKey = (name: string): string => fold(name).replace(/\b(kraj|hlavni mesto|hl m)\b| /g, '');
const REGIONS_BY_KEY = new Map(REGIONS.map((region) => [regionKey(region), region]));

/** Also knows "Vysočina" and "Hl. m. Praha". */
export const regionNamed = (name: string): Region | undefined => REGIONS_BY_KEY.get(regionKey(name));
