import { POI_REACH_M } from '@castles/core/models/poi';
import type { Entry } from '../catalogue/memory';
import type { JobContext } from '../frame/job';
import { survey, type SurveyArea, surveyAreasOf, withoutSuperseded } from '../surroundings/osmSources';
import type { PlaceSource } from '../surroundings/place';
import { boxAround, holds } from '../surroundings/placeIndex';
import { replaceSources } from '../surroundings/replaceSources';
import { type SourcesChange, SurroundingsStore } from '../surroundings/store';
import { bestKnownFirst, readOpened, type Step } from './queue';

/** An area's box grows when a monument is added near its edge. */
function isFresh({ monuments }: SurveyArea, source: PlaceSource | undefined, freshSince: Date): boolean {
  const box = source && Array.isArray(source.coverage) && source.coverage[0];
  if (!box || new Date(source.asOf) <= freshSince) return false;
  return monuments.every((monument) => holds(box, boxAround(monument, POI_REACH_M.stop)));
}

/** Asks for the car parks, stops and viewpoints of the areas that have not been surveyed since `freshSince`. */
export async function* areaSteps(
  monuments: Entry[],
  freshSince: Date,
  context: JobContext,
): AsyncGenerator<Step> {
  const { db, write } = context;
  const store = new SurroundingsStore(db);
  const sources = new Map((await store.sources()).map((source) => [source.id, source]));
  const areas = surveyAreasOf(monuments.toSorted(bestKnownFirst));
  const areaOf = new Map(areas.flatMap((area) => area.monuments.map(({ id }) => [id, area] as const)));
  const waiting = new Set(areas.filter((area) => !isFresh(area, sources.get(area.id), freshSince)));

  async function fill(area: SurveyArea<Entry>): Promise<void> {
    const source = await survey(area, context);
    const change: SourcesChange = (held) => withoutSuperseded(replaceSources(held, [source], context), areas);
    await store.update(area.monuments, change, write);
  }

  while (waiting.size > 0) {
    const opened = (await readOpened(db)).flatMap((id) => areaOf.get(id) ?? []);
    const next = [...opened, ...waiting].find((area) => waiting.has(area))!;
    waiting.delete(next);
    yield { name: `${next.id} (${waiting.size} more to come)`, run: () => fill(next) };
  }
  // For monuments that are new or have moved, and for those whose station lies in the next area.
  yield {
    name: 'Matching all monuments',
    run: async () => void (await store.update(monuments, (held) => held, write)),
  };
}
