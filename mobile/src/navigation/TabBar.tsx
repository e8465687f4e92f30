import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import List from 'lucide-react-native/icons/list';
import Map from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { FaultBoundary } from '@/components/feedback/FaultBoundary';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { TAB_ROUTES, type TabRoute } from '@/constants/routes';
import { PlanNotice } from '@/features/billing/sections/PlanNotice';

const GLYPHS: Record<TabRoute, Glyph> = {
  Map,
  List,
  Events: CalendarDays,
  Diary: BookOpen,
  Account: CircleUser,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  function open({ key, name }: { key: string; name: string }): void {
    // The stack listens for this, and returns to its root when its own tab is pressed.
    const press = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View role="navigation" className="bg-ground" style={{ paddingBottom: insets.bottom }}>
      <FaultBoundary where="plan notice" fallback={() => null}>
        <PlanNotice />
      </FaultBoundary>
      <View role="tablist" className="flex-row border-t border-line">
        {state.routes.map((route, index) => {
          const tab = TAB_ROUTES[index] ?? TAB_ROUTES[0];
          const isCurrent = index === state.index;
          return (
            <Tappable
              key={route.key}
              role="tab"
              isRepeatable
              aria-selected={isCurrent}
              onPress={() => open(route)}
              className="min-h-14 flex-1 items-center justify-center gap-0.5 active:bg-well"
            >
              <Icon glyph={GLYPHS[tab]} size={22} color={isCurrent ? 'primary' : 'muted'} />
              {/* Five labels share the width, so they keep their size, as the system's tab bars do. */}
              <Text
                allowFontScaling={false}
                className={`font-strong text-[12px] ${isCurrent ? 'text-primary' : 'text-muted'}`}
              >
                {t(`tab.${tab}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
