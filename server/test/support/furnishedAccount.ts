import { randomUUID } from 'node:crypto';
import { addToList } from '../../../core/src/lists/edit';
import { EMPTY_LIST } from '../../../core/src/lists/merge';
import { KARLSTEJN, STARTER_MONUMENTS } from '../../../core/test/places';

const HOURS_APART = 9;

/** GPS visits spread over the catalogue, one every nine hours back from yesterday. The newest is at Karlštejn. */
export function pastVisits(count) {
  return Array.from({ length: count }, (_, index) => {
    const { id, lat, lon } =
      index === 0 ? KARLSTEJN : STARTER_MONUMENTS[(index * 13) % STARTER_MONUMENTS.length];
    const at = new Date(Date.now() - (30 + index * HOURS_APART) * 3_600_000).toISOString();
    const note = index % 4 === 0 ? 'Up the hill in the rain, and the sun came out at the gate.' : null;
    const fix = { lat, lon, accuracyM: 12 };
    return {
      id: randomUUID(),
      monumentId: id,
      method: 'gps',
      ...fix,
      note,
      visitedAt: at,
      createdAt: at,
      updatedAt: at,
      deleted: false,
    };
  });
}

export function listOf(name, monuments) {
  const named = { ...EMPTY_LIST, name: { value: name, revision: 1 }, editedAt: new Date().toISOString() };
  return monuments.reduce((list, { id }) => addToList(list, id, randomUUID().slice(-12)), named);
}

/** Gives a Premium account on a server with samples a diary and a list. Returns an id of each kind of thing. */
export async function furnish(client, visitCount) {
  const visits = pastVisits(visitCount);
  for (let start = 0; start < visitCount; start += 1000) {
    await client.post('/sync', { cursor: null, limit: 1, visits: visits.slice(start, start + 1000) });
  }
  const list = randomUUID();
  const longestNames = [...STARTER_MONUMENTS].sort((a, b) => b.name.length - a.name.length).slice(0, 5);
  await client.put(
    `/me/lists/${list}`,
    listOf('Summer holidays with the children and both grandmothers', longestNames),
  );
  return {
    monument: KARLSTEJN.id,
    visit: visits[0].id,
    list,
    event: (await client.get('/events')).body.events[0].id,
    publicList: (await client.get('/lists/public')).body.lists[0].id,
  };
}
