import { HOUR_MS } from '@castles/core/durations';
import { create } from 'zustand';
import type { RouteName, RouteParams } from '@/constants/routes';
import { logError } from '@/services/errors/logError';
import { goTo } from '@/services/navigation/goTo';
import { preference } from '@/services/storage/preferences';

/** Long enough to ask for a second mail, and short enough that the user still remembers the tap. */
const LIFETIME_MS = HOUR_MS;

/** What the user lacked when they tapped. */
export type IntentNeed = 'account' | 'premium';

/** Something that the user tapped, and that goes on once they have signed in or subscribed. */
export interface Intent {
  key: string;
  need: IntentNeed;
  value: unknown;
  screen: { name: RouteName; params: RouteParams[RouteName] };
  tappedAtMs: number;
}

/** Stored, since the system may end the app while the user is in their mail or in the browser. */
const storedIntents = preference<Intent[]>('session.intents');

/** Oldest first: "Add to list" can wait for a purchase that waits for a sign-in. */
export const useIntents = create<{ waiting: Intent[] }>(() => ({ waiting: [] }));

function keepOnly(isKept: (intent: Intent) => boolean, ...added: Intent[]): void {
  const waiting = [...useIntents.getState().waiting.filter(isKept), ...added];
  useIntents.setState({ waiting });
  storedIntents.write(waiting).catch((error: unknown) => logError('storing an intent', error));
}

const isFresh = ({ tappedAtMs }: Intent): boolean => Math.abs(Date.now() - tappedAtMs) < LIFETIME_MS;

export function rememberIntent(intent: Omit<Intent, 'tappedAtMs'>): void {
  keepOnly(({ need }) => need !== intent.need, { ...intent, tappedAtMs: Date.now() });
}

/** For when the user closes Sign-in or the Paywall without what they lacked. */
export function dropIntent(need: IntentNeed): void {
  keepOnly((intent) => intent.need !== need);
}

/** Hands an intent over, once. */
export function takeIntent(key: string): Intent | undefined {
  const taken = useIntents.getState().waiting.find((intent) => intent.key === key);
  keepOnly((intent) => intent !== taken);
  return taken && isFresh(taken) ? taken : undefined;
}

/** After a sign-in that began before the app was closed, opens the screens on which its intents wait. */
export async function resumeStoredIntents(): Promise<void> {
  if (useIntents.getState().waiting.length > 0) return;
  const stored = ((await storedIntents.read()) ?? []).filter(isFresh);
  for (const { screen } of stored) goTo(screen.name, screen.params);
  keepOnly(() => true, ...stored);
}
