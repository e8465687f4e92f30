import type { Fix } from '@castles/core/models/fix';
import type { Monument } from '@castles/core/models/monument';
import { pragueDay } from '@castles/core/pragueTime';
import { useFocusEffect } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Route } from '@/constants/routes';
import { useToday } from '@/data/visits/diary/useToday';
import { logError } from '@/services/errors/logError';
import { goTo } from '@/services/navigation/goTo';
import { recordVisit } from '../services/recordVisit.service';
import type { RecordedVisit } from '../types';

interface Outcome {
  recorded?: RecordedVisit;
  error?: unknown;
}

interface CheckIn extends Outcome {
  /** Saves at once if it can; otherwise the Record Visit screen says why not. */
  record: (monument: Monument, fix: Fix | undefined) => void;
  dismiss: () => void;
}

/** The one tap, wherever it is offered. Its outcome lasts until the screen is left or the day ends. */
export function useCheckIn(): CheckIn {
  const [outcome, setOutcome] = useState<Outcome & { phoneDay?: string }>({});
  // A ref, because the second of two quick taps comes before the next render.
  const isTaken = useRef(false);

  const dismiss = useCallback(() => {
    isTaken.current = false;
    setOutcome({});
  }, []);
  useFocusEffect(useCallback(() => dismiss, [dismiss]));

  // The diary's day also changes when a wrong clock is found out, so the phone's own must have changed too.
  const today = useToday();
  const isOldNews =
    outcome.recorded !== undefined &&
    pragueDay(outcome.recorded.visitedAt) !== today &&
    outcome.phoneDay !== pragueDay(Date.now());
  useEffect(() => {
    if (isOldNews) dismiss();
  }, [isOldNews, dismiss]);

  async function record(monument: Monument, fix: Fix | undefined): Promise<void> {
    if (isTaken.current) return;
    isTaken.current = true;
    try {
      const recorded = await recordVisit(monument, fix);
      if (recorded) {
        setOutcome({ recorded, phoneDay: pragueDay(Date.now()) });
        // A phone without a motor has saved the visit all the same.
        notificationAsync(NotificationFeedbackType.Success).catch((error: unknown) =>
          logError('haptic', error),
        );
        return;
      }
      goTo(Route.RecordVisit, { id: monument.id });
    } catch (error) {
      logError('recording a visit', error);
      setOutcome({ error });
    }
    isTaken.current = false;
  }

  return { ...outcome, record: (monument, fix) => void record(monument, fix), dismiss };
}
