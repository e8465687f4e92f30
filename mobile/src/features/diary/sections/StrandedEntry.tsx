import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '@/data/drafts/useDraft';
import { UnsavedText } from '../components/UnsavedText';
import { useDiscardQuestion } from '../hooks/useDiscardQuestion';

/** An entry for the visitors' book that was typed for a visit which is gone. */
export function StrandedEntry({ visitId }: { visitId: string }): ReactNode {
  const { t } = useTranslation('diary');
  const draft = useDraft<string>('bookEntry', visitId);
  const discard = useDiscardQuestion(() => draft.clear());
  if (!draft.value?.trim()) return null;
  return <UnsavedText title={t('unpublished')} text={draft.value} onDiscard={discard} />;
}
