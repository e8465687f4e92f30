import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { logError } from '@/services/errors/logError';
import { Notice } from './Notice';

interface FaultBoundaryProps {
  /** Names the place in the error log. */
  where: string;
  fallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Keeps a programming error in its children from taking down the rest of the app. */
export function FaultBoundary({ where, fallback, children }: FaultBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      onError={(error) => logError(where, error)}
      fallbackRender={({ resetErrorBoundary }) => fallback(resetErrorBoundary)}
    >
      {children}
    </ErrorBoundary>
  );
}

export function FaultNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice glyph={CircleAlert} title={t('fault.title')} message={t('fault.message')}>
      <Button label={t('retry')} onPress={onRetry} />
    </Notice>
  );
}
