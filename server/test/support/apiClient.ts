import { randomUUID } from 'node:crypto';

/** Calls a server over real HTTP. Each method gives `{status, headers, body}`; a Buffer goes as a JPEG. */
export function apiClient(url, token?) {
  async function call(method, path, body?, headers = {}) {
    const isBytes = Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': isBytes ? 'image/jpeg' : 'application/json' }),
        ...headers,
      },
      body: isBytes || body === undefined ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(`${bytes}`) : bytes,
    };
  }
  return {
    token,
    call,
    get: (path, headers?) => call('GET', path, undefined, headers),
    post: (path, body?) => call('POST', path, body),
    put: (path, body?) => call('PUT', path, body),
    patch: (path, body?) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
  };
}

/** A client signed in through the local stand-ins. `state` is trial, premium or lapsed. */
export async function signedInClient(
  url,
  { subject = randomUUID(), provider = 'google', email, state } = {},
) {
  const guest = apiClient(url);
  const { token } = (await guest.post('/local/token', { provider, subject, email })).body;
  const { accessToken, user } = (await guest.post('/auth/session', { provider, token })).body;
  const client = apiClient(url, accessToken);
  if (state) await client.put('/local/entitlement', { state });
  return { ...client, user, subject };
}
