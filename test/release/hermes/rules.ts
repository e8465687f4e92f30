// Runs core's rules on real data. The same file runs in Node and on Hermes, and the answers must agree.
import { bundledCatalogue } from '../../../core/src/bundledCatalogue';
import { indexCatalogue } from '../../../core/src/catalogue';
import { judgePresence } from '../../../core/src/checkIn';
import { visitSchema } from '../../../core/src/models/visit';
import { openingAt } from '../../../core/src/openingHours/evaluate';
import { fromPragueClock, pragueDay } from '../../../core/src/pragueTime';
import { createMonumentSearch } from '../../../core/src/search/monumentSearch';
import { mergeVisits } from '../../../core/src/sync/merge';
import { countCharacters, fold } from '../../../core/src/text';
import { publicText, textProblem } from '../../../core/src/textRules';
import { hasOffensiveWord } from '../../../core/src/wordFilter';
import { REAL_QUERIES } from '../../../core/test/realQueries';

const { monuments } = indexCatalogue(bundledCatalogue().monuments.reverse(), []);
const [castle] = monuments;

/** Around midnight, the changes of the clocks, Easter Monday and a public holiday. */
const INSTANTS = [
  '03-28T23:30',
  '03-29T22:30',
  '04-06T09:00',
  '07-06T14:59',
  '10-24T22:30',
  '10-25T22:30',
].map((time) => `2026-${time}:00.000Z`);
const HOURS = ['Apr-Oct Tu-Su,PH 09:00-17:00', '24/7; Nov-Mar off', 'Fr-Sa 20:00-02:00', 'po dohodě'];
const TEXTS = ['Příliš žluťoučký kůň', '👨‍👩‍👧 🇨🇿', '\u3164', 'a\u202eb', `e${'\u0301'.repeat(9)}`, 'kurva'];

function mergeOfTwoEdits() {
  const facts = {
    now: new Date(INSTANTS[5]),
    monuments: new Map([[castle.id, castle]]),
    wasEntitled: () => true,
    seenSeq: 0,
  };
  const edit = (note, updatedAt) =>
    visitSchema.parse({
      id: '3b241101-e2bb-4255-8caf-4136c566a962',
      monumentId: castle.id,
      method: 'manual',
      visitedAt: INSTANTS[0],
      createdAt: INSTANTS[0],
      deleted: false,
      note,
      updatedAt,
    });
  return mergeVisits([edit('Later', INSTANTS[2]), edit('Earlier', INSTANTS[1])], [], facts);
}

export function answers() {
  const search = createMonumentSearch(monuments);
  return {
    pragueDay: INSTANTS.map((instant) => [pragueDay(instant), fromPragueClock(pragueDay(instant), '02:30')]),
    sorting: monuments.map(({ name }) => name),
    folding: monuments.flatMap(({ name, aliases }) => [name, ...aliases].map(fold)).sort(),
    search: Object.values(REAL_QUERIES)
      .flatMap(Object.keys)
      .map((query) =>
        search(query)
          .monuments.slice(0, 3)
          .map(({ id }) => id),
      ),
    merge: mergeOfTwoEdits().changes.map(({ after }) => after),
    hours: INSTANTS.map((instant) => HOURS.map((hours) => openingAt(instant)(hours))),
    checkIn: [0.002, 0.003].map(
      (north) => judgePresence({ ...castle, lat: castle.lat + north, accuracyM: 20 }, castle).verdict,
    ),
    text: TEXTS.map((text) => [
      countCharacters(text),
      textProblem(text, publicText(300)),
      hasOffensiveWord(text),
    ]),
  };
}
