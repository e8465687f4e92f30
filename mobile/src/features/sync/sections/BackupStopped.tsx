import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';

export function BackupStopped(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Banner kind="warning" glyph={CloudOff} message={t('stopped')}>
      <Button kind="secondary" label={t('resume')} onPress={() => goTo(Route.SignIn)} />
    </Banner>
  );
}
