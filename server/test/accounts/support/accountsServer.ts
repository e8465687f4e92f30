import { accountsFromSettings, accountsSettings } from '../../../src/features/accounts/settings';
import { localAccounts } from '../../../src/local/accounts';
import { readSettings } from '../../../src/settings';
import { hashOf, newToken } from '../../../src/tokens';
import { startTestServer } from '../../support/testServer';
import { startOutsideServices } from './outsideServices';

export const APP_RETURN = 'castlevisits://sign-in';

export function newDevice() {
  const verifier = newToken();
  return { verifier, challenge: hashOf(verifier) };
}

/** The server with production's mail and identity code, which talks to mocks on loopback. */
export async function startAccountsServer(options = {}) {
  const outside = await startOutsideServices();
  const real = accountsFromSettings(readSettings(accountsSettings, outside.settings));
  const accounts = { ...real, limits: localAccounts({}).parts.limits };
  const server = await startTestServer({ accounts, ...options });

  const postForm = (path, fields) =>
    fetch(server.url + path, { method: 'POST', redirect: 'manual', body: new URLSearchParams(fields) });

  /** As each provider does it: Apple posts a form, and Google redirects. */
  const callBack = (provider, fields) =>
    provider === 'apple'
      ? postForm('/auth/apple/callback', fields)
      : server.guest.get(`/auth/google/callback?${new URLSearchParams(fields)}`);

  function start(provider, device, redirect_uri = APP_RETURN) {
    const query = new URLSearchParams({ redirect_uri, code_challenge: device.challenge, state: 'app-state' });
    return server.guest.get(`/auth/${provider}/start?${query}`);
  }

  /** Goes through a provider, and gives the parameters that return to the app. */
  async function visitProvider(provider, device, claims, { user, ...signing } = {}) {
    const authorizeUrl = (await start(provider, device)).headers.get('location');
    const fields = await outside.provider.approve(authorizeUrl, claims, signing);
    const back = await callBack(provider, { ...fields, ...(user && { user }) });
    return Object.fromEntries(new URL(back.headers.get('location')).searchParams);
  }

  const askForLink = (email, device, more = {}) =>
    server.guest.post('/auth/email', {
      email,
      challenge: device.challenge,
      redirectUri: APP_RETURN,
      ...more,
    });

  const redeem = (provider, token, device, more = {}) =>
    server.guest.post('/auth/session', { provider, token, verifier: device?.verifier, ...more });

  return {
    ...server,
    ...outside,
    ...{ accounts, postForm, callBack, start, visitProvider, askForLink, redeem },
    lastMail: () => outside.mailbox.mail.at(-1),
    async byProvider(provider, claims, extras?) {
      const device = newDevice();
      return (await redeem(provider, (await visitProvider(provider, device, claims, extras)).code, device))
        .body;
    },
    async byEmail(email, more?) {
      const device = newDevice();
      await askForLink(email, device);
      return (await redeem('email', outside.mailbox.mail.at(-1).code, device, more)).body;
    },
    close: () => Promise.all([server.close(), outside.close()]),
  };
}
