import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { LocationBanner } from '@/components/feedback/LocationNotice';
import type { SteadyPosition } from '../hooks/useSteadyPosition';

/** Says why a list that should be nearest first is sorted by name, with the way to change that. */
export function PositionHint({ position }: { position: SteadyPosition }): ReactElement | null {
  const { t } = useTranslation('catalogue');
  const { access, origin, ask } = position;
  if (origin || !access) return null;
  if (access === 'precise' || access === 'approximate') {
    return <Banner kind="neutral" message={t('sort.lacks.position')} />;
  }
  return <LocationBanner access={access} reason={t('sort.lacks.permission')} onAsk={ask} />;
}
