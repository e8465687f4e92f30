import { isRailway } from '@castles/core/models/poi';
import { fold } from '@castles/core/text';
import { originOf, type Place } from './place';

/** A stop's two directions can lie 350 m apart; two villages' stops of one name lie farther. */
export const SAME_NAME_M = 400;
const SIMILAR_NAME_M = 150;
const UNNAMED_M = 100;
/** Two sources that put a stop on one spot mean the same stop, whatever they call it. */
const SAME_SPOT_M = 25;

/** A name's parts between commas, each as folded words. */
type Spelling = string[][];

const spellings = new WeakMap<Place, Spelling[]>();

function spellingsOf(place: Place): Spelling[] {
  const known =
    spellings.get(place) ??
    [place.name, place.alias]
      .filter((name): name is string => Boolean(name))
      .map((name) => name.split(', ').map((part) => fold(part).split(' ')));
  spellings.set(place, known);
  return known;
}

const isSameSpelling = (a: Spelling, b: Spelling): boolean => a.join() === b.join();

const isShortFor = (short: string, word: string): boolean =>
  short === word || (word.startsWith(short) && !/\d/.test(short));

/** "Týn n. Vlt., Sokolovna" is "Týn nad Vltavou, Sokolovna", and a town's own buses call it "Sokolovna". */
function isSimilarSpelling(a: Spelling, b: Spelling): boolean {
  const shared = Math.min(a.length, b.length);
  const these = a.slice(-shared).flat();
  const those = b.slice(-shared).flat();
  return (
    these.length === those.length &&
    these.every((word, at) => isShortFor(word, those[at]!) || isShortFor(those[at]!, word))
  );
}

export function isSameStop(a: Place, b: Place, apartM: number): boolean {
  if (apartM > SAME_NAME_M) return false;
  // A village's halt and its bus stop often share a name and nothing else.
  const modesDiffer = a.modes !== undefined && b.modes !== undefined && isRailway(a) !== isRailway(b);
  if (!a.name || !b.name) return !modesDiffer && apartM <= UNNAMED_M;
  const spelt = (matches: typeof isSameSpelling): boolean =>
    spellingsOf(a).some((one) => spellingsOf(b).some((other) => matches(one, other)));
  if (modesDiffer) return apartM <= SIMILAR_NAME_M && spelt(isSameSpelling);
  if (apartM <= SAME_SPOT_M && originOf(a) !== originOf(b)) return true;
  return spelt(apartM <= SIMILAR_NAME_M ? isSimilarSpelling : isSameSpelling);
}
