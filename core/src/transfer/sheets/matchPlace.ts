import type { Catalogue } from '../../catalogue';
import { distanceM } from '../../geo';
import type { Monument } from '../../models/monument';
import { DESCRIBING_WORDS, typeHintOf } from '../../search/describingWords';
import type { MonumentSearch, NameMatch } from '../../search/monumentSearch';
import { namingWordsOf, wordsOfQuery } from '../../search/query';
import { fold } from '../../text';
import { isFarBetterKnown, type PlaceMatch } from '../finding';
import { indexTowns, TownFit } from './towns';

export interface WrittenPlace {
  /** The catalogue's id, as our own CSV gives it. */
  id?: string;
  name: string;
  type?: string;
  /** Towns, districts and regions. */
  towns: readonly string[];
}

export interface PlaceMatcher {
  match(place: WrittenPlace): PlaceMatch;
  isTown(text: string): boolean;
}

const MOST_CONSIDERED = 40;
const MOST_CANDIDATES = 6;
const SAME_TOWN_M = 5000;
/** "Kost (Podkost)", "Hrádek, Nechanice", "Karlštejn u Berouna". */
const NAME_AND_TOWN = /^(.{1,80}?)(?:\(|,| [-–] | u | near )(.{1,80}?)\)?$/;

export function isTypeName(text: string): boolean {
  const words = wordsOfQuery(text);
  return typeHintOf(words) !== undefined && words.every((word) => DESCRIBING_WORDS.has(word));
}

/** The one namesake that the written type leaves, or that is far better known than the rest. */
function clearLeader(namesakes: readonly Monument[], query: string): Monument | undefined {
  if (namesakes.length < 2) return namesakes[0];
  const hint = typeHintOf(wordsOfQuery(query));
  // In "Nové Hrady" the type word is part of the name.
  const isInName = namesakes.some(({ name }) => fold(name) === fold(query));
  const ofType = namesakes.filter(
    ({ name, type }) => hint && (isInName ? fold(name) === fold(query) : hint.points[type]),
  );
  // People call anything a "hrad", and mean it only where a castle and a chateau stand side by side.
  const isRuledOut = (monument: Monument): boolean =>
    !ofType.includes(monument) &&
    ofType.some((other) => isInName || hint?.type !== 'castle' || distanceM(other, monument) <= SAME_TOWN_M);
  const left = namesakes.filter((monument) => !isRuledOut(monument));
  const leader = left.find((one) => left.every((other) => other === one || isFarBetterKnown(one, other)));
  return leader && !namesakes.some((other) => isFarBetterKnown(other, leader)) ? leader : undefined;
}

const initialOf = (name: string): string | undefined => namingWordsOf(wordsOfQuery(name))[0]?.[0];

/** A name that we lack, such as a foreign castle's, is often a letter or two away from one that we have. */
const isLikelySlipFor = (query: string, monument: Monument): boolean =>
  initialOf(query) === initialOf(monument.name);

/** People say "Dačice" for "Nový zámek Dačice". */
function isCalledByItsTown(query: string, { name, municipality }: Monument): boolean {
  const town = namingWordsOf(wordsOfQuery(query)).join(' ');
  return fold(municipality) === town && fold(name).includes(town);
}

/** Decides which of the search's results a row means. It would rather ask than be wrong. */
export function createPlaceMatcher(catalogue: Catalogue, search: MonumentSearch): PlaceMatcher {
  const townIndex = indexTowns(catalogue.monuments);

  function decide(query: string, towns: readonly string[]): PlaceMatch {
    const fits = towns.map(townIndex.fitOf);
    const { monuments, matchAt, isNearMiss } = search(query);
    const results = monuments.slice(0, MOST_CONSIDERED).map((monument, place) => {
      const townFits = fits.map((fitOf) => fitOf(monument));
      return { monument, match: matchAt(place), townFit: townFits.reduce((sum, fit) => sum + fit, 0) };
    });
    const named = (match: NameMatch): typeof results => results.filter((result) => result.match === match);
    const whole = [named('exact'), named('inflected'), named('mistyped')].find(({ length }) => length);
    const closest = whole ?? results.filter(({ monument }) => isCalledByItsTown(query, monument));
    const townFit = Math.max(TownFit.unknown, ...closest.map((result) => result.townFit));
    const namesakes = closest.filter((result) => result.townFit === townFit).map(({ monument }) => monument);

    const leader = clearLeader(namesakes, query);
    const isSure =
      leader &&
      (closest[0]?.match === 'exact' ||
        townFit >= TownFit.nearby ||
        (leader.notable && (!whole || isLikelySlipFor(query, leader))));
    const byTown = results.sort((a, b) => b.townFit - a.townFit).map(({ monument }) => monument);
    const others = namesakes.length > 1 || (isNearMiss && closest.length === 0) ? [] : byTown;
    return {
      monument: isSure ? leader : null,
      candidates: [...new Set([...namesakes, ...others])].slice(0, MOST_CANDIDATES),
    };
  }

  function matchByName({ name, type = '', towns }: WrittenPlace): PlaceMatch {
    const typed = (text: string): string => (isTypeName(type) ? `${text} ${type}` : text);
    const whole = decide(typed(isTypeName(name) ? `${name} ${towns[0] ?? ''}` : name), towns);
    const [, bare, town] = (!whole.monument && NAME_AND_TOWN.exec(name)) || [];
    if (!bare || !town) return whole;
    const inParts = decide(typed(bare), [...towns, town]);
    // An unknown addition may be just what tells this place from the one that we know.
    const { monument: found } = inParts;
    const monument =
      found && (found.notable || townIndex.fitOf(town)(found) > TownFit.unknown) ? found : null;
    return inParts.candidates.length > 0 ? { ...inParts, monument } : whole;
  }

  return {
    isTown: townIndex.isKnown,
    match(place) {
      const monument = catalogue.byId(place.id ?? '');
      return monument ? { monument, candidates: [monument] } : matchByName(place);
    },
  };
}
