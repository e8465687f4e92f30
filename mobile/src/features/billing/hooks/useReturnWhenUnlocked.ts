import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/feedback/toasts';
import { goBack } from '@/services/navigation/goTo';
import { takeWantedAction } from '@/data/plan/unlock.service';

/**
 * Closes the Paywall and does what the user had tapped, however Premium came: a purchase, a restore, an approval,
 * a connection or a sign-in. It waits until nothing covers the Paywall.
 */
export function useReturnWhenUnlocked(hasPremium: boolean): void {
  const { t } = useTranslation('billing');
  const isFocused = useIsFocused();
  const wasLocked = useRef(false);

  useEffect(() => {
    if (!hasPremium) wasLocked.current = true;
    if (!wasLocked.current || !hasPremium || !isFocused) return;
    wasLocked.current = false;
    const wanted = takeWantedAction();
    goBack();
    showToast(t('unlocked'));
    wanted?.();
  }, [hasPremium, isFocused, t]);

  // Closing without buying forgets the tap.
  useEffect(() => () => void takeWantedAction(), []);
}
