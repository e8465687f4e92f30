import {
  createNavigationContainerRef,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { type RouteName, TAB_ROUTES, type TabRoute } from '@/constants/routes';
import type { AppNavigator } from '@/services/navigation/goTo';
import { SCREENS } from './screens';

export const TABS_SCREEN = 'Tabs';
export const stackOf = (tab: TabRoute): string => `${tab}Stack`;

export const navigationRef = createNavigationContainerRef<ParamListBase>();

const specOf = (name: string) => SCREENS.find((screen) => screen.name === name);

function currentTab(): TabRoute {
  const tabs = navigationRef.getRootState()?.routes[0]?.state;
  const stack = tabs?.routes[tabs.index ?? 0]?.name;
  return TAB_ROUTES.find((tab) => stackOf(tab) === stack) ?? TAB_ROUTES[0];
}

function actionFor(name: RouteName, params?: object) {
  if (specOf(name)?.isModal) return { type: 'NAVIGATE' as const, payload: { name, params } };
  const ownTab = TAB_ROUTES.find((tab) => tab === name);
  const inTabs = {
    screen: stackOf(ownTab ?? currentTab()),
    params: { screen: name, params, pop: true, initial: Boolean(ownTab) },
  };
  return { type: 'NAVIGATE' as const, payload: { name: TABS_SCREEN, params: inTabs, pop: true } };
}

export const appNavigator: AppNavigator = {
  goTo: (name, params) => navigationRef.dispatch(actionFor(name, params)),
  goBack() {
    if (navigationRef.canGoBack()) navigationRef.goBack();
  },
};

/** Returns every tab but the current one to its first screen. */
export function resetOtherTabs(): void {
  const tabs = navigationRef.getRootState()?.routes[0]?.state;
  for (const { name, state } of tabs?.routes ?? []) {
    if (name === stackOf(currentTab()) || !state || state.routes.length < 2) continue;
    navigationRef.dispatch({ ...StackActions.popToTop(), target: state.key });
  }
}

// Every tab's stack holds the same screens, so an address names the screen on top and not the way to it.
const FLAT = { screens: Object.fromEntries(SCREENS.map(({ name, path }) => [name, path])) };

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [createURL('/')],
  getPathFromState(state) {
    const { name, params } = findFocusedRoute(state) ?? {};
    return name && specOf(name) ? getPathFromState({ routes: [{ name, params }] }, FLAT) : '/';
  },
  getStateFromPath(path) {
    const route = getStateFromPath(path, FLAT)?.routes[0];
    const spec = route && specOf(route.name);
    if (!route || !spec) return undefined;
    const top = { name: route.name, params: route.params };
    const stack = spec.name === spec.tab ? [top] : [{ name: spec.tab }, ...(spec.isModal ? [] : [top])];
    const tabs = {
      name: TABS_SCREEN,
      state: { routes: [{ name: stackOf(spec.tab), state: { routes: stack } }] },
    };
    return { routes: spec.isModal ? [tabs, top] : [tabs] };
  },
  // A link that arrives while the app runs opens on top of what is there, so nothing typed is lost.
  getActionFromState(state) {
    const { name, params } = findFocusedRoute(state) ?? {};
    const spec = specOf(name ?? '');
    return spec && actionFor(spec.name, params);
  },
};
