import { expect, test } from 'vitest';
import { indexDiary, review, tickedIn } from '../../src/transfer/review';
import { read } from './reading';
import { catalogue, collectorsSheet, named, photoAt } from './samples';

const indexOf = (visits, photoIdsByVisit = new Map()) => indexDiary({ visits, photoIdsByVisit }, catalogue);

async function reviewOf(text, diary = []) {
  return review((await read(text)).findings, indexOf(diary));
}
const visitsOf = (rows) => tickedIn(rows).map(({ monument, date }) => ({ monumentId: monument.id, ...date }));
const standingsOf = (rows) => rows.map(({ standing, isTicked }) => (isTicked ? 'ticked' : standing));

test('only a sure place with a good date is ticked', async () => {
  expect(standingsOf(await reviewOf('Kost 1998\nCimburk 1998\nMacocha 1998\nLoket'))).toEqual([
    'ticked',
    'needsChoice',
    'notFound',
    'needsDate',
  ]);
});

test('importing twice adds nothing', async () => {
  const text = `${collectorsSheet(400).text}\nKost;;1998\nKost;;1998`;
  const diary = visitsOf(await reviewOf(text));
  expect(diary.length).toBeGreaterThan(380);
  expect(visitsOf(await reviewOf(text, diary))).toEqual([]);
});

test('what may be a visit in the diary, remembered more or less exactly, waits for a tick', async () => {
  const diary = visitsOf(await reviewOf('Kost 1998\nLoket 10. 6. 2005 14:30'));
  const rows = await reviewOf(
    'Kost 4. 7. 1998\nKost 1999\nLoket 2005\nLoket 10. 6. 2005\nLoket 11. 6. 2005',
    diary,
  );
  expect(standingsOf(rows)).toEqual(['similar', 'ticked', 'similar', 'inDiary', 'ticked']);

  const allWanted = rows.map(({ finding }) => ({ ...finding, isWanted: true }));
  expect(standingsOf(review(allWanted, indexOf(diary)))).toEqual([
    'ticked',
    'ticked',
    'ticked',
    'inDiary',
    'ticked',
  ]);
});

test("photos join the diary's visit of their day, unless it has some", async () => {
  const diary = visitsOf(await reviewOf('Kost 10. 6. 2005')).map((visit) => ({ ...visit, id: 'typed' }));
  const { findings } = await read(await photoAt(named('Kost'), '2005:06:10 14:30:00'));
  expect(tickedIn(review(findings, indexOf(diary)))).toMatchObject([{ visitId: 'typed', photos: ['file'] }]);
  expect(tickedIn(review(findings, indexOf(diary, new Map([['typed', ['a photo']]]))))).toEqual([]);
});
