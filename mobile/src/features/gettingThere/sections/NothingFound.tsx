import type { MonumentDetail } from '@castles/core/api/monument';
import { POI_REACH_M } from '@castles/core/models/poi';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { useFormats } from '@/hooks/useFormats';

interface NothingFoundProps {
  kind: 'parking' | 'stop';
  detail: MonumentDetail;
}

/** "There is none" and "we do not know" lead to different trips. */
export function NothingFound({ kind, detail: { pois, surveyed } }: NothingFoundProps): ReactElement {
  const { t } = useTranslation('gettingThere');
  const distance = useFormats().distance(POI_REACH_M[kind]);
  if (kind === 'parking' && pois.some((poi) => poi.kind === kind)) {
    return <Banner kind="warning" glyph={CircleSlash} message={t('allClosed')} />;
  }
  return surveyed.includes(kind) ? (
    <Banner kind="warning" glyph={CircleSlash} message={t(`noneWithin.${kind}`, { distance })} />
  ) : (
    <Banner kind="neutral" glyph={CircleDashed} message={t(`notSurveyed.${kind}`)} />
  );
}
