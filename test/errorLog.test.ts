import { beforeEach, expect, it } from 'vitest';
import { CallFailure } from '@/services/api/failure';
import { logError, MAX_LOGGED_ERRORS, useErrorLog } from '@/services/errors/logError';

const logged = () => useErrorLog.getState().errors;
const TOKEN = 'kQ3vX-7bNzR_pLw0aYhT5cJmE9uGdS2fKoVi8xBn4qA';

beforeEach(() => useErrorLog.setState({ errors: [] }));

it.each([
  [`Refused Bearer ${TOKEN}`, TOKEN.slice(0, 8)],
  [`No session ${TOKEN} here`, TOKEN.slice(-8)],
  ['accessToken=short', 'short'],
  ['Cannot open castlevisits://sign-in?code=abc', 'abc'],
  ['No user jana.nováková+hrady@example.org', 'nov'],
  ['email=jana%40example.org', 'jana'],
  [`${'long '.repeat(78)}jana.novakova@example.org`, 'jana'],
  ['Failed to connect from /192.168.1.20 (port 4711)', '168'],
  ['No route to 2001:db8:85a3::8a2e:370:7334', '8a2e'],
  ['Bad fix {lat: 49.93944, lon: 14.18806}', '93944'],
  ['Poloha 49,93944 14,18806', '18806'],
  ['No app for geo:49.9,14.1', '49.9'],
  [`Unexpected token 'M', "Met Petr here" is not valid JSON`, 'Petr'],
])('keeps private data out of: %s', (message, secret) => {
  for (const error of [new Error(message), message, { message }]) logError('test', error);
  expect(logged().length).toBeGreaterThan(0);
  expect(
    logged()
      .map(({ description }) => description)
      .join(),
  ).not.toContain(secret);
});

it('keeps what a developer needs', () => {
  const saveVisit = () => new TypeError("Cannot read property 'name' of undefined");
  logError('check-in', saveVisit());
  logError('sync', new CallFailure('refused', { code: 'too_many', message: 'At most 1000 visits' }));
  expect(logged()).toMatchObject([
    {
      where: 'check-in',
      description: expect.stringContaining("TypeError: Cannot read property 'name' of undefined < saveVisit"),
    },
    { where: 'sync', description: expect.stringContaining('too_many: At most 1000 visits') },
  ]);
});

it('takes whatever was thrown', () => {
  for (const thrown of [undefined, null, 7, Object.create(null), Symbol('odd')]) logError('test', thrown);
  expect(logged()).toHaveLength(5);
});

it('counts a repeated error on one line, and forgets the oldest', () => {
  for (let count = 0; count < MAX_LOGGED_ERRORS + 10; count++) {
    logError('test', `fault ${count}`);
    logError('sync', 'unreachable');
  }
  expect(logged()).toHaveLength(MAX_LOGGED_ERRORS);
  expect(logged()[0].description).toBe('fault 11');
  expect(logged().at(-1)).toMatchObject({ description: 'unreachable', times: MAX_LOGGED_ERRORS + 10 });
});
