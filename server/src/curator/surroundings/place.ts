import type { Position } from '@castles/core/geo';
import type { Credit } from '@castles/core/models/credit';
import type { PoiFacts, PoiKind } from '@castles/core/models/poi';
import { parseOpeningHours } from '@castles/core/openingHours/parse';

/** One record of one source: a platform, a piece of a car park, a viewpoint. */
export interface Place extends Position, PoiFacts {
  /** `node/1` or `way/1` for OpenStreetMap, the same in every reply; `gtfs/…` for a feed; `starter/…`. */
  ref: string;
  kind: PoiKind;
  name: string;
  /** The name that timetables use, where it differs. */
  alias?: string;
}

export interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** What a source says, as last imported. */
export interface PlaceSource {
  id: string;
  credit: Credit;
  places: Place[];
  /** Elements that it saw and that are of no use, so that an older source does not bring them back. */
  ruledOut: string[];
  /** When its data was current, as ISO 8601. Of two sources with one element, the later counts. */
  asOf: string;
  /**
   * Where it is complete. A live query knows its boxes. A saved reply is judged by where its places lie.
   * A feed lists one operator's stops, so it never shows that there are none.
   */
  coverage: Box[] | 'whereItsPlacesLie' | 'nowhere';
}

/** Records that are one place on the ground. The first stands for it on the map. */
export type Group = [Place, ...Place[]];

export function originOf({ ref }: Place): 'feed' | 'starter' | 'map' {
  if (ref.startsWith('gtfs/')) return 'feed';
  return ref.startsWith('starter/') ? 'starter' : 'map';
}

export const isStarterSource = ({ places: [first] }: PlaceSource): boolean =>
  !!first && originOf(first) === 'starter';

/** Its hours name dates, so it may be shut for a part of the year. */
export const isSeasonal = ({ openingHours }: PoiFacts): boolean =>
  !!openingHours && !!parseOpeningHours(openingHours)?.rules.some(({ dates }) => dates.length > 0);

/** Timetables write "Lety,,Karlštejnská". A decimal comma, as in "rozcestí (1,0 km)", stays. */
export function tidyName(name = ''): string {
  return name
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/ ?,[ ,]*/g, (comma, at: number, text: string) =>
      /^\d,\d$/.test(text.slice(at - 1, at + 2)) ? comma : ', ',
    )
    .replace(/^, |, $/g, '')
    .trim();
}
