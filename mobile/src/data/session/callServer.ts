import { emitAppEvent } from '@/services/appEvents';
import { useSession } from './sessionStore';
import { CallFailure } from '@/services/api/failure';
import { SERVER_URL } from '@/services/api/serverUrl';
import { type Call, createCall } from '@/services/api/transport';

const call = createCall(SERVER_URL);

/** Calls our server as the current user, or with the `token` that the request names. */
export const callServer: Call = async (endpoint, request) => {
  const token = request.token === undefined ? useSession.getState().token : request.token;
  try {
    return await call(endpoint, { ...request, token });
  } catch (error) {
    const isRefused = error instanceof CallFailure && error.code === 'unauthorized';
    if (token && isRefused) emitAppEvent('tokenRefused', { token });
    throw error;
  }
};
