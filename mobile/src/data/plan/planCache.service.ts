import { getPlanStatus } from '@castles/core/api/billing';
import type { PlanStatus } from '@castles/core/models/plan';
import { afterFailedCheck, ageCache, cacheStatus, type PlanCache } from '@castles/core/planCache';
import { callServer } from '@/data/session/callServer';
import type { Owner } from '@/data/session/owner';
import { openSession } from '@/data/session/session.service';
import { currentOwner } from '@/data/session/sessionStore';
import { logError } from '@/services/errors/logError';
import { preference } from '@/services/storage/preferences';
import { currentPlan, onPlanUpdate, updatePlan } from './planState';

const storedCache = preference<{ owner: Owner; cache: PlanCache }>('plan');

let agedAtMs = performance.now();
let latestCheckedAt = '';

/** Brings the cache's age up to now. */
export function agePlanCache(): PlanCache | null {
  const runningMs = performance.now() - agedAtMs;
  agedAtMs += runningMs;
  const { cache } = currentPlan();
  const aged = cache && ageCache(cache, Date.now(), runningMs);
  updatePlan({ cache: aged });
  return aged;
}

/** Takes up the stored cache, and from then on stores every change. */
export async function openPlanCache(): Promise<void> {
  const [stored] = await Promise.all([storedCache.read(), openSession()]);
  if (stored?.owner === currentOwner()) updatePlan({ cache: stored.cache });
  onPlanUpdate(({ cache }, before) => {
    if (cache === before.cache) return;
    // On a full disk the older copy stays, and that runs out no later.
    (cache ? storedCache.write({ owner: currentOwner(), cache }) : storedCache.clear()).catch(
      (error: unknown) => logError('storing the plan', error),
    );
  });
  agePlanCache();
}

/** Starts the cache of a new session from what its sign-in told, and so forgets the last user's. */
export function restartPlanCache(): void {
  agedAtMs = performance.now();
  agePlanCache();
}

/** Caches the server's answer, unless the user has changed or a later answer has overtaken it. */
export function adoptStatus(owner: Owner, status: PlanStatus): void {
  if (owner !== currentOwner() || status.checkedAt < latestCheckedAt) return;
  latestCheckedAt = status.checkedAt;
  agedAtMs = performance.now();
  updatePlan({
    cache: cacheStatus(status, Date.now()),
    awaitsApproval: currentPlan().awaitsApproval && status.entitlement === 'free',
  });
}

export async function checkPlan(): Promise<PlanStatus> {
  const owner = currentOwner();
  try {
    const status = await callServer(getPlanStatus, {});
    adoptStatus(owner, status);
    return status;
  } catch (error) {
    const cache = owner === currentOwner() && agePlanCache();
    if (cache) updatePlan({ cache: afterFailedCheck(cache) });
    throw error;
  }
}
