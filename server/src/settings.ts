import type { z } from 'zod';
import { OperatorError } from './operatorError';

/** Reads settings from the environment, and names every one that is missing or wrong. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env = process.env): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, code, message }) => {
    const name = path.join('.');
    return `  ${name}: ${code === 'custom' || name in given ? message : 'missing'}`;
  });
  throw new OperatorError(`These settings need attention:\n${lines.join('\n')}`);
}
