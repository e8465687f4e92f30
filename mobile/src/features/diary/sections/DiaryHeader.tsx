import ChartColumn from 'lucide-react-native/icons/chart-column';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Import from 'lucide-react-native/icons/import';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/feedback/Loaded';
import { Route } from '@/constants/routes';
import { useAccess, useWithPremium } from '@/data/plan/useAccess';
import { useIsGuest } from '@/data/session/useIsGuest';
import { useCollection } from '@/data/visits/diary/useCollection';
import { BackupNotices } from '@/features/sync/sections/BackupNotices';
import { goTo } from '@/services/navigation/goTo';
import { DiaryTotals } from '../components/DiaryTotals';
import { GuestHint } from '../components/GuestHint';
import { Shortcut } from '../components/Shortcut';
import { type DiaryView, ViewSwitch } from '../components/ViewSwitch';
import { DraftReminders } from './DraftReminders';

interface DiaryHeaderProps {
  view: DiaryView;
  onChooseView: (view: DiaryView) => void;
}

export const DiaryHeader = memo(function DiaryHeader({ view, onChooseView }: DiaryHeaderProps): ReactElement {
  const { t } = useTranslation('diary');
  const collection = useCollection();
  const { may } = useAccess();
  const openStatistics = useWithPremium('diary:statistics', 'statistics', () => goTo(Route.Statistics));
  const addManually = useWithPremium('diary:add', 'manualVisits', () => goTo(Route.ManualVisit));
  const isGuest = useIsGuest();
  const hasVisits = Boolean(collection.data?.visitCount);
  return (
    <View className="gap-2 pt-1">
      <Loaded query={collection} place="section">
        {(loaded) => <DiaryTotals collection={loaded} />}
      </Loaded>
      <View className="flex-row flex-wrap">
        <Shortcut
          glyph={ChartColumn}
          label={t('statistics')}
          isLocked={!may('statistics')}
          onPress={openStatistics}
        />
        <Shortcut
          glyph={CirclePlus}
          label={t('manualVisits')}
          isLocked={!may('manualVisits')}
          onPress={addManually}
        />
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
