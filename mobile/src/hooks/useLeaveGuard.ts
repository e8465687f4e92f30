import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/services/feedback/dialogs';

/** Asks before a screen with unsaved typing is left. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void askToConfirm({
      title: t('discard.title'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    }).then((isYes) => isYes && navigation.dispatch(data.action));
  });
}
