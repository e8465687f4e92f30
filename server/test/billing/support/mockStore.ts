import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { billingFromSettings, billingSettings } from '../../../src/features/billing/settings';
import { readSettings } from '../../../src/settings';
import { startTestServer } from '../../support/testServer';

/** A JSON server on loopback. `answer` gives `[status, body]`; if it throws, that is a 401. `outage` overrides it. */
export async function listenAsStore(answer) {
  const mock = { outage: undefined, requests: 0 };
  const http = createServer(async (request, response) => {
    mock.requests++;
    if (mock.outage === 'drop') return void request.socket.destroy();
    if (mock.outage === 'portal') return void response.end('<html>');
    const [status, body] = mock.outage ?? (await answer(request, await text(request)).catch(() => [401]));
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  return Object.assign(mock, {
    url: `http://127.0.0.1:${http.address().port}`,
    close() {
      http.closeAllConnections();
      http.close();
    },
  });
}

export const pemOf = (privateKey) => privateKey.export({ type: 'pkcs8', format: 'pem' });

/** The real server with the real stores' code, set up from settings as production is. */
export const startWithStores = (env, parts = {}) =>
  startTestServer({ billing: { ...billingFromSettings(readSettings(billingSettings, env)), ...parts } });

export const statusOf = async (user) => (await user.get('/billing/status')).body;
/** What the access guard sees, with no check of the store. */
export const entitlementOf = async (user) => (await user.get('/me')).body.user.entitlement;
export const refusalOf = ({ status, body }) => [status, body.error?.code];
