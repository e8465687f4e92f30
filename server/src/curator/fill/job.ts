import { DAY_MS } from '@castles/core/durations';
import { OperatorError } from '../../operatorError';
import { assemble } from '../catalogue/assemble';
import { saveAndReport } from '../catalogue/job';
import { readStored, type Stored } from '../catalogue/memory';
import { withLiveMap } from '../catalogue/readings';
import { ACCEPT_LOSSES, type Job, type JobContext } from '../frame/job';
import { Report } from '../frame/report';
import { areaSteps } from './areaSteps';
import { articleSteps } from './articleSteps';
import { workThrough } from './queue';

const FRESH_DAYS = 30;

/** One call brings every monument's opening hours and the name of its gallery, so a first fill starts with it. */
async function readStoredWithMap(context: JobContext): Promise<Stored> {
  const stored = await readStored(context.db);
  if (stored.memory.osm) return stored;
  const memory = await withLiveMap(stored.memory, context);
  if (!memory.osm) return stored;
  await saveAndReport(assemble(memory, {}, stored.rows, context.report), stored, context);
  return readStored(context.db);
}

/** It saves after each small step and keeps its place in the database, so a cut run loses only the step under way. */
export const fillJob: Job = {
  name: 'fill',
  usage: {
    fill: `Fetch the descriptions, galleries and surroundings that are missing or ${FRESH_DAYS} days old`,
  },
  options: { [ACCEPT_LOSSES]: { type: 'boolean' } },

  async run(context) {
    if (context.folder)
      throw new OperatorError('fill reads only the live sources. To read files, name no job.');
    const { memory, rows, covers } = await readStoredWithMap(context);
    const assembled = assemble(memory, {}, rows, new Report());
    // A release may change the rules, and what that adds is for the catalogue job to save.
    const entries = new Map(
      [...assembled.entries].filter(([id, entry]) => rows.has(id) && !entry.mergedInto),
    );
    const freshSince = new Date(context.now().getTime() - FRESH_DAYS * DAY_MS);
    await Promise.all([
      workThrough(articleSteps({ ...assembled, entries, covers }, freshSince, context), context),
      workThrough(areaSteps([...entries.values()], freshSince, context), context),
    ]);
  },
};
