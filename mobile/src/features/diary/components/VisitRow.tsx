import type { Monument } from '@castles/core/models/monument';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import type { DiaryVisit } from '@/data/visits/diary/types';
import { backupStateOf, SyncMark } from './SyncMark';

const SYMBOL_SIZE = 40;

interface VisitRowProps {
  visit: DiaryVisit;
  /** Undefined for one that this phone's catalogue does not have yet. */
  monument?: Monument;
  /** On the monument's own page the date takes the place of the name. */
  isOnMonument?: boolean;
  isGuest: boolean;
  onOpen: (id: string) => void;
}

export const VisitRow = memo(function VisitRow(props: VisitRowProps): ReactElement {
  const { visit, monument, isOnMonument, isGuest, onOpen } = props;
  const { t } = useTranslation('diary');
  const when = useFormats().dateTime(visit.visitedAt);
  const title = isOnMonument ? when : (monument?.name ?? t('unknownMonument'));
  const facts = [
    !isOnMonument && when,
    t(`method.${visit.method}`),
    visit.photoCount > 0 && t('photos', { count: visit.photoCount }),
  ].filter(Boolean);
  const state = backupStateOf(visit, isGuest);
  const spoken = [title, ...facts, t(`backup.${state}`), visit.note].filter(Boolean).join(', ');

  return (
    <Card onPress={() => onOpen(visit.id)} spokenLabel={spoken}>
      <View className="flex-row items-center gap-3">
        {!isOnMonument &&
          (monument ? (
            <MonumentSymbol monument={monument} isVisited size={SYMBOL_SIZE} />
          ) : (
            <Icon glyph={MapPin} size={SYMBOL_SIZE} color="muted" />
          ))}
        <View className="flex-1 gap-0.5">
          <Words kind={isOnMonument ? 'strong' : 'heading'}>{title}</Words>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Words kind="meta" tone="muted" className="max-w-full">
              {facts.join(' · ')}
            </Words>
            <SyncMark state={state} />
          </View>
          {visit.note ? (
            <Words tone="quiet" numberOfLines={2} className="pt-0.5">
              {visit.note}
            </Words>
          ) : null}
        </View>
      </View>
    </Card>
  );
});
