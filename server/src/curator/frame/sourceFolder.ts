import { readdirSync, statSync } from 'node:fs';
import { basename, dirname, join, sep } from 'node:path';
import { type Credit, isLicensed } from '@castles/core/models/credit';
import { OperatorError } from '../../operatorError';
import { webAddressCell } from './cells';
import { openSourceFile, type SourceFile } from './sourceFile';
import { column, optionalColumn, readWholeSpreadsheet } from './spreadsheet';

const CREDITS_FILE = /(^|\/)sources\.csv$/i;
/** Hidden files, and the lock files that Excel keeps beside an open sheet. */
const NOT_DATA = /(^|\/)(\.|~\$)/;

export const HOW_TO_STATE_A_LICENCE =
  'name it in sources.csv or in a --sources file, or give --licence and --author';

export const CREDIT_COLUMNS = {
  author: column(['author', 'autor']),
  licence: optionalColumn(['licence', 'license']),
  source: optionalColumn(['source', 'zdroj']),
  sourceUrl: optionalColumn(['source_url', 'adresa zdroje'], webAddressCell),
  licenceUrl: optionalColumn(['licence_url', 'license_url', 'adresa licence'], webAddressCell),
};

/** The files under --from. Each one's `name` is its path inside the folder. */
export interface SourceFolder {
  /** Those whose path matches, subfolders included, in a fixed order. */
  files(pattern: RegExp): SourceFile[];
  /** Undefined if nothing states the file's licence: drop what it holds. */
  creditOf(file: SourceFile): Credit | undefined;
}

export interface StatedCredits {
  /** A sources.csv that lies elsewhere, for a folder that cannot be written to. */
  sources?: string;
  /** These two cover every file that no sources.csv names. */
  licence?: string;
  author?: string;
}

function readCredits(file: SourceFile, folder: string): [string, Credit][] {
  const columns = { file: column(['file', 'soubor']), ...CREDIT_COLUMNS };
  return readWholeSpreadsheet(file, columns).map(({ values: { file: name, ...credit } }) => [
    join(folder, name.replaceAll('\\', '/')).toLowerCase(),
    { ...credit, licence: credit.licence ?? '', source: credit.source ?? credit.author },
  ]);
}

function listFiles(path: string): SourceFile[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new OperatorError(`--from: there is no folder ${path}`);
  if (stats.isFile()) return [openSourceFile(path, basename(path))];
  return readdirSync(path, { recursive: true, encoding: 'utf8' })
    .map((name) => name.replaceAll(sep, '/'))
    .filter((name) => !NOT_DATA.test(name) && statSync(join(path, name), { throwIfNoEntry: false })?.isFile())
    .sort()
    .map((name) => openSourceFile(join(path, name), name));
}

export function openSourceFolder(path: string, { sources, licence, author }: StatedCredits): SourceFolder {
  if (!licence !== !author) throw new OperatorError('Give --licence and --author together.');
  const all = listFiles(path);
  const credits = new Map([
    ...all.flatMap((file) => (CREDITS_FILE.test(file.name) ? readCredits(file, dirname(file.name)) : [])),
    ...(sources ? readCredits(openSourceFile(sources), '.') : []),
  ]);
  const otherwise = licence && author ? { author, source: author, licence } : undefined;
  return {
    files: (pattern) => all.filter(({ name }) => pattern.test(name) && !CREDITS_FILE.test(name)),
    creditOf({ name }) {
      const key = join(name).toLowerCase();
      const credit = credits.get(key) ?? credits.get(basename(key)) ?? otherwise;
      return credit && isLicensed(credit) ? credit : undefined;
    },
  };
}
