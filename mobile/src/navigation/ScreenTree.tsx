import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { useSession } from '@/data/session/sessionStore';
import { setNavigator } from '@/services/navigation/goTo';
import { appNavigator, linking, navigationRef, resetOtherTabs, TABS_SCREEN } from './appNavigator';
import { RootScreenFrame } from './RootScreenFrame';
import { ScreenFrame } from './ScreenFrame';
import { SCREENS } from './screens';
import { stackOptions } from './stackOptions';
import { TabStacks } from './TabStacks';

const Root = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
const MODALS = SCREENS.filter(({ isModal }) => isModal);

/** The five tabs, and the modals that cover them. */
export function ScreenTree(): ReactElement {
  const { t, i18n } = useTranslation();
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.setAttribute('lang', i18n.language);
  }, [i18n.language]);

  useEffect(() => () => setNavigator(undefined), []);

  // What was open in the other tabs, such as a visit or a list, left with the account.
  useEffect(
    () =>
      useSession.subscribe((now, before) => {
        if (before.user && now.user?.id !== before.user.id) resetOtherTabs();
      }),
    [],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={THEME}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={() => setNavigator(appNavigator)}
    >
      <Root.Navigator screenOptions={stackOptions('card')}>
        <Root.Screen
          name={TABS_SCREEN}
          component={TabStacks}
          layout={({ children }) => <RootScreenFrame>{children}</RootScreenFrame>}
        />
        <Root.Group
          screenOptions={stackOptions('fullScreenModal')}
          screenLayout={({ children }) => (
            <RootScreenFrame>
              <ScreenFrame isModal>{children}</ScreenFrame>
            </RootScreenFrame>
          )}
        >
          {MODALS.map(({ name, component }) => (
            <Root.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Root.Group>
      </Root.Navigator>
    </NavigationContainer>
  );
}
