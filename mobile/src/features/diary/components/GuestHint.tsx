import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';

export function GuestHint({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <Tappable
      role="button"
      onPress={onSignIn}
      className="min-h-11 flex-row items-center gap-3 rounded-card bg-well px-3 py-2 active:bg-line"
    >
      <Icon glyph={Smartphone} size={18} color="quiet" />
      <Words kind="meta" tone="quiet" className="flex-1">
        {`${t('guest.hint')} `}
        <Words kind="label" tone="deep">
          {t('guest.action')}
        </Words>
      </Words>
    </Tappable>
  );
}
