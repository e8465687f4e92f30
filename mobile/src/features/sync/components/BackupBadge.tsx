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

/** The state of one record, of any kind. A quiet badge shows only its icon while all is well. */
export function BackupBadge({ state, isQuiet }: { state: BackupState; isQuiet?: boolean }): ReactElement {
  const { t } = useTranslation('sync');
  const { glyph, tone } = LOOKS[state];
  const isIconOnly = isQuiet && tone === 'muted';
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon glyph={glyph} size={14} color={tone} />
      <Words
        kind="meta"
        tone={tone}
        className={isIconOnly ? 'absolute h-px w-px overflow-hidden opacity-0' : 'shrink'}
      >
        {t(`record.${state}`)}
      </Words>
    </View>
  );
}
