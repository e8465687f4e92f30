import { PHOTO_LIMITS } from '../../api/media';
import type { Position } from '../../geo';
import type { Monument } from '../../models/monument';
import { type Instant, pragueDay } from '../../pragueTime';
import { dateOfInstant, type Found, isFarBetterKnown } from '../finding';
import type { PlacesInReach } from '../placesInReach';

export interface PhotoFacts {
  /** A file's address, or the photo's id in the phone's library. */
  uri: string;
  position: Position | null;
  timeMs: number | null;
}

/** From the whole visit rather than five shots of its first view. */
function spreadOver(photos: readonly PhotoFacts[]): string[] {
  const count = Math.min(photos.length, PHOTO_LIMITS.perVisit);
  return Array.from({ length: count }, (_, at) => photos[Math.floor((at * photos.length) / count)]!.uri);
}

/** One visit for each monument and day. A photo belongs to the nearest, unless one in reach is far better known. */
export function findInPhotos(
  photos: readonly PhotoFacts[],
  placesInReach: PlacesInReach,
  now: Instant,
): Found {
  const visits = new Map<string, { monument: Monument; candidates: Set<Monument>; taken: PhotoFacts[] }>();
  let photosElsewhere = 0;

  for (const photo of [...photos].sort((a, b) => (a.timeMs ?? 0) - (b.timeMs ?? 0))) {
    if (!photo.position) continue;
    const inReach = placesInReach(photo.position).map(({ place }) => place);
    const monument = inReach.find((place) => !inReach.some((other) => isFarBetterKnown(other, place)));
    if (!monument) {
      photosElsewhere++;
      continue;
    }
    const key = `${monument.id} ${photo.timeMs === null ? '' : pragueDay(photo.timeMs)}`;
    const visit = visits.get(key) ?? { monument, candidates: new Set([monument]), taken: [] };
    for (const place of inReach) visit.candidates.add(place);
    visit.taken.push(photo);
    visits.set(key, visit);
  }

  return {
    findings: [...visits.values()].map(({ monument, candidates, taken }) => ({
      file: '',
      monument,
      candidates: [...candidates],
      date: dateOfInstant(taken[0]?.timeMs ?? null, now),
      photos: spreadOver(taken),
    })),
    photosWithoutPosition: photos.filter(({ position }) => !position).length,
    photosElsewhere,
  };
}
