import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/services/feedback/dialogs';
import { showToast } from '@/services/feedback/toasts';
import { currentOwner } from '@/data/session/sessionStore';
import { useAccess } from '@/data/plan/useAccess';
import { deleteAccount } from '../services/deleteAccount.service';
import { countUnsent } from '@/data/sync/recordKinds';
import { signOut } from '../services/signOut.service';

type Exit = UseMutationResult<void, Error, void>;

/** Signs out, after a warning if the server lacks anything. */
export function useSignOut(): Exit {
  const { t } = useTranslation('account');
  return useMutation({
    async mutationFn() {
      const count = await countUnsent(currentOwner());
      const warning = {
        title: t('signOut.unsentTitle', { count }),
        message: t('signOut.unsentMessage'),
        confirmLabel: t('signOut.anyway'),
        cancelLabel: t('signOut.stay'),
        isDestructive: true,
      };
      if (count > 0 && !(await askToConfirm(warning))) return;
      await signOut();
      showToast(t('signOut.done'));
    },
  });
}

export function useDeleteAccount(): Exit {
  const { t } = useTranslation('account');
  const { audience, isBilled } = useAccess();
  // The phone may not know whether a running plan renews, and a store can still bill for a lapsed one.
  const isSubscriber = isBilled || audience === 'trial' || audience === 'premium';
  return useMutation({
    async mutationFn() {
      const isSure = await askToConfirm({
        title: t('deletion.title'),
        message: [t('deletion.message'), ...(isSubscriber ? [t('deletion.subscription')] : [])].join('\n\n'),
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
      });
      if (!isSure) return;
      await deleteAccount();
      showToast(t('deletion.done'));
    },
  });
}
