import { type PoiFacts, STOP_MODES, type StopMode } from '@castles/core/models/poi';
import { fold } from '@castles/core/text';
import type { OsmElement } from '../clients/overpass';
import {
  type Access,
  accessOf,
  hoursLessClosures,
  hoursWhenAdmitted,
  tagForCars,
  valuesOf,
} from './accessTags';
import { type Place, tidyName } from './place';

type Tags = OsmElement['tags'];
type Reading = Pick<Place, 'kind' | 'alias'> & PoiFacts;

const isSet = (tag: string | undefined): boolean => tag !== undefined && tag !== 'no';

const OUT_OF_USE = ['disused', 'abandoned', 'construction', 'proposed', 'razed', 'demolished'];

function isOutOfUse(tags: Tags): boolean {
  return OUT_OF_USE.some((state) => isSet(tags[state])) || /^(off|closed)$/.test(tags.opening_hours ?? '');
}

/** Mappers often leave `access` out where the kind of car park or its name says it. */
function impliedParkingAccess(tags: Tags): Access {
  const name = fold(tags.name ?? '');
  if (['garage_boxes', 'carports', 'sheds'].includes(tags.parking ?? '')) return 'barred';
  if (/\b(zamestnan|rezident|soukrom|mitarbeiter|privat)/.test(name)) return 'barred';
  return /\b(zakaznik|pro hosty|gaste|kunden)/.test(name) ? 'customers' : 'open';
}

function isForOtherVehicles(tags: Tags): boolean {
  const isReserved = ['hgv', 'bus', 'tourist_bus', 'coach', 'motorcycle', 'taxi'].some(
    (vehicle) => tags[vehicle] === 'designated',
  );
  return isReserved && tags.motorcar === undefined;
}

const countOf = (tag: string | undefined): number | undefined =>
  tag !== undefined && /^\d{1,5}$/.test(tag) ? Number(tag) : undefined;

function feeOf(tags: Tags): PoiFacts['fee'] {
  if (tags['fee:conditional']) return 'sometimes';
  if (tags.fee === 'yes' || tags.fee === 'no') return tags.fee;
  if (tags.fee === 'interval' || /\d:\d\d|\b(Mo|Sa|Su|Apr|May|Jun|Jul)\b/.test(tags.fee ?? ''))
    return 'sometimes';
  return tags.charge && tags.fee === undefined && /[1-9]/.test(tags.charge) ? 'yes' : undefined;
}

const MINUTES_IN: Record<string, number> = { m: 1, h: 60, d: 1440 };

function maxStayOf(tags: Tags): number | undefined {
  const [, amount, unit] =
    /^(\d{1,3}(?:\.\d)?) ?(min|minutes?|h|hours?|days?)$/.exec(tags.maxstay ?? '') ?? [];
  if (!amount || !unit || tags['maxstay:conditional']) return undefined;
  return Math.round(Number(amount) * MINUTES_IN[unit.charAt(0)]!);
}

const LAYOUTS: Partial<Record<string, PoiFacts['layout']>> = {
  underground: 'garage',
  'multi-storey': 'garage',
  street_side: 'roadside',
  lane: 'roadside',
  layby: 'roadside',
  on_kerb: 'roadside',
  half_on_kerb: 'roadside',
  shoulder: 'roadside',
};

function readParking(tags: Tags): Reading | undefined {
  const access = accessOf(tagForCars(tags)) ?? impliedParkingAccess(tags);
  // "access=private, motorcar=yes" says which vehicles fit, far more often than that anyone may come.
  const isBarred = access === 'barred' || ['private', 'permit'].includes(tags.access ?? '');
  const capacity = countOf(tags.capacity);
  const openingHours = isBarred ? hoursWhenAdmitted(tags) : hoursLessClosures(tags);
  if ((isBarred && !openingHours) || capacity === 0 || isForOtherVehicles(tags)) return undefined;
  const disabled = tags['capacity:disabled'];
  return {
    kind: 'parking',
    fee: feeOf(tags),
    charge: tags.charge,
    capacity,
    disabledSpaces: disabled === 'yes' || (disabled === 'no' ? 0 : countOf(disabled)),
    customersOnly: access === 'customers' || accessOf(tags.access) === 'customers' || undefined,
    layout: LAYOUTS[tags.parking ?? ''],
    maxStayMinutes: maxStayOf(tags),
    openingHours,
  };
}

