import { signedInClient } from '../../server/test/support/apiClient';

/** Runs before the app does, and on the next load only. */
function plantSession({ user, token }) {
  if (localStorage.getItem(`planted.${token}`)) return;
  localStorage.setItem(`planted.${token}`, 'yes');
  localStorage.setItem('session.user', JSON.stringify(user));
  localStorage.setItem('session.token', JSON.stringify({ userId: user.id, token }));
}

/**
 * Restarts the phone signed in as `who` (see `signedInClient`), with the guest's data adopted. Gives an API client
 * for the same account that shares the phone's token, so `client.delete('/auth/session')` earns the phone a 401.
 */
export async function signIn(page, who = {}) {
  const client = await signedInClient(new URL(page.url()).origin, who);
  const { user } = (await client.get('/me')).body;
  await page.addInitScript(plantSession, { user, token: client.token });
  await page.reload();
  await page.locator('[role=tablist]').waitFor({ state: 'attached', timeout: 60_000 });
  return client;
}
