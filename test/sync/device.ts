import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { exchangeAlbum } from '@/data/photos/exchangeAlbum';
import { attachPhotos, markPhotoDeleted, readPhotos } from '@/data/photos/photoStore';
import { dropDisplaced, readDisplaced, takeBackDisplaced } from '@/data/visits/displacedStore';
import { exchangeVisits } from '@/data/visits/exchangeVisits.service';
import { ownedVisits } from '@/data/visits/ownedVisits';
import { addVisit, deleteVisit, editVisit, readVisits } from '@/data/visits/visitStore';
import { createCall } from '@/services/api/transport';
import { migrateDatabase } from '@/services/database/migrate';
import { sqlDatabase } from '@/services/database/sqlDatabase';
import { GUEST } from '@/data/session/owner';
import { sqliteDriver } from '../../mobile/test/support/sqliteDriver';
import { picture } from '../../server/test/support/photos';

const JPEG = picture(8, 8).jpeg().toBuffer();

/** The app's own storage and sync code on real SQLite, with a clock, a network and a disk that a test can spoil. */
export async function openDevice(url, { file, now = () => new Date() } = {}) {
  const sqlite = sqliteDriver(file);
  let statementsLeft = Infinity;
  const crashing = (run) => async (source, params) => {
    // A phone runs SQLite on another thread, so the network goes on meanwhile.
    await setImmediate();
    // What a dead process leaves unfinished, SQLite rolls back.
    if (source !== 'ROLLBACK' && statementsLeft-- <= 0) throw new Error('crash');
    return run(source, params);
  };
  const driver = Object.fromEntries(Object.entries(sqlite).map(([name, run]) => [name, crashing(run)]));
  const db = sqlDatabase(async () => driver);
  await migrateDatabase(db);

  let session = { owner: GUEST, token: null, ended: new AbortController() };
  const write = (change) => db.transaction((tx) => change(tx, session.owner));

  function switchTo(owner, token) {
    session.ended.abort();
    session = { owner, token, ended: new AbortController() };
  }

  /** `send` takes the place of `fetch`. It ends when no call is under way, so that a test's steps do not overlap. */
  function runPass(exchange, send = fetch) {
    const underWay = [];
    const track = (promise) => (underWay.push(promise), promise);
    const { owner, token, ended } = session;
    const plainCall = createCall(url, (...request) => track(send(...request)));
    const call = (endpoint, request) => track(plainCall(endpoint, { token, ...request }));
    return exchange({ db, owner, call, signal: ended.signal })
      .catch((error) => ended.signal.aborted || Promise.reject(error))
      .finally(() => Promise.allSettled(underWay));
  }

  return {
    db,
    write,
    runPass,
    now,
    owner: () => session.owner,
    close: sqlite.closeAsync,
    crashAfter: (statements) => void (statementsLeft = statements),
    async reinstall() {
      switchTo(GUEST, null);
      const tables = await db.all(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
      await db.script(tables.map(({ name }) => `DELETE FROM ${name};`).join(''));
    },
    signOut: () => switchTo(GUEST, null),
    async signIn(
      { user, token },
      adopt = (owner) => db.transaction((tx) => ownedVisits.adoptGuest(tx, owner)),
    ) {
      await adopt(user.id, db);
      switchTo(user.id, token);
    },

    async record({ id: monumentId, lat, lon }, more = {}) {
      const visit = { id: randomUUID(), monumentId, method: 'gps', lat, lon, accuracyM: 20, ...more };
      await write((tx, owner) => addVisit(tx, owner, { visitedAt: now().toISOString(), ...visit }, now()));
      return visit.id;
    },
    edit: (id, note) => write((tx, owner) => editVisit(tx, owner, id, { note }, now())),
    remove: (id) => write((tx, owner) => deleteVisit(tx, owner, id, now())),
    diary: (owner = session.owner) => readVisits(db, owner, 'ORDER BY id'),
    async addPhoto(visitId, id = randomUUID()) {
      await write((tx, owner) => attachPhotos(tx, owner, visitId, [id], now()));
      return id;
    },
    removePhoto: (id) => write((tx, owner) => markPhotoDeleted(tx, owner, id)),
    photos: () => readPhotos(db, session.owner, 'true'),
    displaced: () => readDisplaced(db, session.owner),
    takeBack: (displaced) => write((tx, owner) => takeBackDisplaced(tx, owner, displaced, now())),
    drop: (displaced) => write((tx, owner) => dropDisplaced(tx, owner, displaced)),

    sync: ({ send, pageSize } = {}) => runPass((run) => exchangeVisits(run, { pageSize }), send),
    syncPhotos: (send?) => runPass((run) => exchangeAlbum(run, { read: () => JPEG }), send),
  };
}

/** A network on which `meanwhile` happens after the server has committed and before the phone hears of it. */
export const inFlight = (meanwhile) => async (url, request) => {
  const response = await fetch(url, request);
  const text = await response.text();
  await meanwhile();
  return new Response(text || null, response);
};

export const LOSING_REPLIES = inFlight(() => Promise.reject(new Error('The reply was lost')));

/** The account's diary as the server has it. */
export async function serverDiary(account) {
  const visits = [];
  for (let reply = { more: true, cursor: null }; reply.more; visits.push(...reply.visits)) {
    reply = (await account.post('/sync', { cursor: reply.cursor })).body;
  }
  return visits.filter(({ deleted }) => !deleted).sort((a, b) => (a.id < b.id ? -1 : 1));
}
