import type { AccessKind, Background } from '@castles/core/models/background';
import { isLicensed } from '@castles/core/models/credit';
import type { MonumentType, Region } from '@castles/core/models/monument';
import { latCell, lonCell, regionNamed } from '../catalogue/czechia';
import { articleAddress } from '../catalogue/wikiAddresses';
import { CellError, choiceCell, decimalCell, patternCell, webAddressCell, yesNoCell } from '../frame/cells';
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
    choiceCell<MonumentType>({
      castle: ['hrad', 'tvrz', 'pevnost'],
      chateau: ['zamek', 'hradozamek', 'hospital'],
      ruin: ['zricenina'],
    }),
  ),
  lat: column(['lat'], latCell),
  lon: column(['lon'], lonCell),
  locality: optionalColumn(['locality']),
  region: column(['region'], regionCell),
  isTicketed: column(['ticketed'], yesNoCell),
  isRunByNpu: column(['run_by_npu'], yesNoCell),
  isNational: column(['national_monument'], yesNoCell),
};

const yearCell = decimalCell(1, 2100);

function foundedCell(text: string): NonNullable<Background['founded']> {
  const [, century, year, decade] = /^(?:century (\d{1,2})|(\d{3,4})(s)?)$/.exec(text) ?? [];
  if (century) return { precision: 'century', value: Number(century) };
  if (!year) throw new CellError('is not a year, a decade such as 1730s, or a century such as "century 14"');
  return { precision: decade ? 'decade' : 'year', value: Number(year) };
}

const DETAIL_COLUMNS = {
  id: idColumn,
  founded: optionalColumn(['founded'], foundedCell),
  firstMention: optionalColumn(['first_mention'], yearCell),
  access: optionalColumn(['access'], choiceCell<AccessKind>({ ticketed: [], free: [] })),
  website: optionalColumn(['website'], webAddressCell),
  title: optionalColumn(['cs_wikipedia']),
  visitors: optionalColumn(['visitors'], decimalCell(0, 1e8)),
  visitorsYear: optionalColumn(['visitors_year'], yearCell),
};

const GONE_COLUMNS = { id: idColumn, why: column(['why']) };

const CREDIT_COLUMNS = {
  id: idColumn,
  fileName: column(['commons_file']),
  author: optionalColumn(['author']),
  licence: optionalColumn(['licence', 'license']),
};

export interface CreditedFile {
  fileName: string;
  author: string;
  licence: string;
}

/** All that the files say of one Wikidata item. */
export interface PlaceFacts extends Omit<ValuesOf<typeof PLACE_COLUMNS>, 'isTicketed'> {
  access: AccessKind | null;
  website: string | null;
  background: Background;
  photo?: CreditedFile;
  /** Why it no longer stands. */
  gone?: string;
}

export function fileIn(folder: SourceFolder, name: string): SourceFile {
  const [file] = folder.files(new RegExp(`(^|/)${name}\\.csv$`, 'i'));
  if (!file) throw new SourceError(`The folder has no ${name}.csv`);
  return file;
}

const byId = <Values extends { id: string }>(rows: { values: Values }[]): Map<string, Values> =>
  new Map(rows.map(({ values }) => [values.id, values]));

function backgroundOf(details: Partial<ValuesOf<typeof DETAIL_COLUMNS>> = {}): Background {
  const { founded, firstMention, visitors, visitorsYear, title } = details;
  return {
    ...(founded && { founded }),
    ...(firstMention && { firstMention }),
    ...(visitors && visitorsYear && { visitors: { count: visitors, year: visitorsYear } }),
    ...(title && { articles: { cs: articleAddress('cs', title) } }),
  };
}

export function readPlaces(folder: SourceFolder, report: Report): PlaceFacts[] {
  const details = byId(readWholeSpreadsheet(fileIn(folder, 'details'), DETAIL_COLUMNS));
  const gone = byId(readWholeSpreadsheet(fileIn(folder, 'gone'), GONE_COLUMNS));
  const photos = byId(readWholeSpreadsheet(fileIn(folder, 'photo-credits'), CREDIT_COLUMNS));

  function photoOf(id: string): CreditedFile | undefined {
    const { fileName, author, licence = '' } = photos.get(id) ?? {};
    if (fileName && author && isLicensed({ licence })) return { fileName, author, licence };
    if (fileName) report.note('Dropped photos: no licence or author', fileName);
    return undefined;
  }

  return readWholeSpreadsheet(fileIn(folder, 'places'), PLACE_COLUMNS).map(
    ({ values: { isTicketed, ...place } }) => {
      const known = details.get(place.id);
      return {
        ...place,
        // Of the two files, details.csv is the newer.
        access: known?.access ?? (isTicketed ? 'ticketed' : null),
        website: known?.website ?? null,
        background: backgroundOf(known),
        photo: photoOf(place.id),
        gone: gone.get(place.id)?.why,
      };
    },
  );
}
