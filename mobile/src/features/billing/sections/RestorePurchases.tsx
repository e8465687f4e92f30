import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { useRestore } from '../hooks/useBillingActions';

export function RestorePurchases(): ReactElement {
  const { t } = useTranslation('billing');
  const { run, isBusy, feedback } = useRestore();
  return (
    <>
      <Button kind="plain" label={t('restore')} isBusy={isBusy} onPress={run} />
      {feedback && <Banner {...feedback} />}
    </>
  );
}
