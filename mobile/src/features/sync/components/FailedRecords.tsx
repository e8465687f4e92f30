import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import type { Backup } from '../hooks/useBackup';

const KINDS = ['visits', 'photos', 'others'] as const;

/** Says what has failed and offers the retry; nothing if all is well. */
export function FailedRecords({ backup: { failed, canSync, sync } }: { backup: Backup }): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const sentences = KINDS.filter((kind) => failed[kind] > 0).map((kind) =>
    t(`failed.${kind}`, { count: failed[kind] }),
  );
  if (sentences.length === 0) return null;
  return (
    <Banner kind="error" glyph={CircleAlert} message={sentences.join(' ')}>
      {canSync && <Button kind="secondary" label={t('common:retry')} onPress={sync} />}
    </Banner>
  );
}
