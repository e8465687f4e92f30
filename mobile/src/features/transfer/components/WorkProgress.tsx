import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Words } from '@/components/ui/Words';

interface WorkProgressProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  onCancel: () => void;
}

export function WorkProgress({ label, share, onCancel }: WorkProgressProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const percent = Math.round(100 * share);
  return (
    <>
      <View className="flex-row justify-between gap-3">
        <Words role="status" kind="label" className="shrink">
          {label}
        </Words>
        <Words kind="meta" tone="muted">
          {t('percent', { percent })}
        </Words>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Bar share={share} />
      </View>
      <Button kind="secondary" label={t('common:cancel')} onPress={onCancel} />
    </>
  );
}
