import type { Monument } from '@castles/core/models/monument';
import {
  findDate,
  type Finding,
  type FoundDate,
  hasDateProblem,
  isBadDate,
} from '@castles/core/transfer/finding';
import type { Decided } from '@castles/core/transfer/review';
import type { DayOrder } from '@castles/core/transfer/writtenDate';
import { trustedNow } from '@/data/sync/trustedTime';
import { goToStep, usePendingImport } from './pendingImport';

/** `decisionFor` gives what changes about a finding under review, or false to leave it. */
function decide(decisionFor: (finding: Decided) => Partial<Decided> | false): void {
  const { current } = usePendingImport.getState();
  if (current.step !== 'review') return;
  const findings = current.findings.map((finding) => {
    const decision = decisionFor(finding);
    return decision ? { ...finding, ...decision } : finding;
  });
  goToStep({ ...current, findings, hasDecisions: true });
}

export function tick(finding: Finding, isWanted: boolean): void {
  decide((other) => other === finding && { isWanted });
}

/** The choice also holds for the other open rows that are written the same way. */
export function choosePlace(finding: Finding, monument: Monument): void {
  const isAlike = (other: Finding): boolean => !other.monument && other.written === finding.written;
  decide((other) => (other === finding || isAlike(other)) && { monument });
}

export function setDate(finding: Finding, date: FoundDate): void {
  decide((other) => other === finding && { date });
}

export function setMissingDates(file: string, date: FoundDate): void {
  decide((other) => other.file === file && hasDateProblem(other, 'missing') && { date });
}

export function chooseDayOrder(order: DayOrder): void {
  decide(
    ({ date }) =>
      isBadDate(date) &&
      date.problem === 'ambiguous' && { date: findDate(date.written, trustedNow(), order) },
  );
}
