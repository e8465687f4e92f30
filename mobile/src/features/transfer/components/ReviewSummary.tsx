import type { Found } from '@castles/core/transfer/finding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Words } from '@/components/ui/Words';

interface ReviewSummaryProps {
  source: string;
  found: Found;
  isAllInDiary: boolean;
}

export function ReviewSummary({ source, found, isAllInDiary }: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { findings, photosElsewhere, photosWithoutPosition } = found;
  const remarks = [
    findings.length === 0 ? t('review.nothing') : isAllInDiary && t('review.allInDiary'),
    photosElsewhere && t('review.photosElsewhere', { photos: photosElsewhere }),
    photosWithoutPosition && t('review.photosWithoutPosition', { photos: photosWithoutPosition }),
  ].filter(Boolean);
  return (
    <View className="gap-1">
      <Words role="status" kind="title">
        {findings.length > 0 ? t('review.found', { count: findings.length }) : t('review.noneFound')}
      </Words>
      <Words kind="meta" tone="muted">
        {source}
      </Words>
      {remarks.length > 0 && <Words tone="quiet">{remarks.join('\n')}</Words>}
    </View>
  );
}
