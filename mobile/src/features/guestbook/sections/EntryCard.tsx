import type { GuestbookEntry } from '@castles/core/models/guestbook';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/feedback/Failure';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import { askToConfirm } from '@/services/feedback/dialogs';
import { showToast } from '@/services/feedback/toasts';
import { useOwnUserId } from '@/features/moderation/hooks/useModeration';
import { ReportButton } from '@/features/moderation/sections/ReportButton';
import { useEntryDeletion } from '../hooks/useGuestbook';

/** A run of empty lines could push the rest of the book off the screen. */
const compact = (text: string): string => text.replace(/\n\s*\n/g, '\n\n');

export function EntryCard({ entry }: { entry: GuestbookEntry }): ReactElement {
  const { id, userId, displayName, text, createdAt } = entry;
  const { t } = useTranslation(['guestbook', 'common']);
  const formats = useFormats();
  const isOwn = useOwnUserId() === userId;
  const deletion = useEntryDeletion(() => showToast(t('deleted')));

  function askToDelete(): void {
    const question = { title: t('deleteQuestion'), confirmLabel: t('common:delete'), isDestructive: true };
    void askToConfirm(question).then((isYes) => isYes && deletion.mutate(entry));
  }

  return (
    <Card>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Words kind="strong">{displayName}</Words>
          <Words kind="meta" tone="muted">
            {formats.date(createdAt)}
          </Words>
        </View>
        {isOwn ? (
          <IconButton
            glyph={Trash}
            color="danger"
            label={t('delete')}
            isDisabled={deletion.isPending}
            onPress={askToDelete}
          />
        ) : (
          <ReportButton kind="entry" id={id} author={{ id: userId, displayName }} />
        )}
      </View>
      <Words>{compact(text)}</Words>
      {deletion.variables?.id === id && <FailureBanner error={deletion.error} />}
    </Card>
  );
}
