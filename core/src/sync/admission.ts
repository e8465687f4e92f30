import { z } from 'zod';
import { type RejectionCode, type SentVisit, sentVisitSchema } from '../api/sync';
import { CHECK_IN_LIMITS } from '../checkIn';
import { distanceM, type Position } from '../geo';
import { manualDateProblem } from '../manualVisit';
import { NOTE_RULE, type Visit, VISIT_FIELD_LIST } from '../models/visit';
import { textProblem } from '../textRules';
import { isTombstone, type StoredVisit } from './storedVisit';
import { isEditable, utcStamp } from './versions';

/** Wider than the check-in radius, since a monument's position can be corrected while a visit waits. */
const FIX_SLACK_M = 1000;

/** A clock this far ahead is still believed. */
const CLOCK_SLACK_MS = 5 * 60_000;

export const latestBelievable = (now: Date): Date => new Date(now.getTime() + CLOCK_SLACK_MS);

/** The years that both databases store and sort. */
const STORABLE_YEAR = /^(?!0000)\d{4}-/;

const UTC_STAMP_LENGTH = '2000-01-01T00:00:00.000Z'.length;

// Most times arrive in the stored form, and converting one costs more than checking a whole visit.
const stored = (time: string): string =>
  time.length === UTC_STAMP_LENGTH && time.endsWith('Z') ? time : utcStamp(time);

const TIME_FIELDS = VISIT_FIELD_LIST.filter(({ type }) => type === 'instant');

const compiledVisitSchema = z.compile(sentVisitSchema);

/** What a caller sent, with its id and times in their stored form; null if it is no visit. */
export function readSentVisit(sent: unknown): SentVisit | null {
  const visit = compiledVisitSchema.safeParse(sent).data;
  if (!visit) return null;
  visit.id = visit.id.toLowerCase();
  const values: Record<string, unknown> = visit;
  for (const { name } of TIME_FIELDS) {
    const time = values[name];
    if (typeof time === 'string' && !STORABLE_YEAR.test((values[name] = stored(time)))) return null;
  }
  return visit;
}

export interface AdmissionFacts {
  now: Date;
  monuments: ReadonlyMap<string, Position>;
  /** Whether a change that needs Premium, and was made at that instant, is accepted now. */
  wasEntitled(instant: Date): boolean;
}

export function fixProblem({ lat, lon, accuracyM }: Visit, monument: Position): RejectionCode | null {
  if (lat == null || lon == null || (accuracyM ?? 0) > CHECK_IN_LIMITS.accuracyM) return 'missing_fix';
  return distanceM({ lat, lon }, monument) > FIX_SLACK_M ? 'too_far' : null;
}

function manualProblem(visit: Visit, isNew: boolean, facts: AdmissionFacts): RejectionCode | null {
  // Being entitled now is enough, whatever the phone's clock said when the visit was made.
  const moments = [facts.now, visit.updatedAt, ...(isNew ? [visit.createdAt] : [])];
  if (!moments.some((moment) => facts.wasEntitled(new Date(moment)))) return 'premium_required';
  const problem = manualDateProblem(visit.visitedAt, latestBelievable(facts.now));
  return problem && (problem === 'future' ? 'future_date' : 'too_early');
}

/** The schema has counted a note's characters already, which is slow for a long one. */
const ANY_LENGTH = { ...NOTE_RULE, maxCharacters: Infinity };

/** Why a version may not replace `held`, if it may not. A deletion is always admitted. */
export function refusalOf(
  visit: StoredVisit,
  held: StoredVisit | undefined,
  facts: AdmissionFacts,
): RejectionCode | null {
  if (isTombstone(visit)) return null;
  if (visit.note && visit.note !== held?.note && textProblem(visit.note, ANY_LENGTH)) return 'invalid';
  if (held && !isTombstone(held)) {
    const isEdited = VISIT_FIELD_LIST.some(
      (field) => isEditable(field, held) && (visit[field.name] ?? null) !== (held[field.name] ?? null),
    );
    // A fix is checked once, so that a note can still be edited after the monument has moved.
    if (visit.method === 'gps' || !isEdited) return null;
  }
  const monument = facts.monuments.get(visit.monumentId);
  if (!monument) return 'unknown_monument';
  if (visit.method === 'manual') return manualProblem(visit, !held, facts);
  // A visit that was deleted and taken back has lost its fix for good.
  const wasTakenBack = visit.lat == null && (visit.history?.edits.length ?? 0) > 2;
  return wasTakenBack ? null : fixProblem(visit, monument);
}
