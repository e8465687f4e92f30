/** Obscenities and slurs in English and Czech. It stops the careless; reports and the curator stop the determined. */
import {
  assignIncrementingIds,
  englishRecommendedBlacklistMatcherTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { fold } from './text';

// Written without diacritics. `|` is the edge of a word, `[x]` an optional part and `_` a space.
// The library's own English list matches inside words, so it refuses ordinary Czech: kanál, heraldický.
const ENGLISH = `
  fuck |fck |fuk[k]in |shit[s]| |shity| |shithole |shithead |bullshit |cunt |asshole |arsehole |bitch |dickhead
  |cocksuck |pussy| |twat[s]| |wanker |whore[s]| |slut[s]| |blowjob |porn[o]| |nigger |nigga |faggot |kike[s]|
  |retard[s]|`;
const CZECH = `
  |kurv |zkurv |skurv |pokurv |vykurv |dokurv |pica| |picu| |pico| |picus |picov |pycov |do[_]pici| |kunda|
  |kundo| |kundu| |kundy| |curak |curaci| |kokot[i]| |kokote| |kokota| |kokotin |mrdat| |mrdk |mrdam |zmrd |vymrd
  |omrd |zamrd |jebat| |jebu| |vyjeb |zajeb |pojeb |ojeb |hovno| |hovna| |srack |zasran |posran |nasrat| |prdel
  |doprdele| |hajzl |buzerant |buzna| |buzny| |buzno| |negr[i]| |negre| |negru| |cigos |cmoude| |devko| |cubko|`;

const INVISIBLE = /\p{Cf}/gu;

let matcher: RegExpMatcher | undefined;

export function hasOffensiveWord(text: string): boolean {
  matcher ??= new RegExpMatcher({
    blacklistedTerms: assignIncrementingIds(
      `${ENGLISH}${CZECH}`
        .trim()
        .split(/\s+/)
        .map((word) => parseRawPattern(word.replace('_', ' '))),
    ),
    // These read look-alike letters, digits for letters and repeated letters, which is the same in Czech.
    blacklistMatcherTransformers: englishRecommendedBlacklistMatcherTransformers,
  });
  return matcher.hasMatch(fold(text.replace(INVISIBLE, '')));
}
