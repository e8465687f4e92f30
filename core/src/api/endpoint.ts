import { z } from 'zod';
import type { Capability } from '../access';

/** One JSON call. The server routes, guards and documents it from this, and the app calls it from this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Capability;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent when the answer is 204. */
  reply?: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/** What a caller supplies. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** One part of a request, as the server has parsed it. */
export type ParsedPart<E extends Endpoint, P extends Part> = P extends keyof E ? z.output<E[P]> : unknown;

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType } ? z.output<E['reply']> : void;

export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

type Values = Record<string, string | number | boolean | null | undefined>;

/** The path and query string of a call, with every value escaped. */
export function pathOf(
  endpoint: Pick<Endpoint, 'path'>,
  request: { params?: unknown; query?: unknown },
): string {
  const params = request.params as Values;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const query = Object.entries((request.query ?? {}) as Values).flatMap(([name, value]) =>
    value == null ? [] : [[name, String(value)]],
  );
  return query.length > 0 ? `${path}?${new URLSearchParams(query).toString()}` : path;
}
