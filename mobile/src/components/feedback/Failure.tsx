import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureCause, useFailureMessage } from '@/hooks/useFailureMessage';
import { Button } from '@/components/ui/Button';
import { Banner } from './Banner';
import { Notice } from './Notice';

interface FailureProps {
  error: unknown;
  onRetry?: () => void;
}

/** A failure that leaves nothing else to show. */
export function FailureNotice({ error, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  const message = useFailureMessage()(error);
  const isOffline = useFailureCause()(error) === 'offline';
  const title = t(isOffline ? 'offline' : 'couldNotLoad');
  return (
    <Notice glyph={isOffline ? CloudOff : CircleAlert} title={title} message={message}>
      {onRetry && <Button kind="secondary" label={t('retry')} onPress={onRetry} />}
    </Notice>
  );
}

/** A failure beside the form or section that it belongs to. Without an error it shows nothing. */
export function FailureBanner({ error, onRetry }: FailureProps): ReactElement | null {
  const { t } = useTranslation();
  const messageOf = useFailureMessage();
  const isOffline = useFailureCause()(error) === 'offline';
  if (!error) return null;
  return (
    <Banner
      kind={isOffline ? 'warning' : 'error'}
      glyph={isOffline ? CloudOff : CircleAlert}
      message={messageOf(error)}
    >
      {onRetry && <Button kind="secondary" label={t('retry')} onPress={onRetry} />}
    </Banner>
  );
}
