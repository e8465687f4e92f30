import type { SyncState } from '@castles/core/models/visit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';

const LOOKS = {
  local: { glyph: Smartphone, tone: 'muted' },
  pending: { glyph: CloudUpload, tone: 'warning' },
  synced: { glyph: CloudCheck, tone: 'muted' },
  failed: { glyph: CircleAlert, tone: 'danger' },
  photoFailed: { glyph: CircleAlert, tone: 'danger' },
} as const;

export type BackupState = keyof typeof LOOKS;

/** A guest's visit waits for nothing, so it is not called pending. */
export function backupStateOf(
  { syncState, hasFailedPhoto }: { syncState: SyncState; hasFailedPhoto?: boolean },
  isGuest: boolean,
): BackupState {
  if (isGuest) return 'local';
  return syncState === 'synced' && hasFailedPhoto ? 'photoFailed' : syncState;
}

export function SyncMark({ state }: { state: BackupState }): ReactElement {
  const { t } = useTranslation('diary');
  const { glyph, tone } = LOOKS[state];
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon glyph={glyph} size={14} color={tone} />
      <Words kind="meta" tone={tone} className="shrink">
        {t(`backup.${state}`)}
      </Words>
    </View>
  );
}
