import type { Monument } from '@castles/core/models/monument';
import { hasHour } from '@castles/core/visitDate';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { useBackupState } from '@/data/sync/useBackupState';
import { BackupBadge } from '@/features/sync/components/BackupBadge';
import { OwnPhoto } from '@/features/visitPhotos/sections/OwnPhoto';
import { useFormats } from '@/hooks/useFormats';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { Stamp } from '../components/Stamp';
import type { VisitLine } from '../services/diaryLines';
import { openVisit } from '../services/openVisit';

interface VisitRowProps extends VisitLine {
  /** Undefined for one that this phone's catalogue does not have yet. */
  monument: Monument | undefined;
  /** Among the visits to one place, the date takes the place of the name. */
  isTitledByDate?: boolean;
}

/** Rows that follow each other form one card. */
export const VisitRow = memo(function VisitRow(props: VisitRowProps): ReactElement {
  const { visit, monument, isTitledByDate, isFirst, isLast } = props;
  const { t } = useTranslation(['diary', 'sync']);
  const formats = useFormats();
  const words = useMonumentWords();
  const state = useBackupState()(visit.overallState);
  const [photoId] = visit.photoIds;
  const name = isTitledByDate ? undefined : (monument?.name ?? t('unknownMonument'));
  const when = formats.visitDate(visit);
  const facts = [t(`method.${visit.method}`), photoId && t('photos', { count: visit.photoIds.length })];
  const hour = name && hasHour(visit) && formats.time(visit.visitedAt);
  const summary = name && monument && words.summary(monument);
  // The visible words come first and in their order, so that voice control finds the row by them.
  const spoken = [
    name ?? when,
    summary,
    visit.note,
    hour,
    ...facts,
    t(`sync:record.${state}`),
    name && formats.visitDay(visit),
  ];

  return (
    <Tappable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openVisit(visit.id)}
      className={`flex-row items-center gap-3 border-x border-b border-line p-3 active:bg-well ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      <View className="h-16 w-16 items-center justify-center self-start overflow-hidden rounded-control">
        {monument ? <Stamp monument={monument} size={62} /> : <Icon glyph={MapPin} size={32} color="muted" />}
        {photoId && <OwnPhoto id={photoId} />}
      </View>
      <View className="flex-1 gap-0.5">
        <Words kind="heading">{name ?? when}</Words>
        {summary ? (
          <Words kind="meta" tone="quiet">
            {summary}
          </Words>
        ) : null}
        {visit.note ? (
          <Words tone="quiet" numberOfLines={2}>
            {visit.note}
          </Words>
        ) : null}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Words kind="meta" tone="muted" className="max-w-full">
            {[hour, ...facts].filter(Boolean).join(' · ')}
          </Words>
          <BackupBadge state={state} isQuiet />
        </View>
      </View>
    </Tappable>
  );
});
