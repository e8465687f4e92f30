import { getPlanStatus } from '@castles/core/api/billing';
import type { PlanStatus } from '@castles/core/models/plan';
import { afterFailedCheck, ageCache, cacheStatus, type PlanCache } from '@castles/core/planCache';
import { callServer } from '@/data/session/callServer';
import type { Owner } from '@/data/session/owner';
import { currentOwner } from '@/data/session/sessionStore';
import { preference } from '@/services/storage/preferences';
import { usePlanState } from './planState';

const storedCache = preference<{ owner: Owner; cache: PlanCache }>('plan');

let agedAtMs = performance.now();
let latestCheckedAt = '';

/** Brings the cache's age up to now. */
export function agePlanCache(): PlanCache | null {
  const runningMs = performance.now() - agedAtMs;
  agedAtMs += runningMs;
  usePlanState.setState(({ cache }) => ({ cache: cache && ageCache(cache, Date.now(), runningMs) }));
  return usePlanState.getState().cache;
}

/** Takes up the stored cache, and from then on stores every change. */
export async function openPlanCache(): Promise<void> {
  const stored = await storedCache.read();
  if (stored?.owner === currentOwner()) usePlanState.setState({ cache: stored.cache });
  usePlanState.subscribe(({ cache }, before) => {
    if (cache === before.cache) return;
    // On a full disk the older copy stays, and that runs out no later.
    (cache ? storedCache.write({ owner: currentOwner(), cache }) : storedCache.clear()).catch(
      () => undefined,
    );
  });
  agePlanCache();
}

/** Caches the server's answer, unless the user has changed or a later answer has overtaken it. */
export function adoptStatus(owner: Owner, status: PlanStatus): void {
  if (owner !== currentOwner() || status.checkedAt < latestCheckedAt) return;
  latestCheckedAt = status.checkedAt;
  agedAtMs = performance.now();
  usePlanState.setState(({ awaitsApproval }) => ({
    cache: cacheStatus(status, Date.now()),
    awaitsApproval: awaitsApproval && status.entitlement === 'free',
  }));
}

export async function checkPlan(): Promise<PlanStatus> {
  const owner = currentOwner();
  try {
    const status = await callServer(getPlanStatus, {});
    adoptStatus(owner, status);
    return status;
  } catch (error) {
    const cache = owner === currentOwner() && agePlanCache();
    if (cache) usePlanState.setState({ cache: afterFailedCheck(cache) });
    throw error;
  }
}
