import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Database } from '../../db/database';
import { readChanges, type Standing } from './changes';

const REPLIES_KEPT = 16;

const ENCODERS = {
  br: (json: Buffer) => promisify(brotliCompress)(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gzip: (json: Buffer) => promisify(gzip)(json, { level: 9 }),
  identity: (json: Buffer) => Promise.resolve(json),
};
export type Encoding = keyof typeof ENCODERS;
export const ENCODINGS = Object.keys(ENCODERS) as Encoding[];

interface PreparedReply {
  version: string;
  body(encoding: Encoding): Promise<Buffer>;
}

async function prepare(db: Database, since: number): Promise<PreparedReply> {
  const changes = await readChanges(db, since);
  const json = Buffer.from(JSON.stringify(changes));
  const bodies: Partial<Record<Encoding, Promise<Buffer>>> = {};
  return { version: changes.version, body: (encoding) => (bodies[encoding] ??= ENCODERS[encoding](json)) };
}

/** Each reply is read, written out and compressed once, however many phones ask for it at once. */
export function preparedReplies(db: Database): (standing: Standing) => Promise<PreparedReply> {
  const replies = new Map<number, Promise<PreparedReply>>();
  let preparedFor: string | undefined;
  return ({ version, since }) => {
    if (version !== preparedFor) replies.clear();
    preparedFor = version;
    let reply = replies.get(since);
    if (!reply) {
      reply = prepare(db, since);
      reply.catch(() => replies.delete(since));
    }
    // A Map keeps its order of insertion, so the first key is the one unused for longest.
    replies.delete(since);
    replies.set(since, reply);
    if (replies.size > REPLIES_KEPT) replies.delete(replies.keys().next().value as number);
    return reply;
  };
}
