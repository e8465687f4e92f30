import { PHOTO_LIMITS } from '../../api/media';
import { type Catalogue, placeIdOf } from '../../catalogue';
import { manualDateProblem } from '../../manualVisit';
import { NOTE_RULE, type Visit } from '../../models/visit';
import { fixProblem, latestBelievable } from '../../sync/admission';
import { utcStamp } from '../../sync/versions';
import { tidyText } from '../../textRules';
import { hasHour, periodOf } from '../../visitDate';
import type { ArchivedDiary, ArchivedList, ArchivedVisit } from './format';
import { type ListPlan, planLists } from './planLists';

/** What the phone holds for the user who restores. */
export interface HeldDiary {
  visits: readonly Visit[];
  deletedVisitIds: ReadonlySet<string>;
  photoIdsByVisit: ReadonlyMap<string, readonly string[]>;
  lists: readonly ArchivedList[];
}

export interface RestoreFacts {
  catalogue: Catalogue;
  now: Date;
  hasPremium: boolean;
  newId(): string;
}

export interface RestorePlan extends ListPlan {
  visits: Visit[];
  photos: { visitId: string; id: string; archivedId: string }[];
  visitsInDiary: number;
  lockedVisits: number;
  lockedPhotos: number;
  refused: { row: number; name: string; reason: 'unknownMonument' | 'future' | 'tooEarly' }[];
}

/** Anyone can write an archive, so a GPS visit stays one only if the server would take its fix. */
function admit(
  archived: ArchivedVisit,
  { catalogue, now }: RestoreFacts,
): Visit | RestorePlan['refused'][0]['reason'] {
  const { monumentName, photoIds, ...fields } = archived;
  const monument = catalogue.byId(fields.monumentId);
  if (!monument) return 'unknownMonument';
  const problem = manualDateProblem(fields.visitedAt, latestBelievable(now));
  if (problem) return problem;

  // The old stamps stay, so that an edit or a deletion made since the export still wins on the server.
  const stamp = (time: string): string => utcStamp(manualDateProblem(time, now) ? now : time);
  const stamps = { createdAt: stamp(fields.createdAt), updatedAt: stamp(fields.updatedAt) };
  const note = fields.note && tidyText(fields.note, NOTE_RULE);
  const visit: Visit = { ...fields, ...stamps, note, visitedAt: utcStamp(fields.visitedAt), deleted: false };
  const isProven = visit.method === 'gps' && hasHour(visit) && !fixProblem(visit, monument);
  return isProven ? visit : { ...visit, method: 'manual', lat: null, lon: null, accuracyM: null };
}

/** Finds the diary's own copy of a visit: by its id, or else by what it records. */
function twinFinder(held: HeldDiary, archive: ArchivedDiary, catalogue: Catalogue) {
  const keyOf = (visit: Visit): string =>
    `${placeIdOf(catalogue, visit.monumentId)} ${periodOf(visit)} ${visit.method === 'gps' || visit.visitedAt}`;
  const ids = new Set(held.visits.map(({ id }) => id));
  const archivedIds = new Set(archive.visits.map(({ id }) => id));
  const idsByKey = new Map<string, string[]>();
  function file(visit: Visit): void {
    ids.add(visit.id);
    if (visit.method === 'manual' && archivedIds.has(visit.id)) return;
    const key = keyOf(visit);
    if (!idsByKey.get(key)?.push(visit.id)) idsByKey.set(key, [visit.id]);
  }
  held.visits.forEach(file);

  return {
    /** A place has one GPS visit a day, while each manual visit stands for one of its like. */
    twinOf(visit: Visit): string | undefined {
      if (ids.has(visit.id)) return visit.id;
      const alike = idsByKey.get(keyOf(visit));
      return visit.method === 'gps' ? alike?.[0] : alike?.shift();
    },
    add: (visit: Visit): void => (visit.method === 'gps' ? file(visit) : void ids.add(visit.id)),
  };
}

/** A photo that returns under a new id keeps both ends of the old one, and is known again by them. */
const endsOf = (id: string): string => id.slice(0, 8) + id.slice(-12);
const withNewMiddle = (id: string, newId: string): string =>
  id.slice(0, 8) + newId.slice(8, -12) + id.slice(-12);

/** What an archive would add to a diary. It never changes or removes anything, so restoring again is safe. */
export function planRestore(archive: ArchivedDiary, held: HeldDiary, facts: RestoreFacts): RestorePlan {
  const plan: RestorePlan = {
    ...planLists(archive.lists, held.lists, facts),
    ...{ visits: [], photos: [], refused: [], visitsInDiary: 0, lockedVisits: 0, lockedPhotos: 0 },
  };
  const diary = twinFinder(held, archive, facts.catalogue);
  const knownPhotos = new Set([...held.photoIdsByVisit.values()].flat().map(endsOf));
  const photoCounts = new Map([...held.photoIdsByVisit].map(([visitId, ids]) => [visitId, ids.length]));

  function planPhotos({ photoIds }: ArchivedVisit, visitId: string, keepsIds: boolean): void {
    for (const archivedId of photoIds) {
      const count = photoCounts.get(visitId) ?? 0;
      if (knownPhotos.has(endsOf(archivedId)) || count >= PHOTO_LIMITS.perVisit) continue;
      knownPhotos.add(endsOf(archivedId));
      photoCounts.set(visitId, count + 1);
      const id = keepsIds ? archivedId : withNewMiddle(archivedId, facts.newId());
      if (!facts.hasPremium) plan.lockedPhotos++;
      else plan.photos.push({ visitId, archivedId, id });
    }
  }

  for (const [index, archived] of archive.visits.entries()) {
    const visit = admit(archived, facts);
    if (typeof visit === 'string') {
      plan.refused.push({
        row: index + 1,
        name: archived.monumentName || archived.monumentId,
        reason: visit,
      });
      continue;
    }
    const twinId = diary.twinOf(visit);
    // The server remembers a deletion, so what the user deleted and now asks for returns under a new id.
    const id = twinId ?? (held.deletedVisitIds.has(visit.id) ? facts.newId() : visit.id);
    planPhotos(archived, id, !twinId && id === visit.id);
    if (twinId) plan.visitsInDiary++;
    else if (visit.method === 'manual' && !facts.hasPremium) plan.lockedVisits++;
    else {
      plan.visits.push({ ...visit, id });
      diary.add({ ...visit, id });
    }
  }
  return plan;
}
