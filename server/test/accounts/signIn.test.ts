import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { generateKeyPair } from 'jose';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sessions, users } from '../../src/db/schema/accounts';
import { tidyAccounts } from '../../src/features/accounts/housekeeping';
import { smtpMailer } from '../../src/mail';
import { apiClient } from '../support/apiClient';
import { APP_RETURN, newDevice, startAccountsServer } from './support/accountsServer';
import { tablesHolding } from './support/everyRow';
import { PUBLIC_URL } from './support/outsideServices';

let server;
beforeAll(async () => void (server = await startAccountsServer()));
afterAll(() => server.close());

const MINUTE = 60_000;
const newAddress = (domain = 'example.org') => `${randomUUID()}@${domain}`;
const outcomeOf = ({ status, body }) => [status, body.error?.code];

describe('an e-mail link', () => {
  it('survives a scanner and another device, then works once for the device that asked', async () => {
    const device = newDevice();
    expect((await server.askForLink(' Eva@Example.org ', device)).status).toBe(204);
    const { to, path, code } = server.lastMail();
    expect(to).toEqual(['eva@example.org']);
    await server.guest.call('HEAD', path);
    expect(`${(await server.guest.get(path)).body}`).toContain(
      `${APP_RETURN}?provider=email&#38;code=${code}`,
    );

    for (const [provider, other] of [
      ['email', newDevice()],
      ['email', undefined],
      ['google', device],
    ]) {
      expect(outcomeOf(await server.redeem(provider, code, other))).toEqual([401, 'bad_proof']);
    }
    const replies = await Promise.all([1, 2, 3].map(() => server.redeem('email', code, device)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
    const { user } = replies.find(({ status }) => status === 200).body;
    expect(user).toMatchObject({
      email: 'eva@example.org',
      displayName: expect.stringMatching(/^Visitor \d{4}$/),
    });
    expect((await server.guest.get(path)).status).toBe(410);
  });

  it.each([
    [14, 200],
    [15, 401],
  ])('after %i minutes gets %i', async (minutes, status) => {
    const device = newDevice();
    await server.askForLink(newAddress(), device);
    server.advanceClock(minutes * MINUTE);
    expect((await server.redeem('email', server.lastMail().code, device)).status).toBe(status);
  });

  it('comes in Czech, as does its page', async () => {
    await server.askForLink(newAddress(), newDevice(), { language: 'cs' });
    expect(server.lastMail().message).toContain('Přihlásit se');
    expect(`${(await server.guest.get(server.lastMail().path)).body}`).toContain('Otevřít aplikaci');
  });

  it('is not sent to a malformed address, or for a foreign redirect', async () => {
    const before = server.mailbox.mail.length;
    for (const email of ['eva', 'a@example.org, b@example.org', 'a@example.org\r\nBcc: b@example.org']) {
      expect(outcomeOf(await server.askForLink(email, newDevice()))).toEqual([400, 'bad_request']);
    }
    const foreign = await server.askForLink(newAddress(), newDevice(), {
      redirectUri: 'https://other.example/sign-in',
    });
    expect(outcomeOf(foreign)).toEqual([400, 'bad_redirect']);
    expect(server.mailbox.mail).toHaveLength(before);
  });

  it('tells a mailbox that does not exist from a mail server that is down', async () => {
    expect(outcomeOf(await server.askForLink('nobody@example.org', newDevice()))).toEqual([
      422,
      'mail_refused',
    ]);
    server.mailbox.isDown = true;
    expect(outcomeOf(await server.askForLink(newAddress(), newDevice()))).toEqual([503, 'mail_failed']);
    server.mailbox.isDown = false;
  });

  it('goes to a relay that is not known to be on this machine only over TLS', async () => {
    // The mock offers no TLS. This other spelling of its address is not on the mailer's list of local names.
    const url = server.settings.SMTP_URL.replace('127.0.0.1', '[::ffff:127.0.0.1]');
    const mail = { to: newAddress(), subject: 'Link', text: `${PUBLIC_URL}/auth/link?code=x` };
    await expect(smtpMailer(url, 'hello@castles.example')(mail)).rejects.toMatchObject({ code: 'ETLS' });
  });

  it('is stored only as a hash, as is the access token', async () => {
    const { accessToken } = await server.byEmail(newAddress());
    await server.askForLink(newAddress(), newDevice());
    expect(await tablesHolding(server.db, accessToken, server.lastMail().code)).toEqual([]);
  });
});

describe.each(['google', 'apple'])('signing in with %s', (provider) => {
  it('returns through our callback with a code that only the asking device can use, once', async () => {
    const device = newDevice();
    const asked = new URL((await server.start(provider, device)).headers.get('location')).searchParams;
    expect(asked.get('redirect_uri')).toBe(`${PUBLIC_URL}/auth/${provider}/callback`);
    expect(asked.get('response_mode')).toBe(provider === 'apple' ? 'form_post' : null);

    const back = await server.visitProvider(provider, device, { sub: randomUUID() });
    expect(back).toEqual({ provider, state: 'app-state', code: expect.any(String) });
    expect((await server.redeem(provider, back.code, newDevice())).status).toBe(401);
    expect((await server.redeem(provider, back.code, device)).body.user).toMatchObject({
      provider,
      email: null,
    });
    expect((await server.redeem(provider, back.code, device)).status).toBe(401);
  });

  it('can be repeated by its device after a lost reply, which ends the session that never arrived', async () => {
    const device = newDevice();
    const { code } = await server.visitProvider(provider, device, { sub: randomUUID() });
    const redeem = (who) => server.redeem(provider, code, who, { allowRepeat: true });
    const [lost, repeated] = [await redeem(device), await redeem(device)].map(({ body }) =>
      apiClient(server.url, body.accessToken ?? 'none'),
    );
    expect([(await lost.get('/me')).status, (await repeated.get('/me')).status]).toEqual([401, 200]);
    expect((await redeem(newDevice())).status).toBe(401);
    await repeated.delete('/auth/session');
    expect((await redeem(device)).status).toBe(401);
  });

  it.each([
    ['another issuer', { iss: 'https://other.example' }],
    ['another audience', { aud: 'other-app' }],
    ['a past expiry', { exp: 1_700_000_000 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'earlier' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
    ['another key', {}, async () => ({ key: (await generateKeyPair('RS256')).privateKey })],
    ['a shared-secret signature', {}, async () => ({ alg: 'HS256', key: new Uint8Array(32) })],
  ])('refuses a token with %s', async (_, claims, signing?) => {
    const back = await server.visitProvider(
      provider,
      newDevice(),
      { sub: 'x', ...claims },
      await signing?.(),
    );
    expect(back).toEqual({ provider, state: 'app-state', error: 'server_error' });
  });

  it('takes a state and its nonce once, and only for 15 minutes', async () => {
    const begin = async () => (await server.start(provider, newDevice())).headers.get('location');
    const answer = async (url) =>
      (await server.callBack(provider, await server.provider.approve(url, { sub: 'x' }))).status;
    const [first, second] = [await begin(), await begin()];
    expect([await answer(first), await answer(first)]).toEqual([303, 410]);
    server.advanceClock(15 * MINUTE);
    expect(await answer(second)).toBe(410);
  });

  it('passes a cancellation on as one', async () => {
    const state = new URL(
      (await server.start(provider, newDevice())).headers.get('location'),
    ).searchParams.get('state');
    const error = provider === 'apple' ? 'user_cancelled_authorize' : 'access_denied';
    const back = await server.callBack(provider, { state, error });
    expect(back.headers.get('location')).toBe(
      `${APP_RETURN}?provider=${provider}&state=app-state&error=access_denied`,
    );
  });

  it('sends a code nowhere but to the app', async () => {
    for (const target of [
      `${PUBLIC_URL}.other.example/sign-in`,
      'otherapp://sign-in',
      `${APP_RETURN}/../x`,
    ]) {
      expect(outcomeOf(await server.start(provider, newDevice(), target))).toEqual([400, 'bad_redirect']);
    }
  });
});

describe('an account', () => {
  it.each([
    ['google', 'gmail.com', { email_verified: true }, true],
    ['google', 'example.org', { email_verified: true, hd: 'example.org' }, true],
    ['google', 'example.org', { email_verified: true }, false],
    ['google', 'gmail.com', { email_verified: false }, false],
    ['apple', 'example.org', { email_verified: true }, true],
    ['apple', 'example.org', { email_verified: 'true' }, true],
    ['apple', 'example.org', { email_verified: 'false' }, false],
  ])('of %s at %s with %j is shared with the e-mail link: %s', async (provider, domain, claims, isShared) => {
    const byProvider = (email) =>
      server.byProvider(provider, { sub: email, email: email.toUpperCase(), ...claims });
    for (const order of [
      [byProvider, server.byEmail],
      [server.byEmail, byProvider],
    ]) {
      const email = newAddress(domain);
      const [first, second] = [await order[0](email), await order[1](email)];
      expect(first.user.id === second.user.id).toBe(isShared);
    }
  });

  it('follows the subject when the address changes, and lets go of the old address', async () => {
    const [sub, before, after] = [randomUUID(), newAddress('gmail.com'), newAddress('gmail.com')];
    const { user } = await server.byProvider('google', { sub, email: before, email_verified: true });
    const later = await server.byProvider('google', { sub, email: after, email_verified: true });
    expect(later.user).toMatchObject({ id: user.id, email: after });
    expect((await server.byEmail(before)).user.id).not.toBe(user.id);
  });

  it('is made once when first sign-ins race', async () => {
    const email = newAddress();
    const clients = await Promise.all(
      ['email', 'google', 'apple', 'google'].map((provider) => server.signIn({ provider, email })),
    );
    expect(new Set(clients.map(({ user }) => user.id)).size).toBe(1);
  });

  it('starts with the first name that the provider gives, but never with an address', async () => {
    const nameFrom = async (provider, claims, extras?) =>
      (await server.byProvider(provider, { sub: randomUUID(), ...claims }, extras)).user.displayName;
    expect(await nameFrom('google', { given_name: 'Eva', name: 'Eva Nováková' })).toBe('Eva');
    expect(await nameFrom('apple', {}, { user: '{"name":{"firstName":"Jiří"}}' })).toBe('Jiří');
    expect(await nameFrom('apple', {}, { user: '{broken' })).toMatch(/^Visitor/);
    expect(await nameFrom('google', { given_name: 'eva@gmail.com' })).toMatch(/^Visitor/);
  });

  it('takes a new display name of one line and up to 40 characters', async () => {
    const client = await server.signIn();
    for (const displayName of [
      '',
      '  ',
      '\u200b',
      'a\nb',
      'a\u202eb',
      'a\0',
      '\u3164',
      'a\u001b[2J',
      `a${'\u0301'.repeat(9)}`,
      'Fuck off',
      'x'.repeat(41),
    ]) {
      expect((await client.patch('/me', { displayName })).status).toBe(400);
    }
    await client.patch('/me', { displayName: ' Eliška 🏰 ', entitlement: 'premium' });
    expect((await client.get('/me')).body.user).toMatchObject({
      displayName: 'Eliška 🏰',
      entitlement: 'free',
    });
  });

  it('signs out one device and leaves the other', async () => {
    const [phone, tablet] = [
      await server.signIn({ subject: 'two' }),
      await server.signIn({ subject: 'two' }),
    ];
    expect((await phone.delete('/auth/session')).status).toBe(204);
    expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([401, 200]);
  });

  it('keeps a device that is used signed in for years, and not one that lay unused for 400 days', async () => {
    const [used, unused] = [
      await server.signIn({ subject: 'idle' }),
      await server.signIn({ subject: 'idle' }),
    ];
    for (let year = 0; year < 3; year++) {
      server.advanceClock(399 * 24 * 60 * MINUTE);
      expect((await used.get('/me')).status).toBe(200);
    }
    expect((await unused.get('/me')).status).toBe(401);
    await tidyAccounts(server, server.app.log);
    expect(await server.db.$count(sessions, eq(sessions.userId, used.user.id))).toBe(1);
    server.advanceClock(400 * 24 * 60 * MINUTE);
    expect((await used.get('/me')).status).toBe(401);
  });

  it('is never mixed up with another whose request arrives at the same moment', async () => {
    const clients = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
    const replies = await Promise.all(
      [...clients, apiClient(server.url, 'wrong')].map((client) => client.get('/me')),
    );
    expect(replies.map(({ body }) => body.user?.id)).toEqual([
      ...clients.map(({ user }) => user.id),
      undefined,
    ]);
  });

  it('gets its id back from a phone after a backup without it is restored, and nobody else does', async () => {
    const email = newAddress();
    const { user, recoveryKey } = await server.byEmail(email);
    await server.db.delete(users).where(eq(users.id, user.id));
    expect((await server.byEmail(newAddress(), { recoveryKey })).user.id).not.toBe(user.id);
    expect((await server.byEmail(email, { recoveryKey })).user.id).toBe(user.id);
  });
});
