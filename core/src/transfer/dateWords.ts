/** Folded: Czech in three cases and short, English in full and short, and the Roman numeral. */
const MONTH_WORDS = [
  'leden ledna lednu led january jan i',
  'unor unora unoru uno february feb ii',
  'brezen brezna breznu bre march mar iii',
  'duben dubna dubnu dub april apr iv',
  'kveten kvetna kvetnu kve may v',
  'cerven cervna cervnu cvn june jun vi',
  'cervenec cervence cervenci cvc july jul vii',
  'srpen srpna srpnu srp august aug viii',
  'zari zar september sept sep ix',
  'rijen rijna rijnu rij october oct x',
  'listopad listopadu lis november nov xi',
  'prosinec prosince prosinci pro december dec xii',
];

export const MONTH_OF_WORD: ReadonlyMap<string, number> = new Map(
  MONTH_WORDS.flatMap((words, index) => words.split(' ').map((word) => [word, index + 1] as const)),
);

/** Folded words that stand beside a date without making it more exact: "sobota", "asi", "summer". */
export const DATE_FILLERS: ReadonlySet<string> = new Set(
  [
    'pondeli utery streda stredu ctvrtek patek sobota sobotu nedele nedeli po ut st ct pa so ne',
    'monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun',
    'jaro jare leto lete podzim zima zime prazdniny velikonoce vanoce',
    'spring summer autumn fall winter easter christmas',
    've na r rok roku roce asi cca kolem dne in on at of the about around circa ca nd rd th',
  ].flatMap((words) => words.split(' ')),
);
