import { distanceM } from '@castles/core/geo';
import { isRailway, type PoiFacts, STOP_MODES } from '@castles/core/models/poi';
import { type Group, isSeasonal, type Place } from './place';
import { isSameStop, SAME_NAME_M } from './sameStop';

/** Sources give a piece's middle and not its outline, so "adjoining" is judged from that and its size. */
const ADJOINING_M = 40;
const SQUARE_METRES_PER_SPACE = 25;
const SAME_CAR_PARK_NAME_M = 150;
const SAME_VIEWPOINT_M = 40;

/** How far from its first piece a place can spread: strips along a street must not chain through a town. */
const SPREAD_M = { parking: 200, stop: SAME_NAME_M + 100, viewpoint: 100 };

const halfWidthM = ({ capacity = 0 }: Place): number => Math.sqrt(capacity * SQUARE_METRES_PER_SPACE) / 2;
const agree = <Fact>(a: Fact, b: Fact): boolean => !a || !b || a === b;

/** Whether two records could be of one place, leaving aside where they lie. */
function canBeOne(a: Place, b: Place): boolean {
  if (a.kind === 'stop') return true;
  return (
    agree(a.name, b.name) &&
    agree(a.fee, b.fee) &&
    (a.openingHours === b.openingHours || isSeasonal(a) === isSeasonal(b)) &&
    a.customersOnly === b.customersOnly &&
    (a.layout === 'garage') === (b.layout === 'garage')
  );
}

function adjoins(a: Place, b: Place): boolean {
  const apartM = distanceM(a, b);
  if (a.kind === 'stop') return isSameStop(a, b, apartM);
  if (a.kind === 'viewpoint') return apartM <= SAME_VIEWPOINT_M;
  if (a.name && a.name === b.name && apartM <= SAME_CAR_PARK_NAME_M) return true;
  return apartM <= ADJOINING_M + halfWidthM(a) + halfWidthM(b);
}

function belongsTo(group: Group, place: Place): boolean {
  // An unnamed platform between two stops joins one of them, and must not join them to each other.
  const isLink = (member: Place): boolean =>
    place.kind !== 'stop' || member.name !== '' || group.every(({ name }) => !name);
  return (
    group.every((member) => canBeOne(member, place)) &&
    group.some((member) => isLink(member) && adjoins(member, place))
  );
}

/** Groups records of one kind into places, as they are asked for. Each starts with its earliest record. */
export function* groupPlaces(places: readonly Place[]): Generator<Group, void> {
  let left = places;
  for (let [first] = left; first; [first] = left) {
    const group: Group = [first];
    const near = left.filter((place) => place !== first && distanceM(first, place) <= SPREAD_M[first.kind]);
    for (let size = 0; size < group.length;) {
      size = group.length;
      for (const place of near) if (!group.includes(place) && belongsTo(group, place)) group.push(place);
    }
    yield group;
    left = left.filter((place) => !group.includes(place));
  }
}

const known = <Fact>(facts: (Fact | undefined)[]): Fact[] => facts.filter((fact) => fact !== undefined);
const sum = (counts: number[]): number => counts.reduce((total, count) => total + count, 0);
const isPoint = (place: Place): boolean => place.ref.startsWith('node/');

/** Areas add up. A point beside them marks the same spaces again. */
function totalOf(group: Group, countOf: (piece: Place) => number | undefined): number | undefined {
  if (group.every((piece) => countOf(piece) === undefined)) return undefined;
  const inAreas = sum(known(group.filter((piece) => !isPoint(piece)).map(countOf)));
  return Math.max(inAreas, ...known(group.filter(isPoint).map(countOf)));
}

function disabledSpacesOf(group: Group): PoiFacts['disabledSpaces'] {
  const counted = totalOf(group, ({ disabledSpaces }) =>
    disabledSpaces === true ? undefined : disabledSpaces,
  );
  if (counted) return counted;
  if (group.some(({ disabledSpaces }) => disabledSpaces === true)) return true;
  return group.every(({ disabledSpaces }) => disabledSpaces === 0) ? 0 : undefined;
}

function parkingFacts(group: Group): PoiFacts {
  const first = <Key extends keyof PoiFacts>(key: Key): PoiFacts[Key] =>
    known(group.map((piece) => piece[key]))[0];
  const capacity = totalOf(group, (piece) => piece.capacity);
  const isPartlyCounted = group.some((piece) => piece.capacity === undefined && !isPoint(piece));
  return {
    fee: first('fee'),
    charge: first('charge'),
    capacity,
    hasMoreSpaces: (capacity !== undefined && isPartlyCounted) || undefined,
    disabledSpaces: disabledSpacesOf(group),
    customersOnly: first('customersOnly'),
    layout: group.every(({ layout }) => layout === group[0].layout) ? group[0].layout : undefined,
    maxStayMinutes: first('maxStayMinutes'),
    openingHours: first('openingHours'),
  };
}

function stopFacts(group: Group): PoiFacts {
  const modes = STOP_MODES.filter((mode) => group.some((platform) => platform.modes?.includes(mode)));
  return { modes: modes.length > 0 ? modes : undefined };
}

/** One place from its records. It lies where a visitor can stand: at a station, or at the first record. */
export function mergeGroup(group: Group): Place {
  const station = group.find(isRailway);
  const { ref, kind, lat, lon } = station ?? group[0];
  const fullest = group.reduce((best, { name }) => (name.length > best.length ? name : best), '');
  const facts = kind === 'parking' ? parkingFacts(group) : stopFacts(group);
  return { ref, kind, name: station?.name || fullest, lat, lon, ...facts };
}
