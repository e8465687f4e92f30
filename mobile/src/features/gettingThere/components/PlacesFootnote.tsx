import type { MonumentDetail } from '@castles/core/api/monument';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Words } from '@/components/ui/Words';
import { Credits } from './Credits';

/** How far these places can be relied on, and where they come from. */
export function PlacesFootnote({
  pois,
  surveyed,
}: Pick<MonumentDetail, 'pois' | 'surveyed'>): ReactElement | null {
  const { t } = useTranslation('gettingThere');
  if (pois.length === 0) return null;
  const mayLackStops = !surveyed.includes('stop') && pois.some(({ kind }) => kind === 'stop');
  return (
    <>
      <Words kind="meta" tone="muted">
        {mayLackStops ? `${t('straightLine')} ${t('stopsIncomplete')}` : t('straightLine')}
      </Words>
      <Credits credits={pois.flatMap(({ credits }) => credits)} />
    </>
  );
}
