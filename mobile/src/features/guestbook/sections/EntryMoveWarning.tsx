import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { useEntryOfVisit } from '../hooks/useGuestbook';

/** For a visit that is about to get another monument. Offline, nobody knows whether it has an entry. */
export function EntryMoveWarning({
  visitId,
  monumentName,
}: {
  visitId: string;
  monumentName: string;
}): ReactNode {
  const { t } = useTranslation('guestbook');
  const { data: entry } = useEntryOfVisit(visitId);
  if (entry === null) return null;
  return (
    <Banner
      kind="warning"
      glyph={BookOpen}
      message={t(entry ? 'moves' : 'mayMove', { name: monumentName })}
    />
  );
}
