import { type Capability, isPremiumCapability } from '@castles/core/access';
import { MINUTE_MS } from '@castles/core/durations';
import { isSubscriber } from '@castles/core/entitlement';
import { timeLeftMs } from '@castles/core/planCache';
import { syncEverything } from '@/data/sync/backupStatus.service';
import { logError } from '@/services/errors/logError';
import { onAppEvent } from '@/services/appEvents';
import { useForeground } from '@/services/lifecycle/foreground';
import { onReconnect } from '@/services/network/connection';
import { dropServerQueries, onQueryForbidden, refetchServerQueries } from '@/services/query/serverQueries';
import { currentOwner, useSession } from '@/data/session/sessionStore';
import { agePlanCache, checkPlan, openPlanCache, restartPlanCache } from '@/data/plan/planCache.service';
import { problemOf } from './planProblem';
import { deliverReceipt, resendReceipts } from './receipts.service';
import { audienceIn, currentPlan, isNewSession, mayNow, onPlanUpdate } from '@/data/plan/planState';
import { storeAdapter } from './storeAdapter';
import { unlock } from '@/data/plan/unlock.service';

/** While the app is open and online, the 24 hours offline start afresh this often. */
const REFRESH_MS = 15 * MINUTE_MS;

let timer: ReturnType<typeof setTimeout> | undefined;
let stopWatchingStore: (() => void) | undefined;

/** Never fails: the plan's state shows what could not be done, and the next refresh tries again. */
async function refresh(): Promise<void> {
  if (!useSession.getState().user) return;
  const logFailure = (error: unknown): void => logError('refreshing the plan', error);
  await Promise.all([checkPlan().catch(logFailure), resendReceipts().catch(logFailure)]);
}

function refreshIfDue(): void {
  const cache = agePlanCache();
  if (!cache) return;
  const plan = currentPlan();
  const isWaiting = plan.hasUnsentReceipt || problemOf(plan, true) === 'pending';
  if (isWaiting || cache.ageMs >= REFRESH_MS || timeLeftMs(cache) <= 0) void refresh();
}

/** Every minute, since timers miss a change of the clock, and at the moment when the cache runs out. */
function scheduleRefresh(): void {
  clearTimeout(timer);
  const { cache } = currentPlan();
  if (!cache || !useForeground.getState().isInFront) return;
  const leftMs = timeLeftMs(cache);
  timer = setTimeout(refreshIfDue, leftMs > 0 ? Math.min(leftMs, MINUTE_MS) : MINUTE_MS);
}

/** A guest has nobody to give a receipt to; the store delivers it again once someone signs in. */
function startSession(): void {
  stopWatchingStore?.();
  const owner = currentOwner();
  stopWatchingStore = useSession.getState().user
    ? storeAdapter?.watchReceipts?.((receipt) => void deliverReceipt(owner, receipt))
    : undefined;
  void refresh();
}

/** The check may find a renewal that the server had missed; only a real lapse opens the Paywall. */
async function answerRefusal(capability: Capability): Promise<void> {
  await refresh();
  if (mayNow(capability)) refetchServerQueries();
  else if (isPremiumCapability(capability)) unlock(capability);
}

function sendWhatWasRefused(): void {
  syncEverything().catch((error: unknown) => logError('sync after a purchase', error));
}

/** Reads the phone alone before it returns; the server's answer follows. */
export async function startBilling(): Promise<void> {
  await openPlanCache();
  onPlanUpdate((now, before) => {
    const [audience, earlier] = [audienceIn(now), audienceIn(before)];
    if (isSubscriber(audience) !== isSubscriber(earlier)) dropServerQueries();
    else if (audience !== earlier) refetchServerQueries();
    if (isSubscriber(audience) && earlier === 'lapsed') sendWhatWasRefused();
    if (now.cache !== before.cache) scheduleRefresh();
  });
  useSession.subscribe((now, before) => {
    if (!isNewSession(now, before)) return;
    restartPlanCache();
    startSession();
  });
  useForeground.subscribe(({ isInFront }, before) => {
    if (isInFront === before.isInFront) return;
    agePlanCache();
    if (isInFront) void refresh();
  });
  onReconnect(() => void refresh());
  onQueryForbidden(() => void refresh());
  onAppEvent('premiumRefused', ({ capability }) => void answerRefusal(capability));
  scheduleRefresh();
  startSession();
}
