import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Route } from '@/constants/routes';
import { useVisitRemoval } from '@/data/visits/diary/useVisit';
import { askToConfirm } from '@/services/feedback/dialogs';
import { showToast } from '@/services/feedback/toasts';
import { goBack, goTo } from '@/services/navigation/goTo';

export function VisitActions({ visitId, isMovable }: { visitId: string; isMovable: boolean }): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const removal = useVisitRemoval(visitId, () => {
    goBack();
    showToast(t('remove.done'));
  });

  async function confirmRemoval(): Promise<void> {
    const question = { title: t('remove.title'), message: t('remove.message'), isDestructive: true };
    if (await askToConfirm({ ...question, confirmLabel: t('common:delete') })) removal.mutate();
  }

  return (
    <View className="gap-3 pt-3">
      {isMovable && (
        <Button
          kind="secondary"
          glyph={Pencil}
          label={t('edit')}
          onPress={() => goTo(Route.ManualVisit, { visitId })}
        />
      )}
      <FailureBanner error={removal.error} />
      <Button
        kind="danger"
        glyph={Trash}
        label={t('remove.action')}
        isBusy={removal.isPending}
        onPress={() => void confirmRemoval()}
      />
    </View>
  );
}
