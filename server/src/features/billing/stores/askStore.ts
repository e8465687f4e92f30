import type { z } from 'zod';
import { StoreOutage } from './store';

/** Short enough for the server to answer within the 10 s that the app waits. */
export const STORE_TIMEOUT_MS = 4000;

export interface StoreAnswer {
  status: number;
  body: unknown;
}

export async function askStore(url: string, request: RequestInit): Promise<StoreAnswer> {
  try {
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    const response = await fetch(url, { ...request, redirect: 'error', signal });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  } catch (error) {
    throw new StoreOutage(`no usable answer (${(error as Error).name})`);
  }
}

/** Any answer but the expected one is an outage, a refusal of our own key included: it says nothing of the user. */
export function expectAnswer<Schema extends z.ZodType>(
  answer: StoreAnswer,
  schema: Schema,
): z.output<Schema> {
  if (answer.status >= 300) throw new StoreOutage(`it answered ${answer.status}`);
  const parsed = schema.safeParse(answer.body);
  if (!parsed.success) throw new StoreOutage('its answer has an unknown form');
  return parsed.data;
}
