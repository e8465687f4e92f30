import { patternCell } from '../frame/cells';
import type { PoliteHttp } from '../frame/politeHttp';
import { SourceError } from '../frame/sourceError';
import type { SourceFile } from '../frame/sourceFile';
import { column, optionalColumn, readSpreadsheet, type ValuesOf } from '../frame/spreadsheet';

/** The lists of all protected monuments, and of the national ones. */
export const NPU_LISTS = { protected: 'npu_opendata_KP.csv', national: 'npu_opendata_NKP.csv' } as const;
export type NpuList = keyof typeof NPU_LISTS;

const several = (text: string): string[] => text.split(';').map((part) => part.trim());

const COLUMNS = {
  number: column(['katalogové_číslo'], patternCell(/^\d+(_\d+)?$/, 'a number in plain digits')),
  name: column(['název']),
  regions: optionalColumn(['kraj'], several),
  municipalities: column(['obec'], several),
  quarters: optionalColumn(['část_obce'], several),
  registerNumber: optionalColumn(['rejstříkové_číslo_ÚSKP']),
};
export type HeritageRecord = ValuesOf<typeof COLUMNS>;

export interface HeritageList {
  records: HeritageRecord[];
  problems: string[];
}

export function readHeritageList(file: SourceFile): HeritageList {
  const { rows, problems } = readSpreadsheet(file, COLUMNS);
  if (rows.length <= problems.length) {
    throw new SourceError(problems[0] ?? `${file.name} has no rows`);
  }
  return { records: rows.map((row) => row.values), problems };
}

export function fetchHeritageList(http: PoliteHttp, url: string, list: NpuList): Promise<HeritageList> {
  const name = NPU_LISTS[list];
  return http.request({
    url: `${url}/${name}`,
    patience: 3,
    parse: (text) => readHeritageList({ name, text: () => text }),
  });
}
