import {
  type BlockedUser,
  REPORT_REASONS,
  type ReportedKind,
  type ReportReason,
} from '@castles/core/models/report';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { useWithAccount } from '@/data/session/useIntent';
import { showToast } from '@/services/feedback/toasts';
import { useReportOrBlock } from '../hooks/useModeration';

interface ReportButtonProps {
  kind: ReportedKind;
  id: string;
  author: BlockedUser;
  /** The item is now out of this user's sight. */
  onGone?: () => void;
}

function ReportSheet(props: ReportButtonProps & { onClose: () => void }): ReactElement {
  const { kind, id, author, onGone, onClose } = props;
  const { t } = useTranslation('moderation');
  const [reason, setReason] = useState<ReportReason>();
  const name = author.displayName;
  const { mutate, isPending, error } = useReportOrBlock((sent) => {
    showToast('reason' in sent ? t('reported') : t('blocked', { name }));
    onClose();
    onGone?.();
  });
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <FailureBanner error={error} />
      <Words kind="label">{t('why')}</Words>
      <ChoiceChips
        label={t('why')}
        values={REPORT_REASONS}
        chosen={reason}
        labelOf={(value) => t(`reason.${value}`)}
        onChoose={setReason}
      />
      <Button
        label={t('send')}
        isDisabled={!reason || isPending}
        onPress={() => reason && mutate({ kind, id, reason })}
      />
      <Button
        kind="danger"
        label={t('block', { name })}
        isDisabled={isPending}
        onPress={() => mutate(author)}
      />
      <Words kind="meta" tone="muted">
        {t('blockHint')}
      </Words>
    </Sheet>
  );
}

/** The flag on what another user wrote. */
export function ReportButton(props: ReportButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  // Rows are recycled, so the sheet remembers what it was opened for.
  const [subject, setSubject] = useState<ReportButtonProps>();
  const open = useWithAccount(`report:${props.id}`, () => setSubject(props));
  return (
    <>
      <IconButton
        glyph={Flag}
        color="muted"
        label={t('open', { name: props.author.displayName })}
        onPress={() => open()}
      />
      {subject && <ReportSheet {...subject} onClose={() => setSubject(undefined)} />}
    </>
  );
}
