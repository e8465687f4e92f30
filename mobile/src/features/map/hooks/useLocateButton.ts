import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PositionState } from '@/hooks/usePosition';
import { showToast } from '@/services/feedback/toasts';
import type { Camera } from './useCamera';

export interface LocateButton {
  press(): void;
  /** What stands in the way of a position, while that is being explained. */
  obstacle: 'denied' | 'off' | undefined;
  dismiss(): void;
}

/** The only place where the map asks for the position. */
export function useLocateButton({ access, fix, ask }: PositionState, camera: Camera): LocateButton {
  const { t } = useTranslation('map');
  const [isExplaining, setIsExplaining] = useState(false);
  const obstacle = access === 'denied' || access === 'off' ? access : undefined;
  useEffect(() => void (obstacle ?? setIsExplaining(false)), [obstacle]);

  return {
    press() {
      camera.locate();
      if (obstacle) setIsExplaining(true);
      else if (access === 'unasked') ask();
      else if (!fix) showToast(t('locate.waiting'));
    },
    obstacle: isExplaining ? obstacle : undefined,
    dismiss: () => setIsExplaining(false),
  };
}
