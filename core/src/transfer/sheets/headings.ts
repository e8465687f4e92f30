import { fold } from '../../text';
import { isDateLike } from '../writtenDate';
import type { Table, TableRow } from './table';

/** Folded words of a heading. The first kind that fits wins: "název obce" is a town, and "typ památky" a type. */
const HEADING_WORDS = {
  id: 'id wikidata',
  note: 'poznamka poznamky pozn komentar popis zazitek dojmy note notes comment comments remarks description',
  town: 'obec obce mesto mesta okres okresu kraj kraje oblast town city village municipality district county region',
  type: 'typ druh kategorie type kind category',
  date: 'datum date dates kdy when termin',
  year: 'rok year',
  month: 'mesic month',
  day: 'den dne day',
  time: 'cas hodina time hour',
  name: 'nazev jmeno pamatka pamatky objekt objektu hrad hradu hrady zamek zamku zamky zricenina name title castle castles chateau chateaux ruin monument sight site',
  /** The monument, or its town if another column names the monument. */
  place: 'misto mista lokalita cil kde place places location destination where',
  /** A date, or just a tick. */
  visited: 'navstiveno navstiven navsteva visited visit',
} as const;

export type HeadingKind = keyof typeof HEADING_WORDS;

const KINDS = Object.entries(HEADING_WORDS).map(
  ([kind, words]) => [kind as HeadingKind, words.split(' ')] as const,
);
const LINKING_WORDS =
  'a nebo k navstevy navsteve vyletu prvni druha treti dalsi posledni nejblizsi moje and or of the on at my first second third last nearest trip';
const KNOWN_WORDS = new Set([...KINDS.flatMap(([, words]) => words), ...LINKING_WORDS.split(' ')]);

/** Every word must be known, or "datum založení" would pass for the date of the visit. */
function kindOf(heading: string): HeadingKind | undefined {
  const spaced = heading.replace(/\(.{0,40}\)/, '').replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  const words: string[] = fold(spaced).match(/[a-z]+/g) ?? [];
  if (!words.every((word) => KNOWN_WORDS.has(word))) return undefined;
  return KINDS.find(([, known]) => words.some((word) => known.includes(word)))?.[0];
}

export interface Header {
  row: TableRow;
  kinds: (HeadingKind | undefined)[];
}

const MOST_TITLE_ROWS = 15;

/** The row that names the most columns, above the first date. */
export function findHeader(table: Table): Header | undefined {
  let best: Header | undefined;
  let mostNamed = 0;
  for (const row of table.slice(0, MOST_TITLE_ROWS)) {
    const filled = row.cells.filter(Boolean);
    const kinds = row.cells.map(kindOf);
    const named = kinds.filter(Boolean);
    // "hrad" is also what a row says in its column of types, and "Moje hrady" may be only a title.
    const isOnlyName = named.every((kind) => kind === 'name');
    if (isOnlyName || filled.some(isDateLike) || named.length <= mostNamed) continue;
    best = { row, kinds };
    mostNamed = named.length;
  }
  return best;
}

/** A title such as "Hrady a zámky", or a header that is repeated further down. */
export const isHeadingRow = ({ cells }: TableRow): boolean => cells.every((cell) => !cell || kindOf(cell));
