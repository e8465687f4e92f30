import { request } from 'node:http';
import { text } from 'node:stream/consumers';

const asVisit = (json) => Buffer.from(`{"visits":[${json}]}`);

/** Bodies that `POST /sync` would take by their bytes alone. */
export const COMPLEX_JSON = {
  'four million nested arrays': () => asVisit('['.repeat(4_000_000) + ']'.repeat(4_000_000)),
  'a million nested objects': () => asVisit(`${'{"a":'.repeat(1_000_000)}0${'}'.repeat(1_000_000)}`),
  'millions of empty objects': () => asVisit(`[${'{},'.repeat(2_700_000)}0]`),
  'an object of 600,000 keys': () =>
    asVisit(`{${Array.from({ length: 600_000 }, (_, key) => `"k${key}":0`)}}`),
};

/** Starts a call whose body the caller writes. A server that refuses early may cut the upload off: that is status 0. */
export function startUpload(url, { token, method = 'POST', type = 'application/json', length }) {
  const upload = request(url, {
    method,
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': type,
      ...(length && { 'content-length': length }),
    },
  });
  const reply = new Promise((resolve) => {
    upload.on('error', () => resolve({ status: 0 }));
    upload.on('response', (response) =>
      resolve(
        text(response).then(
          (body) => ({ status: response.statusCode, body }),
          () => ({ status: response.statusCode }),
        ),
      ),
    );
  });
  upload.flushHeaders();
  return { upload, reply };
}

export function sendBytes(url, bytes, options) {
  const { upload, reply } = startUpload(url, { ...options, length: bytes.length });
  upload.end(bytes);
  return reply;
}
