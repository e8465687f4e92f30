import ChartColumn from 'lucide-react-native/icons/chart-column';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Import from 'lucide-react-native/icons/import';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/feedback/Loaded';
import { Route } from '@/constants/routes';
import { useAccess } from '@/data/plan/useAccess';
import { useIsGuest } from '@/data/session/useIsGuest';
import { useCollection } from '@/data/visits/diary/useCollection';
import { BackupNotices } from '@/features/sync/sections/BackupNotices';
import { goTo } from '@/services/navigation/goTo';
import { DiaryTotals } from '../components/DiaryTotals';
import { GuestHint } from '../components/GuestHint';
import { Shortcut } from '../components/Shortcut';
import { type DiaryView, ViewSwitch } from '../components/ViewSwitch';
import { DraftReminders } from './DraftReminders';

const PREMIUM_SHORTCUTS = [
  { capability: 'statistics', route: Route.Statistics, glyph: ChartColumn },
  { capability: 'manualVisits', route: Route.ManualVisit, glyph: CirclePlus },
] as const;

interface DiaryHeaderProps {
  view: DiaryView;
  onChooseView: (view: DiaryView) => void;
}

export const DiaryHeader = memo(function DiaryHeader({ view, onChooseView }: DiaryHeaderProps): ReactElement {
  const { t } = useTranslation('diary');
  const collection = useCollection();
  const { may, unlock } = useAccess();
  const isGuest = useIsGuest();
  const hasVisits = Boolean(collection.data?.visitCount);
  return (
    <View className="gap-2 pt-1">
      <Loaded query={collection} place="section">
        {(loaded) => <DiaryTotals collection={loaded} />}
      </Loaded>
      <View className="flex-row flex-wrap">
        {PREMIUM_SHORTCUTS.map(({ capability, route, glyph }) => (
          <Shortcut
            key={route}
            glyph={glyph}
            label={t(capability)}
            isLocked={!may(capability)}
            onPress={() => unlock(capability, () => goTo(route))}
          />
        ))}
        <Shortcut glyph={Import} label={t('import')} onPress={() => goTo(Route.Import)} />
        <Shortcut glyph={Share} label={t('export')} onPress={() => goTo(Route.Export)} />
      </View>
      <BackupNotices />
      <DraftReminders />
      {isGuest && hasVisits && <GuestHint onSignIn={() => goTo(Route.SignIn)} />}
      {hasVisits && <ViewSwitch chosen={view} onChoose={onChooseView} />}
    </View>
  );
});
