import { z } from 'zod';

/** An e-mail or web address for the User-Agent. */
export const contactSetting = z
  .string()
  .regex(/^[ -~]+$/, 'must be an e-mail or web address in plain ASCII')
  .optional();

/** How we name ourselves to the open services, which refuse anonymous callers. */
export function userAgent(contact: string | undefined): string {
  return `CastleVisitTracker/0.1${contact ? ` (${contact})` : ''}`;
}

/** The wait that a reply asks for, given in seconds or as a date. */
export function retryAfterMs(response: Response): number | undefined {
  const header = response.headers.get('retry-after') ?? '';
  const waitMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(waitMs) ? undefined : Math.max(0, waitMs);
}

/** A reply's body, or undefined as soon as it exceeds `maxBytes`. */
export async function bodyWithin(response: Response, maxBytes: number): Promise<Buffer | undefined> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > maxBytes) return undefined;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
