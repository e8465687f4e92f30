import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Words } from '@/components/ui/Words';
import { useDraft } from '@/data/drafts/useDraft';
import { useWithAccount } from '@/data/session/useIntent';
import { useVisit } from '@/data/visits/diary/useVisit';
import { useEntryOfVisit } from '../hooks/useGuestbook';
import { EntryForm } from './EntryForm';

interface EntryWriterProps {
  visitId: string;
  monumentId: string;
  /** Shown until the server has said whether the visit has an entry. */
  whileUnknown?: ReactNode;
}

/** The way to an entry for one visit: sign in, wait for the backup, write. A draft always stays in view. */
export function EntryWriter({ visitId, monumentId, whileUnknown }: EntryWriterProps): ReactNode {
  const { t } = useTranslation('guestbook');
  const { data: entry, isEnabled: isSignedIn } = useEntryOfVisit(visitId);
  const isBackedUp = useVisit(visitId).data?.syncState === 'synced';
  const draft = useDraft<string>('bookEntry', visitId);
  const [isJustOpened, setJustOpened] = useState(false);
  const open = useWithAccount(`writeEntry:${visitId}`, () => setJustOpened(true));
  const close = (): void => {
    setJustOpened(false);
    draft.clear();
  };

  if (!draft.isLoaded) return null;
  if (isJustOpened || draft.value !== undefined) {
    return (
      <EntryForm
        visitId={visitId}
        monumentId={monumentId}
        draft={{ ...draft, clear: close }}
        autoFocus={isJustOpened}
      />
    );
  }
  if (entry) return null;
  if (isSignedIn && !isBackedUp) return <Words tone="muted">{t('notBackedUp')}</Words>;
  if (isSignedIn && entry === undefined) return whileUnknown;
  return (
    <Button
      kind="secondary"
      glyph={PenLine}
      label={t(isSignedIn ? 'write' : 'signInToWrite')}
      onPress={() => open()}
    />
  );
}
