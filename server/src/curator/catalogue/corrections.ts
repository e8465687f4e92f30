import { join } from 'node:path';
import type { AccessKind } from '@castles/core/models/background';
import type { Credit } from '@castles/core/models/credit';
import type { Condition, MonumentType } from '@castles/core/models/monument';
import { OSM_CREDIT } from '../clients/overpass';
import { CellError, type CellReader, choiceCell, webAddressCell, yesNoCell } from '../frame/cells';
import type { Report } from '../frame/report';
import { openSourceFile, type SourceFile } from '../frame/sourceFile';
import { column, optionalColumn, readSpreadsheet, refuseProblems, type ValuesOf } from '../frame/spreadsheet';
import { SERVER_DATA_DIR } from '../../paths';
import { latCell, lonCell } from './czechia';
import { oneLine } from './names';

export const CORRECTIONS_FILE = /(?<![a-z])(correction|oprav)[^/]*\.(csv|tsv|txt)$/i;

/** A correction becomes part of a database that is under the ODbL. */
const CURATORS: Credit = {
  author: 'Castle Visit Tracker curators',
  source: 'Castle Visit Tracker',
  licence: OSM_CREDIT.licence,
  licenceUrl: OSM_CREDIT.licenceUrl,
};

function textCell(maxLength: number): CellReader<string> {
  return (text) => {
    if (text.length > maxLength) throw new CellError(`is longer than ${maxLength} characters`);
    return text.split('\n').map(oneLine).join('\n');
  };
}
const nameCell: CellReader<string> = (text) => oneLine(textCell(120)(text));
const idCell: CellReader<string> = (text) => (/^q\d+$/i.test(text) ? text.toUpperCase() : text.toLowerCase());

const COLUMNS = {
  id: column(['id', 'monument', 'monument_id', 'wikidata', 'památka', 'id památky'], idCell),
  name: optionalColumn(['name', 'název'], nameCell),
  aliases: optionalColumn(['aliases', 'další názvy'], (text) => text.split('|').map(nameCell)),
  type: optionalColumn(
    ['type', 'typ'],
    choiceCell<MonumentType>({ castle: ['hrad'], chateau: ['zámek'], ruin: ['zřícenina'] }),
  ),
  condition: optionalColumn(
    ['condition', 'stav'],
    choiceCell<Condition>({
      accessible: ['přístupný', 'přístupná', 'přístupné', 'přístupno'],
      limited: ['omezený', 'omezeně', 'omezený přístup'],
      ruin: ['closed', 'zřícenina', 'nepřístupný', 'nepřístupné', 'zavřeno'],
    }),
  ),
  access: optionalColumn(
    ['access', 'vstup'],
    choiceCell<AccessKind>({ ticketed: ['placený'], free: ['volný'] }),
  ),
  lat: optionalColumn(['lat', 'latitude', 'šířka', 'zeměpisná šířka'], latCell),
  lon: optionalColumn(['lon', 'lng', 'longitude', 'délka', 'zeměpisná délka'], lonCell),
  municipality: optionalColumn(['municipality', 'obec'], nameCell),
  notable: optionalColumn(['notable', 'významná'], yesNoCell),
  openingHours: optionalColumn(
    ['opening_hours', 'hours', 'otevírací doba', 'návštěvní doba'],
    textCell(1000),
  ),
  admission: optionalColumn(['admission', 'vstupné'], textCell(1000)),
  website: optionalColumn(['website', 'web'], webAddressCell),
  retired: optionalColumn(['retired', 'retire', 'vyřadit'], yesNoCell),
  mergedInto: optionalColumn(['merged_into', 'merge_into', 'sloučit s'], idCell),
  note: optionalColumn(['note', 'reason', 'poznámka']),
  author: optionalColumn(['author', 'autor'], nameCell),
  source: optionalColumn(['source', 'zdroj'], nameCell),
  licence: optionalColumn(['licence', 'license'], nameCell),
};

type Cells = ValuesOf<typeof COLUMNS>;

/** What a curator says of one monument. It overrides every source. */
export interface Correction extends Partial<Omit<Cells, keyof Credit>> {
  id: string;
  /** The file and row. */
  at: string;
  credit: Credit;
}

/** An empty cell corrects nothing. One bad row refuses the file, so that half of an edit never goes out. */
export function readCorrections(file: SourceFile, report: Report, fileCredit = CURATORS): Correction[] {
  const { rows, problems, unknownHeadings } = readSpreadsheet(file, COLUMNS);
  for (const heading of unknownHeadings) report.note('Unknown column, ignored', `${file.name}: ${heading}`);
  const corrections = new Map<string, Correction>();
  for (const { at, values } of rows) {
    const { author, source, licence, ...cells } = values;
    const earlier = corrections.get(cells.id);
    if (earlier) problems.push(`${at}: ${cells.id} is also corrected in ${earlier.at}`);
    if ((cells.lat === undefined) !== (cells.lon === undefined))
      problems.push(`${at}: give both lat and lon`);
    if (author && !licence) problems.push(`${at}: it names an author but no licence`);
    const credit = licence
      ? {
          author: author ?? source ?? fileCredit.author,
          source: source ?? author ?? fileCredit.source,
          licence,
        }
      : { ...fileCredit, ...(source && { source }) };
    corrections.set(cells.id, { ...withoutUndefined(cells), id: cells.id, at, credit });
  }
  refuseProblems(problems);
  return [...corrections.values()];
}

export function withoutUndefined<Values extends object>(values: Values): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  ) as Partial<Values>;
}

/** A curator who changes the colour of a marker also withdraws the access that belongs to another colour. */
export function correctedAccess(
  found: AccessKind | null,
  { access, condition }: Partial<Correction>,
): AccessKind | null {
  if (access) return access;
  return !condition || condition === (found === 'ticketed' ? 'accessible' : 'ruin') ? found : null;
}

/** What the rules cannot mend in the facts from which the starter is built, and the names that the facts lack. */
export function readStarterCorrections(report: Report): Correction[] {
  const byId = new Map<string, Correction>();
  for (const name of ['starter-aliases.csv', 'starter-corrections.csv']) {
    for (const row of readCorrections(openSourceFile(join(SERVER_DATA_DIR, name), name), report)) {
      byId.set(row.id, { ...byId.get(row.id), ...row });
    }
  }
  return [...byId.values()];
}
