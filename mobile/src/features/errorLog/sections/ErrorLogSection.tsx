import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/feedback/Failure';
import { LinkRow } from '@/components/ui/LinkRow';
import { useErrorLog } from '@/services/errors/logError';
import { showToast } from '@/services/feedback/toasts';
import { useErrorLogSharing } from '../hooks/useErrorLogSharing';

export function ErrorLogSection(): ReactElement {
  const { t } = useTranslation();
  const isEmpty = useErrorLog(({ errors }) => errors.length === 0);
  const sharing = useErrorLogSharing();
  return (
    <>
      <LinkRow
        glyph={FileText}
        title={t('errorLog.share')}
        detail={t('errorLog.contents')}
        onPress={() => (isEmpty ? showToast(t('errorLog.empty')) : sharing.mutate())}
      />
      <FailureBanner error={sharing.error} />
    </>
  );
}
