import { setImmediate } from 'node:timers/promises';
import {
  MAX_VISITS_PER_CALL,
  type SentVisit,
  type SyncReply,
  type SyncRequest,
} from '@castles/core/api/sync';
import { NOTE_MAX_CHARACTERS } from '@castles/core/models/visit';
import { readSentVisit } from '@castles/core/sync/admission';
import { pulledVisit, type StoredVisit, withoutHistory } from '@castles/core/sync/storedVisit';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { UserRow } from '../../db/schema/accounts';
import { type Cursor, type Head, readCursor, writeCursor } from './cursor';
import { pushVisits } from './push';
import { isPastHead, readChanges } from './queries';

/** Null for a cursor that this database never gave to this user. */
async function knownCursor(
  db: Database,
  userId: string,
  current: Head,
  text: string,
): Promise<Cursor | null> {
  const cursor = readCursor(text);
  if (!cursor) return null;
  const isCurrent = cursor.head.counter === current.counter && cursor.head.mark === current.mark;
  return isCurrent || (await isPastHead(db, userId, cursor.head)) ? cursor : null;
}

interface Batch {
  batch: SentVisit[];
  malformed: SyncReply['rejected'];
}

async function readBatch(sent: readonly unknown[]): Promise<Batch> {
  const { batch, malformed }: Batch = { batch: [], malformed: [] };
  for (const item of sent) {
    const visit = readSentVisit(item);
    const { id, note, history } = Object(item) as Partial<SentVisit>;
    if (visit) batch.push(visit);
    else malformed.push({ id: typeof id === 'string' ? id : null, code: 'invalid' });
    // Counting the characters of many such notes in one go would hold up every other request.
    if ((note?.length ?? 0) > NOTE_MAX_CHARACTERS || history?.displacedNotes?.length) await setImmediate();
  }
  return { batch, malformed };
}

/** The first release cannot show a displaced note, so a note keeps its visit from being merged, as photos do. */
const asFirstReleaseMeansIt = (visit: SentVisit): SentVisit =>
  visit.note ? { ...visit, hasPhotos: true } : visit;

/** Up to `limit` changes from spans of the counter, and the value up to which none is left out. */
async function readPage(
  db: Database,
  userId: string,
  spans: [afterSeq: number, lastSeq: number][],
  limit: number,
): Promise<{ page: StoredVisit[]; seq: number }> {
  const page: StoredVisit[] = [];
  let seq = 0;
  for (const [afterSeq, lastSeq] of spans) {
    if (afterSeq < lastSeq) {
      page.push(...(await readChanges(db, userId, afterSeq, lastSeq, limit - page.length + 1)));
    }
    const firstLeftOut = page[limit];
    if (firstLeftOut) return { page: page.slice(0, limit), seq: firstLeftOut.seq - 1 };
    seq = lastSeq;
  }
  return { page, seq };
}

/** One call of `POST /sync`. With nothing sent and nothing new, it makes no query. */
export async function exchangeVisits(
  context: ServerContext,
  user: UserRow,
  { cursor, visits, limit = MAX_VISITS_PER_CALL, replica, knownFields }: SyncRequest,
): Promise<SyncReply> {
  const current = { counter: user.syncCounter, mark: user.syncMark };
  const known = cursor == null ? undefined : await knownCursor(context.db, user.id, current, String(cursor));
  const reset = known === null ? { reset: true } : undefined;
  const seenSeq = known?.seq ?? 0;
  // An app that has learnt a field has dropped it from every visit that it pulled before.
  const pulledSeq = (knownFields ?? 0) > (known?.knownFields ?? 0) ? 0 : seenSeq;
  // The deletions that a backup lacks must arrive first, or a new visit could pass for a duplicate of a deleted one.
  if (reset && replica) {
    return {
      cursor: writeCursor({ seq: 0, head: current, knownFields }),
      more: true,
      visits: [],
      rejected: [],
      ...reset,
    };
  }

  const { batch, malformed } = await readBatch(visits);
  const sent = replica && !knownFields ? batch.map(asFirstReleaseMeansIt) : batch;
  const pushed = sent.length > 0 ? await pushVisits(context, user.id, sent, seenSeq) : undefined;
  const { head = current, upheld = [], rejected = [] } = pushed ?? {};
  const own = replica ? pushed?.own : undefined;
  const { page, seq } = await readPage(
    context.db,
    user.id,
    own
      ? [
          [pulledSeq, own.afterSeq],
          [own.lastSeq, head.counter],
        ]
      : [[pulledSeq, head.counter]],
    Math.min(limit, MAX_VISITS_PER_CALL - upheld.length),
  );
  const onPage = new Set(page.map(({ id }) => id));
  const pulled = [...upheld.filter(({ id }) => !onPage.has(id)), ...page].map(pulledVisit);
  return {
    cursor: writeCursor({ seq, head, knownFields }),
    more: seq < head.counter,
    visits: knownFields ? pulled : pulled.map(withoutHistory),
    rejected: [...malformed, ...rejected],
    ...reset,
  };
}
