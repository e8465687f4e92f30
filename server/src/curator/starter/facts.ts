import { isLicensed } from '@castles/core/models/credit';
import type { MonumentType, Region } from '@castles/core/models/monument';
import { PHOTO_WIDTHS } from '@castles/core/models/photo';
import type { PhotoRow } from '../../db/schema/catalogue';
import { latCell, lonCell, regionNamed } from '../catalogue/czechia';
import { filePageOf, photoIdOf, wikiPath } from '../catalogue/photoRows';
import { COMMONS, deedOf, plainAuthor } from '../clients/commonsCredit';
import { CellError, choiceCell, patternCell, yesNoCell } from '../frame/cells';
import type { Report } from '../frame/report';
import { SourceError } from '../frame/sourceError';
import type { SourceFile } from '../frame/sourceFile';
import type { SourceFolder } from '../frame/sourceFolder';
import { column, optionalColumn, readWholeSpreadsheet, type ValuesOf } from '../frame/spreadsheet';

function regionCell(text: string): Region {
  const region = regionNamed(text);
  if (!region) throw new CellError('is not a Czech region');
  return region;
}

const idColumn = column(['wikidata'], patternCell(/^Q\d+$/, 'a Wikidata id'));

const PLACE_COLUMNS = {
  id: idColumn,
  label: column(['name']),
  // A castle rebuilt as a chateau looks like a chateau today.
  type: column(
    ['kind'],
    choiceCell<MonumentType>({ castle: ['hrad'], chateau: ['zamek', 'hradozamek'], ruin: ['zricenina'] }),
  ),
  lat: column(['lat'], latCell),
  lon: column(['lon'], lonCell),
  locality: optionalColumn(['locality']),
  region: column(['region'], regionCell),
  isTicketed: column(['ticketed'], yesNoCell),
  isRunByNpu: column(['run_by_npu'], yesNoCell),
  isNational: column(['national_monument'], yesNoCell),
};
export type Place = ValuesOf<typeof PLACE_COLUMNS>;

const CREDIT_COLUMNS = {
  id: idColumn,
  fileName: column(['commons_file']),
  author: optionalColumn(['author']),
  licence: optionalColumn(['licence', 'license']),
};

function fileIn(folder: SourceFolder, name: string): SourceFile {
  const [file] = folder.files(new RegExp(`(^|/)${name}\\.csv$`, 'i'));
  if (!file) throw new SourceError(`The folder has no ${name}.csv`);
  return file;
}

export function readPlaces(folder: SourceFolder): Place[] {
  return readWholeSpreadsheet(fileIn(folder, 'places'), PLACE_COLUMNS).map((row) => row.values);
}

/** Each monument's photo, by its id. */
export function readCovers(folder: SourceFolder, report: Report): Map<string, PhotoRow> {
  const covers = new Map<string, PhotoRow>();
  for (const { values } of readWholeSpreadsheet(fileIn(folder, 'photo-credits'), CREDIT_COLUMNS)) {
    const { id, fileName, author, licence = '' } = values;
    if (!author || !isLicensed({ licence })) {
      report.note('Dropped photos: no licence or author', fileName);
      continue;
    }
    covers.set(id, {
      id: photoIdOf(id, fileName),
      monumentId: id,
      order: 0,
      // The file's size is unknown here. This page redirects to a thumbnail, or to a smaller original.
      originUrl: `https://commons.wikimedia.org/wiki/Special:FilePath/${wikiPath(fileName)}?width=${Math.max(...PHOTO_WIDTHS)}`,
      author: plainAuthor(author),
      source: COMMONS,
      licence,
      sourceUrl: filePageOf(fileName),
      licenceUrl: deedOf(licence),
    });
  }
  return covers;
}
