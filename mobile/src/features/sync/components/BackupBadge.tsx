import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';
import type { BackupState } from '@/data/sync/useBackupState';

const LOOKS = {
  local: { glyph: Smartphone, tone: 'muted' },
  pending: { glyph: CloudUpload, tone: 'warning' },
  synced: { glyph: CloudCheck, tone: 'muted' },
  failed: { glyph: CircleAlert, tone: 'danger' },
  stopped: { glyph: CloudOff, tone: 'danger' },
} as const;

/** The state of one record, of any kind. */
export function BackupBadge({ state }: { state: BackupState }): ReactElement {
  const { t } = useTranslation('sync');
  const { glyph, tone } = LOOKS[state];
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon glyph={glyph} size={14} color={tone} />
      <Words kind="meta" tone={tone} className="shrink">
        {t(`record.${state}`)}
      </Words>
    </View>
  );
}
