import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/services/feedback/dialogs';

/** Runs `discard` once the user has agreed to lose what they typed. */
export function useDiscardQuestion(discard: () => void): () => void {
  const { t } = useTranslation();
  const question = {
    title: t('discard.title'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    isDestructive: true,
  };
  return () => void askToConfirm(question).then((isYes) => isYes && discard());
}
