import { create } from 'zustand';
import { withoutPrivateData } from './withoutPrivateData';

export const MAX_LOGGED_ERRORS = 100;
const MAX_MESSAGE_LENGTH = 400;
const MAX_CALLERS = 6;

export interface LoggedError {
  /** When it last happened, as an ISO time. */
  at: string;
  where: string;
  description: string;
  times: number;
}

/** Oldest first. */
export const useErrorLog = create<{ errors: readonly LoggedError[] }>(() => ({ errors: [] }));

function describe(error: unknown): string {
  const { message, stack, code } = Object(error) as Partial<Error> & { code?: unknown };
  const heading = [error instanceof Error && error.name, code].filter(Boolean).join(' ');
  const text = typeof error === 'object' && error ? String(message ?? 'no message') : String(error);
  // The word that the cut falls in goes whole: half of an address would not be recognised.
  const shortened =
    text.length > MAX_MESSAGE_LENGTH ? text.slice(0, MAX_MESSAGE_LENGTH).replace(/\S*$/, '…') : text;
  const callers = [...String(stack).matchAll(/^\s+at (?:async |new )?([\w$.]+) \(/gm)].map(
    ([, name]) => name,
  );
  return [
    withoutPrivateData(heading ? `${heading}: ${shortened}` : shortened).replace(/\s+/g, ' '),
    ...callers.slice(0, MAX_CALLERS),
  ].join(' < ');
}

/**
 * Keeps an error in the log that the user can share from Account. `where` is a fixed phrase such as "photo upload".
 * A repeated error takes one line, so a day without signal pushes nothing else out.
 */
export function logError(where: string, error: unknown): void {
  const description = describe(error);
  useErrorLog.setState(({ errors }) => {
    const earlier = errors.find((logged) => logged.where === where && logged.description === description);
    const latest = { at: new Date().toISOString(), where, description, times: (earlier?.times ?? 0) + 1 };
    return { errors: [...errors.filter((logged) => logged !== earlier), latest].slice(-MAX_LOGGED_ERRORS) };
  });
}
