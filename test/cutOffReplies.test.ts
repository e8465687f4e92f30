import { createServer } from 'node:http';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getHealth } from '../core/src/api/health';
import { getVisitPhoto } from '../core/src/api/media';
import { createCall } from '@/services/api/transport';

const JPEG = Uint8Array.of(0xff, 0xd8, 1, 2, 3, 4, 0xff, 0xd9);
const REPLIES = {
  'a photo': { type: 'image/jpeg', body: JPEG, endpoint: getVisitPhoto, whole: JPEG },
  JSON: {
    type: 'application/json; charset=utf-8',
    body: Buffer.from('{"status":"ok"}'),
    endpoint: getHealth,
    whole: { status: 'ok' },
  },
};

/** Expo's fetch. On Android a body that breaks off counts as complete; on iOS it can stay pending for ever. */
const expoFetch = (onBreak) => async (url, init) => {
  const { status, headers, body } = await fetch(url, init);
  async function received() {
    const chunks = [];
    try {
      for await (const chunk of body) chunks.push(chunk);
    } catch {
      await onBreak();
    }
    return new Blob(chunks);
  }
  return {
    status,
    headers,
    text: async () => (await received()).text(),
    arrayBuffer: async () => (await received()).arrayBuffer(),
  };
};
const ANDROID = expoFetch(() => {});
const IOS = expoFetch(() => new Promise(() => {}));

let answer;
const server = createServer((_, response) => answer(response));
beforeAll(() => new Promise((resolve) => server.listen(0, '127.0.0.1', resolve)));
afterAll(() => server.close().closeAllConnections());

describe.each(
  Object.keys(REPLIES).flatMap((name) => [
    [name, 'its length'],
    [name, 'chunks'],
  ]),
)('%s sent with %s', (name, framing) => {
  const { type, body, endpoint, whole } = REPLIES[name];
  function call(send, write, timeoutMs?) {
    answer = (response) =>
      write(
        response.writeHead(200, {
          'content-type': type,
          ...(framing !== 'chunks' && { 'content-length': body.length }),
        }),
      );
    return createCall(`http://127.0.0.1:${server.address().port}`, send)(endpoint, {
      params: { visitPhotoId: 'id' },
      timeoutMs,
    });
  }
  const half = body.subarray(0, 5);

  it('arrives whole', async () => {
    expect(await call(ANDROID, (response) => response.end(body))).toEqual(whole);
  });

  it('is a lost connection when it breaks off', async () => {
    await expect(
      call(ANDROID, (response) => response.write(half, () => response.socket.end())),
    ).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it.each([
    ['Android', ANDROID],
    ['iOS', IOS],
  ])('is a time-out when it stalls on %s', async (_, send) => {
    await expect(call(send, (response) => response.write(half), 150)).rejects.toMatchObject({
      kind: 'timeout',
    });
  });
});
