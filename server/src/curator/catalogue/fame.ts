import type { Entry } from './memory';

export interface FameSigns extends Pick<
  Entry,
  'notable' | 'condition' | 'access' | 'website' | 'aliases' | 'background'
> {
  isRunByNpu?: boolean;
  isNational?: boolean;
  hasPhoto?: boolean;
}

/** Half of the scale: 250 visitors a year earn nothing, and each tenfold rise earns a quarter of it. */
const pointsForVisitors = (count: number): number =>
  Math.min(50, Math.max(0, 12.5 * Math.log10(count / 250)));

/** How well known a monument is, from 0 to 100. It orders places, and is never shown. */
export function fameOf(signs: FameSigns): number {
  const { notable, background } = signs;
  const isOpen = signs.condition === 'accessible';
  // Many much-visited places, such as Špilberk, publish no count.
  const likelyVisitors = isOpen ? (notable ? 15_000 : 1000) : 0;
  const marks: [applies: unknown, points: number][] = [
    [notable, 15],
    [isOpen, 10],
    [!isOpen && signs.access === 'free', 4],
    [background.articles, 6],
    [signs.isRunByNpu, 5],
    [signs.isNational, 5],
    [signs.website, 3],
    [signs.hasPhoto, 3],
    [signs.aliases.length > 0, 3],
  ];
  const forMarks = marks.reduce((sum, [applies, points]) => sum + (applies ? points : 0), 0);
  return Math.round(forMarks + pointsForVisitors(background.visitors?.count ?? likelyVisitors));
}
