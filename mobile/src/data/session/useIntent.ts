import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { type Intent, type IntentNeed, rememberIntent, takeIntent, useIntents } from './intents.service';
import { useSession } from './sessionStore';

interface Gate {
  need: IntentNeed;
  isMet: boolean;
  /** Opens the screen on which the user gets what they lack. */
  open(): void;
}

/**
 * Gives a function that runs `action` now if the need is met. Otherwise the tap is stored, and whichever component
 * then shows this `key` runs it, even after a restart. `value` must be JSON.
 */
export function useIntent<Value = void>(
  key: string,
  { need, isMet, open }: Gate,
  action: (value: Value) => void,
): (value: Value) => void {
  const { name, params } = useRoute();
  const isWaiting = useIntents(({ waiting }) => waiting.some((intent) => intent.key === key));
  const isDue = useIsFocused() && isWaiting && isMet;

  const resume = useEffectEvent(() => {
    const intent = takeIntent(key);
    if (intent) action(intent.value as Value);
  });
  useEffect(() => {
    if (isDue) resume();
  }, [isDue]);

  return (value) => {
    if (isMet) return action(value);
    rememberIntent({ key, need, value, screen: { name, params } as Intent['screen'] });
    open();
  };
}

/** An action that needs an account: a guest signs in first. See `useIntent`. */
export function useWithAccount<Value = void>(
  key: string,
  action: (value: Value) => void,
): (value: Value) => void {
  const isMet = useSession(({ token }) => token !== null);
  return useIntent(key, { need: 'account', isMet, open: () => goTo(Route.SignIn) }, action);
}
