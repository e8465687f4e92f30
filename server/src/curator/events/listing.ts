import { endOfDay } from '@castles/core/calendar';
import type { Position } from '@castles/core/geo';
import { fromPragueClock, pragueDay } from '@castles/core/pragueTime';
import type { EventFacts } from '../../features/events/eventRow';

/** A day in Prague, and the instant where the source gives the hour too. */
export interface Moment {
  day: string;
  instant?: Date;
}

export type Span = Pick<EventFacts, 'startsAt' | 'endsAt' | 'timing'>;

/** Where a source says that an event is. */
export interface Place {
  text?: string;
  position?: Position;
}

/** One event of a source, with each time that it takes place. */
export interface Listing {
  /** How messages name it. */
  at: string;
  title: string;
  description: string;
  url?: string;
  places: Place[];
  spans: Span[];
}

/** What is wrong with one event. The rest of its source is still read. */
export class ListingError extends Error {}

/** The stretch of time whose events are wanted. */
export interface Horizon {
  from: Date;
  until: Date;
}

export interface Reading {
  horizon: Horizon;
  /** Runs `read`, and reports the event as dropped if that throws ListingError. */
  orDrop(at: string, read: () => Listing): Listing[];
}

export const momentAt = (instant: Date): Moment => ({ day: pragueDay(instant), instant });

/** An end without an hour includes that whole day. */
export function spanOf(start: Moment, end?: Moment): Span {
  const startsAt = start.instant ?? fromPragueClock(start.day);
  const isExact = end?.instant !== undefined && end.instant.getTime() !== startsAt.getTime();
  const endsAt = isExact && end.instant ? end.instant : endOfDay(end?.day ?? start.day);
  if (endsAt <= startsAt) throw new ListingError('it ends before it starts');
  return { startsAt, endsAt, timing: isExact ? 'exact' : start.instant ? 'openEnded' : 'allDay' };
}
