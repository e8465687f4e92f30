import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { useUndoImport } from '@/data/imports/usePastImports';
import { showToast } from '@/services/feedback/toasts';
import { startOver } from '../services/pendingImport';

export function UndoButton({ importId, source }: { importId: number; source?: string }): ReactElement {
  const { t } = useTranslation('transfer');
  const undo = useUndoImport(({ removedCount, keptCount }) => {
    const removed = removedCount > 0 ? t('undo.removed', { count: removedCount }) : t('undo.done');
    showToast(keptCount > 0 ? `${removed}. ${t('undo.kept', { visits: keptCount })}` : removed);
    startOver();
  });
  return (
    <>
      <FailureBanner error={undo.error} />
      <Button
        kind="secondary"
        glyph={Undo}
        label={t('undo.action')}
        spokenLabel={source && `${t('undo.action')}: ${source}`}
        isBusy={undo.isPending}
        onPress={() => undo.mutate(importId)}
      />
    </>
  );
}
