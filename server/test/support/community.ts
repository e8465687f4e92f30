import { randomBytes, randomUUID } from 'node:crypto';
import { addToList } from '@castles/core/lists/edit';
import { EMPTY_LIST } from '@castles/core/lists/merge';

export const withMonuments = (list, ...ids) =>
  ids.reduce((sofar, id) => addToList(sofar, id, randomBytes(6).toString('hex')), list);

export function customList(name, { isPublic = false, monumentIds = ['Q266698'], ...rest } = {}) {
  const fields = {
    name: { value: name, revision: 1 },
    isPublic: { value: isPublic, revision: Number(isPublic) },
  };
  return withMonuments(
    { ...EMPTY_LIST, ...fields, editedAt: new Date().toISOString(), ...rest },
    ...monumentIds,
  );
}

/** Stores a custom list for a client, and gives its id. */
export async function putCustomList(client, ...description) {
  const id = randomUUID();
  const { status, body } = await client.put(`/me/lists/${id}`, customList(...description));
  if (status !== 200) throw new Error(JSON.stringify(body));
  return id;
}
