import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { TAB_ROUTES, type TabRoute } from '@/constants/routes';
import { stackOf } from './appNavigator';
import { ScreenFrame } from './ScreenFrame';
import { SCREENS } from './screens';
import { stackOptions } from './stackOptions';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const PUSHED = SCREENS.filter(({ name, tab, isModal }) => name !== tab && !isModal);

/** A second monument or visit is a screen of its own, so that Back returns to the first. */
const idOf = ({ params }: { params?: { id?: string } }): string | undefined => params?.id;

function TabStack({ tab }: { tab: TabRoute }): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={tab}
      screenOptions={stackOptions('card')}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    >
      {[...SCREENS.filter(({ name }) => name === tab), ...PUSHED].map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} getId={idOf} />
      ))}
    </Stack.Navigator>
  );
}

export function TabStacks(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_ROUTES.map((tab) => (
        <Tabs.Screen key={tab} name={stackOf(tab)}>
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
