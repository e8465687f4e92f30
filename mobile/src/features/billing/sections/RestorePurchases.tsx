import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { useWithAccount } from '@/data/session/useIntent';
import { useRestore } from '../hooks/usePurchases';

export function RestorePurchases(): ReactElement {
  const { t } = useTranslation('billing');
  const { run, isBusy, feedback } = useRestore();
  const restore = useWithAccount(`restore:${useRoute().name}`, run);
  return (
    <>
      <Button kind="plain" label={t('restore')} isBusy={isBusy} onPress={() => restore()} />
      {feedback && <Banner {...feedback} />}
    </>
  );
}
