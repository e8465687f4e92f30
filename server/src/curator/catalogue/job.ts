import { basename } from 'node:path';
import { photos as photosTable } from '../../db/schema/catalogue';
import { OperatorError } from '../../operatorError';
import { readSettings } from '../../settings';
import { commonsClient } from '../clients/commons';
import { ACCEPT_LOSSES, type Job, type JobContext } from '../frame/job';
import { Report } from '../frame/report';
import { SourceError } from '../frame/sourceError';
import { openSourceFile, type SourceFile } from '../frame/sourceFile';
import { refuseProblems } from '../frame/spreadsheet';
import { assemble, knowsId } from './assemble';
import { CORRECTIONS_FILE, readCorrections } from './corrections';
import { descriptionsOf, fetchGalleries } from './galleries';
import { type Memory, readStored, type Stored } from './memory';
import {
  counterFor,
  holdsSources,
  readLiveSources,
  readSavedSources,
  refuseShrinkage,
  sourceSettings,
} from './readings';
import { type Outcome, saveCatalogue } from './save';

const WITHOUT_GALLERIES = 'without-galleries';
const RETIRED_UNASKED_AT_MOST = 0.03;

/** A file takes the place of the last one of its name, so deleting a row withdraws that correction. */
function withCorrections(
  memory: Memory,
  file: SourceFile,
  { rows }: Stored,
  { report, folder }: JobContext,
): Memory {
  const corrections = readCorrections(file, report, folder?.creditOf(file));
  const isKnown = knowsId(memory, rows);
  refuseProblems(
    corrections.flatMap(({ at, id, mergedInto }) =>
      [id, mergedInto].flatMap((each) =>
        each && !isKnown(each) ? `${at}: there is no monument ${each}` : [],
      ),
    ),
  );
  for (const { at, id, mergedInto, retired } of corrections) {
    const isMoot = rows.get(id)?.retired && !mergedInto && retired === undefined;
    if (isMoot) report.note('To check: corrections of retired monuments', `${at}: ${id}`);
  }
  const name = basename(file.name).toLowerCase();
  return {
    ...memory,
    corrections: [...memory.corrections.filter(([each]) => each !== name), [name, corrections]],
  };
}

function refuseRetiring({ entries }: Outcome, { rows }: Stored): void {
  const current = [...rows.values()].filter((row) => !row.retired);
  const leaving = current.filter(({ id }) => entries.get(id)?.retired);
  if (leaving.length <= current.length * RETIRED_UNASKED_AT_MOST) return;
  throw new SourceError(
    `This would retire ${leaving.length} of ${current.length} monuments, so nothing was saved. ` +
      `If that is right, add --${ACCEPT_LOSSES}.`,
  );
}

export async function saveAndReport(outcome: Outcome, stored: Stored, context: JobContext): Promise<void> {
  const { write, progress, print, report, options } = context;
  progress('Saving');
  await write(async (tx) => {
    await saveCatalogue(tx, outcome, stored, context);
    // Last, so that the report lists what would be lost.
    if (!options[ACCEPT_LOSSES]) refuseRetiring(outcome, stored);
  });
  const counts = ['Added', 'Changed', 'Merged', 'Retired'].map(
    (heading) => `${report.lists.get(heading)?.length ?? 0} ${heading.toLowerCase()}`,
  );
  print(`Monuments: ${outcome.sites.size}; ${counts.join(', ')}`);
}

async function refreshLive(stored: Stored, context: JobContext): Promise<Outcome> {
  const { db, env, http, options, report } = context;
  const settings = readSettings(sourceSettings, env);
  const { memory, boundaries, wikipedia } = await readLiveSources(stored.memory, settings, context);
  const assembled = assemble(memory, boundaries, stored.rows, report);
  const texts = wikipedia && descriptionsOf(assembled, wikipedia);
  if (options[WITHOUT_GALLERIES]) return { ...assembled, texts };
  const photos = await report.attempt('Commons', async () => {
    const commons = commonsClient(http, settings.COMMONS_URL);
    const found = await fetchGalleries(commons, assembled, stored.covers, {
      report,
      counter: counterFor(context),
    });
    refuseShrinkage(await db.$count(photosTable), found.length, context);
    return found;
  });
  return { ...assembled, photos, texts };
}

export const catalogueJob: Job = {
  name: 'catalogue',
  usage: {
    catalogue: 'Refresh monuments, descriptions and galleries',
    [`catalogue --${ACCEPT_LOSSES}`]: 'The same, even if a source shrinks or many monuments retire',
    [`catalogue --${WITHOUT_GALLERIES}`]: 'The same, leaving the galleries to the fill job',
  },
  options: { [ACCEPT_LOSSES]: { type: 'boolean' }, [WITHOUT_GALLERIES]: { type: 'boolean' } },
  findsFilesIn: (folder) => holdsSources(folder) || folder.files(CORRECTIONS_FILE).length > 0,

  async run(context) {
    const { db, folder, report, args } = context;
    if (args.length > 0)
      throw new OperatorError(`catalogue takes no "${args[0]}". To read files, give --from DIR.`);
    const stored = await readStored(db);
    if (!folder) return saveAndReport(await refreshLive(stored, context), stored, context);
    if (!catalogueJob.findsFilesIn?.(folder)) {
      throw new SourceError(
        'That folder holds no castles from OpenStreetMap, boundaries, NPÚ list or corrections.',
      );
    }
    const readings = await readSavedSources(stored.memory, folder, context);
    let { memory } = readings;
    for (const file of folder.files(CORRECTIONS_FILE)) {
      memory =
        (await report.attempt(file.name, () => withCorrections(memory, file, stored, context))) ?? memory;
    }
    // What the sources' own rules dropped is old news when only corrections were read.
    const notes = holdsSources(folder) ? report : new Report();
    return saveAndReport(assemble(memory, readings.boundaries, stored.rows, notes), stored, context);
  },
};

export const correctionsJob: Job = {
  name: 'corrections',
  usage: { 'corrections FILE': 'Apply a CSV of corrections, whatever its name' },
  options: { [ACCEPT_LOSSES]: { type: 'boolean' } },

  async run(context) {
    if (context.args.length === 0) throw new OperatorError('Name the file: corrections FILE');
    const stored = await readStored(context.db);
    const memory = context.args.reduce(
      (sofar, path) => withCorrections(sofar, openSourceFile(path, basename(path)), stored, context),
      stored.memory,
    );
    return saveAndReport(assemble(memory, {}, stored.rows, new Report()), stored, context);
  },
};
