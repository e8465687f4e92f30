import { isSubscriber } from '@castles/core/entitlement';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { currentAudience } from '@/data/plan/planState';
import { dropIntent, useIntents } from '@/data/session/intents.service';
import { showToast } from '@/services/feedback/toasts';
import { goBack } from '@/services/navigation/goTo';

/** A purchase that was waiting for a sign-in must never go ahead on a later visit to the Paywall. */
function forgetWhatCannotGoOn(): void {
  dropIntent('account');
  if (!isSubscriber(currentAudience())) dropIntent('premium');
}

/**
 * Closes the Paywall, so that what the user had tapped goes on, however Premium came: a purchase, a restore, an
 * approval, a connection or a sign-in. It waits until nothing covers the Paywall.
 */
export function useReturnWhenUnlocked(hasPremium: boolean): void {
  const { t } = useTranslation('billing');
  const isFocused = useIsFocused();
  // A waiting intent means that it was locked before the app was closed for the sign-in.
  const hasIntent = useIntents(({ waiting }) => waiting.length > 0);
  const progress = useRef<'opened' | 'locked' | 'returned'>('opened');

  useEffect(() => {
    if (progress.current === 'opened' && (!hasPremium || hasIntent)) progress.current = 'locked';
    if (progress.current !== 'locked' || !hasPremium || !isFocused) return;
    progress.current = 'returned';
    goBack();
    showToast(t('unlocked'));
  }, [hasPremium, hasIntent, isFocused, t]);

  useEffect(() => forgetWhatCannotGoOn, []);
}
