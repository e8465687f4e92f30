import { distanceM } from '../../geo';
import type { Monument } from '../../models/monument';
import { type Instant, pragueDay } from '../../pragueTime';
import type { ByteSource } from '../byteSource';
import { dateOfInstant, type Finding } from '../finding';
import type { PlacesInReach } from '../placesInReach';
import type { Progress } from '../progress';
import { type GpxPoint, readGpx } from './readGpx';

/** A simplified track is followed between its points in steps this long. */
const STEP_M = 40;
/** A longer gap is a pause in the recording, and nobody walked the straight line across it. */
const LONGEST_GAP_M = 2000;
/** A waypoint this close marks the monument itself, and says nothing of its neighbours. */
const ON_THE_SPOT_M = 15;

function* pointsBetween(from: GpxPoint, to: GpxPoint): Generator<GpxPoint> {
  const gapM = distanceM(from, to);
  for (let alongM = STEP_M; alongM < gapM && gapM <= LONGEST_GAP_M; alongM += STEP_M) {
    const between = (start: number, end: number): number => start + ((end - start) * alongM) / gapM;
    const timeMs = from.timeMs === null || to.timeMs === null ? null : between(from.timeMs, to.timeMs);
    yield { ...to, lat: between(from.lat, to.lat), lon: between(from.lon, to.lon), timeMs };
  }
}

/** Each monument that a file's tracks, routes and waypoints come close to, once a day, when they were closest. */
export async function findInGpx(
  source: ByteSource,
  placesInReach: PlacesInReach,
  now: Instant,
  progress: Progress,
): Promise<Finding[]> {
  const passings = new Map<Monument, Map<string | null, { timeMs: number | null; distanceM: number }>>();

  function pass(point: GpxPoint): void {
    const inReach = placesInReach(point);
    const isOnTheSpot = point.isWaypoint && (inReach[0]?.distanceM ?? Infinity) <= ON_THE_SPOT_M;
    for (const { place, distanceM } of isOnTheSpot ? inReach.slice(0, 1) : inReach) {
      const days = passings.get(place) ?? new Map();
      const day = point.timeMs === null ? null : pragueDay(point.timeMs);
      if (distanceM < (days.get(day)?.distanceM ?? Infinity))
        days.set(day, { timeMs: point.timeMs, distanceM });
      passings.set(place, days);
    }
  }

  let previous: GpxPoint | undefined;
  function follow(point: GpxPoint): void {
    if (previous && point.isJoined) for (const step of pointsBetween(previous, point)) pass(step);
    pass(point);
    previous = point;
  }
  await readGpx(source, follow, progress);

  return [...passings].flatMap(([monument, days]) => {
    // A waypoint without a time, on a track that has times.
    if (days.size > 1) days.delete(null);
    return [...days.values()].map(({ timeMs }) => ({
      file: source.name,
      monument,
      candidates: [monument],
      date: dateOfInstant(timeMs, now),
    }));
  });
}
