import { POI_KINDS } from '@castles/core/models/poi';
import { ACCEPT_LOSSES, type JobContext } from '../frame/job';
import { isSuspiciousLoss } from '../frame/losses';
import { SourceError } from '../frame/sourceError';
import type { Place, PlaceSource } from './place';

/** By name where there is one, since a feed may renumber its stops. */
const identityOf = (place: Place): string => `${place.kind} ${place.name || place.ref}`;

/** Refuses a cut-off download, and another area's file that happens to have the same name. */
function refuseSuspicious(source: PlaceSource, before: PlaceSource): void {
  const now = new Set(source.places.map(identityOf));
  for (const kind of POI_KINDS) {
    const had = before.places.filter((place) => place.kind === kind);
    const kept = had.filter((place) => now.has(identityOf(place))).length;
    // A source that still holds anything may lose the last few of one kind.
    if (!isSuspiciousLoss(had.length, kept || Math.min(now.size, 1))) continue;
    throw new SourceError(
      `"${source.id}" has only ${kept} of the ${had.length} ${kind} records that it had, so nothing was changed. ` +
        'If it is another source, rename its file. If the loss is real, add --accept-losses.',
    );
  }
}

/** Each incoming source takes the place of the one of its id. */
export function replaceSources(
  held: PlaceSource[],
  incoming: PlaceSource[],
  { options, report }: JobContext,
): PlaceSource[] {
  const sources = new Map(held.map((source) => [source.id, source]));
  for (const source of incoming) {
    const before = sources.get(source.id);
    if (before && !options[ACCEPT_LOSSES]) refuseSuspicious(source, before);
    if (before || source.places.length > 0 || Array.isArray(source.coverage)) sources.set(source.id, source);
    else report.note('Passed over: no car park, stop or viewpoint', source.id);
  }
  return [...sources.values()];
}
