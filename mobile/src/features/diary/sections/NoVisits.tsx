import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Route } from '@/constants/routes';
import { useIsGuest } from '@/data/session/useIsGuest';
import { useBackup } from '@/features/sync/hooks/useBackup';
import { goTo } from '@/services/navigation/goTo';

export function NoVisits(): ReactNode {
  const { t } = useTranslation('diary');
  const isGuest = useIsGuest();
  const backup = useBackup();
  if (!isGuest && !backup) return null;
  // On a new phone, "No visits yet" would tell someone that their diary is lost.
  const state = backup && !backup.syncedAt ? 'awaited' : 'empty';
  return (
    <Notice glyph={BookOpen} title={t(`${state}.title`)} message={t(`${state}.message`)}>
      <Button label={t('empty.action')} onPress={() => goTo(Route.Map)} />
      {state === 'empty' && (
        <Button kind="plain" label={t('empty.import')} onPress={() => goTo(Route.Import)} />
      )}
    </Notice>
  );
}
