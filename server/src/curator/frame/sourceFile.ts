import { readFileSync, statSync } from 'node:fs';
import { decodeText } from '@castles/core/decodeText';
import { SourceError } from './sourceError';

export const MAX_SOURCE_BYTES = 256 * 1024 * 1024;

/** The text of a file or a feed, with the name by which messages call it. */
export interface SourceFile {
  name: string;
  text(): string;
}

export function openSourceFile(path: string, name = path): SourceFile {
  let text: string | undefined;
  function read(): string {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats?.isFile()) throw new SourceError(`There is no file ${path}`);
    if (stats.size > MAX_SOURCE_BYTES) throw new SourceError(`${name} is larger than the limit of 256 MB`);
    return decodeText(readFileSync(path));
  }
  return { name, text: () => (text ??= read()) };
}
