import { z } from 'zod';
import { OperatorError } from '../../operatorError';

/** A service or a file could not be read. The message names it and the cause. */
export class SourceError extends OperatorError {}

/** The service may answer properly if it is asked again later. */
export class TransientError extends SourceError {
  constructor(
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

/** Another run saved between this one's reading and its saving. */
export class OvertakenError extends SourceError {
  constructor(what: string) {
    super(`Another run changed ${what} meanwhile, so nothing was saved. Run this again.`);
  }
}

export function parseJson(text: string, origin: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new SourceError(`${origin} is not valid JSON: ${(error as Error).message}`);
  }
}

/** Holds outside data to the shape that we rely on. */
export function checkShape<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
  origin: string,
): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues as [z.core.$ZodIssue];
  throw new SourceError(`${origin} has an unexpected shape at "${z.core.toDotPath(path)}": ${message}`);
}
