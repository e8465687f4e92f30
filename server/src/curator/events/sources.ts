import { parse } from 'node:path';
import { type Credit, isLicensed } from '@castles/core/models/credit';
import { z } from 'zod';
import { readSettings } from '../../settings';
import { webAddressCell } from '../frame/cells';
import type { JobContext } from '../frame/job';
import { openSourceFile, type SourceFile } from '../frame/sourceFile';
import { CREDIT_COLUMNS, type SourceFolder } from '../frame/sourceFolder';
import { column, optionalColumn, readWholeSpreadsheet } from '../frame/spreadsheet';
import { mentionsOfnEvent } from './readOfn';
import { isEventSheet } from './readSheet';

export interface EventSource {
  /** A file's path inside the folder, or a feed's address. Reading it again replaces all that it gave before. */
  origin: string;
  credit: Credit | undefined;
  /** The monument of a source that covers only one. */
  monument?: string;
  read<Result>(parseFile: (file: SourceFile) => Result): Result | Promise<Result>;
}

const NAMED_AS_EVENTS = /event|akce|ud[aá]lost/i;

const FEED_COLUMNS = {
  url: column(['url', 'adresa'], (text) => webAddressCell(text.replace(/^webcal:/i, 'https:'))),
  ...CREDIT_COLUMNS,
  monument: optionalColumn(['monument', 'památka']),
};

export const isFeed = (origin: string): boolean => /^https?:\/\//i.test(origin);

/** A file that is named as events counts even if it is broken, so that its fault is told. */
export function eventFilesIn(folder: SourceFolder): SourceFile[] {
  const isNamed = ({ name }: SourceFile): boolean =>
    NAMED_AS_EVENTS.test(parse(name).name) && !/feeds/i.test(name);
  return [
    ...folder.files(/\.(csv|tsv)$/i).filter((file) => isNamed(file) || isEventSheet(file)),
    ...folder.files(/\.(ics|ical)$/i),
    ...folder.files(/\.json(ld)?$/i).filter((file) => isNamed(file) || mentionsOfnEvent(file.text())),
  ];
}

export function fileSources(folder: SourceFolder, isMonumentId: (id: string) => boolean): EventSource[] {
  return eventFilesIn(folder).map((file) => ({
    origin: file.name,
    credit: folder.creditOf(file),
    monument: [parse(file.name).name].find(isMonumentId),
    read: (parseFile) => parseFile(file),
  }));
}

/** Undefined when no list of feeds is set. */
export function feedSources({ env, http }: JobContext): EventSource[] | undefined {
  const { EVENT_FEEDS } = readSettings(z.object({ EVENT_FEEDS: z.string().optional() }), env);
  if (!EVENT_FEEDS) return undefined;
  return readWholeSpreadsheet(openSourceFile(EVENT_FEEDS), FEED_COLUMNS).map(({ values }) => {
    const { url, monument, author, source = author, licence = '', ...links } = values;
    return {
      origin: url,
      credit: isLicensed({ licence }) ? { author, source, licence, ...links } : undefined,
      monument,
      read: (parseFile) => http.request({ url, parse: (text) => parseFile({ name: url, text: () => text }) }),
    };
  });
}
