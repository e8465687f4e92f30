import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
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

/** Holds the deletion log, and in local mode the embedded database. */
export const dataDirSetting = z.string().default('.data');

/** PEM text, in which `\n` may stand for a line break, as it does in a service account's JSON file. */
export function pemSetting<Value>(
  expected: string,
  read: (text: string) => Value | undefined,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      const value = read(text.replaceAll('\\n', '\n'));
      if (value) return value;
    } catch {
      // OpenSSL's own message names no setting; the one below does.
    }
    context.addIssue({ code: 'custom', message: `must be ${expected} in PEM form` });
    return z.NEVER;
  });
}

export const privateKeySetting = (type: 'ec' | 'rsa'): z.ZodType<KeyObject, string> =>
  pemSetting(`an ${type.toUpperCase()} private key`, (text) => {
    const key = createPrivateKey(text);
    return key.asymmetricKeyType === type ? key : undefined;
  });