function modesOf(tags: Tags): StopMode[] {
  const isStation = tags.railway === 'station' || tags.railway === 'halt';
  const isMetro = tags.station === 'subway' || tags.subway === 'yes';
  const isOtherRail = ['light_rail', 'tram'].includes(tags.station ?? '');
  const isBusStop = tags.highway === 'bus_stop' || tags.amenity === 'bus_station';
  const serves: Record<StopMode, boolean> = {
    train: tags.train === 'yes' || (isStation && !isMetro && !isOtherRail && tags.train !== 'no'),
    metro: isMetro,
    tram: tags.railway === 'tram_stop' || tags.tram === 'yes' || (isStation && isOtherRail),
    bus: tags.bus === 'yes' || tags.trolleybus === 'yes' || (isBusStop && tags.bus !== 'no'),
  };
  return STOP_MODES.filter((mode) => serves[mode]);
}

function carriesNoVisitors(tags: Tags): boolean {
  return (
    ['miniature', 'funicular', 'freight'].includes(tags.station ?? '') ||
    ['industrial', 'freight', 'military', 'leisure'].includes(tags.usage ?? '') ||
    tags.passenger === 'no' ||
    accessOf(tags.access) === 'barred'
  );
}

/** A platform's own number or letter is no part of its stop's name. */
const PLATFORM_LABEL =
  /(^|[ ,]+)(\((\d{1,2}|[A-Z])\)|(stanoviště|nástupiště|st\.|nást\.) ?(č\. ?)?\d{1,2})$|^\w{1,2}$/;

function readStop(tags: Tags): Reading | undefined {
  const isStop =
    tags.highway === 'bus_stop' ||
    tags.amenity === 'bus_station' ||
    ['station', 'halt', 'tram_stop'].includes(tags.railway ?? '');
  // A closed stop often keeps its `public_transport` tag, and a railway's platform outlives its trains.
  const isPartOfStop =
    valuesOf(tags.public_transport).some((part) => ['platform', 'stop_position', 'station'].includes(part)) &&
    tags.train !== 'yes' &&
    !Object.keys(tags).some((key) =>
      /^(disused|abandoned|was|construction|proposed):(highway|railway)$/.test(key),
    );
  const isEntrance = tags.entrance !== undefined || tags.railway?.endsWith('entrance');
  const modes = modesOf(tags);
  if (!(isStop || isPartOfStop) || isEntrance || modes.length === 0 || carriesNoVisitors(tags))
    return undefined;
  return { kind: 'stop', modes, alias: tidyName(tags.official_name) || undefined };
}

function read(tags: Tags): Reading | undefined {
  if (isOutOfUse(tags)) return undefined;
  if (tags.amenity === 'parking') return readParking(tags);
  if (tags.tourism !== 'viewpoint') return readStop(tags);
  const isAMonument = tags.historic === 'castle' || tags.ruins === 'castle';
  return isAMonument || accessOf(tags.foot ?? tags.access) === 'barred' ? undefined : { kind: 'viewpoint' };
}

/** The car park, stop or viewpoint that an OpenStreetMap element is, if a visitor can use it. */
export function placeFromOsm({ id: ref, lat, lon, tags }: OsmElement): Place | undefined {
  const reading = read(tags);
  if (!reading) return undefined;
  const name = tidyName(tags.name);
  return {
    ref,
    lat,
    lon,
    name: reading.kind === 'stop' ? name.replace(PLATFORM_LABEL, '') : name,
    ...reading,
  };
}
