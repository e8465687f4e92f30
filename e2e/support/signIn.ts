import { signedInClient } from '../../server/test/support/apiClient';

/** Signs the phone in as `who` (see `signedInClient`), and gives an API client for the same account. */
export async function signIn(page, who = {}) {
  const client = await signedInClient(new URL(page.url()).origin, who);
  const session = { user: (await client.get('/me')).body.user, token: client.token };
  await page.evaluate((value) => localStorage.setItem('session', value), JSON.stringify(session));
  await page.reload();
  return client;
}
