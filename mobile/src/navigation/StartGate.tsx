import { useMutation } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FaultBoundary, FaultNotice } from '@/components/feedback/FaultBoundary';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { startApp } from '@/providers/startApp';
import { NewerDatabaseError } from '@/services/database/migrate';
import { keepErrorLog } from '@/services/errors/keepErrorLog';
import { ScreenTree } from './ScreenTree';

void preventAutoHideAsync();

/** Decides between booting, which shows the splash, and ready. */
export function StartGate(): ReactElement | null {
  const { t } = useTranslation();
  const messageOf = useFailureMessage();
  const { mutate: start, isSuccess, error } = useMutation({ mutationFn: startApp, onSettled: () => hide() });
  useEffect(() => void keepErrorLog(), []);
  useEffect(() => start(), [start]);

  if (isSuccess) {
    return (
      <FaultBoundary where="app" fallback={(retry) => <FaultNotice onRetry={retry} />}>
        <ScreenTree />
      </FaultBoundary>
    );
  }
  if (!error) return null;
  const isWeb = Platform.OS === 'web';
  const cause = isWeb ? t('start.otherTab') : messageOf(error);
  return (
    <Notice
      glyph={CircleAlert}
      title={t('start.failed')}
      message={error instanceof NewerDatabaseError ? t('start.newer') : cause}
    >
      <Button label={t('retry')} onPress={isWeb ? () => window.location.reload() : start} />
    </Notice>
  );
}
