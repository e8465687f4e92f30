import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';

export function VisitGone({ onOpenDiary }: { onOpenDiary: () => void }): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <Notice glyph={BookX} title={t('gone.title')} message={t('gone.message')}>
      <Button kind="secondary" label={t('gone.action')} onPress={onOpenDiary} />
    </Notice>
  );
}
