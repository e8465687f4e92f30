import type { RouteName, RouteParams } from '@/constants/routes';

export interface AppNavigator {
  goTo(name: RouteName, params?: object): void;
  goBack(): void;
}

let appNavigator: AppNavigator | undefined;
let wantedScreen: Parameters<AppNavigator['goTo']> | undefined;

/** The navigator plugs itself in here, so that any layer can open a screen without importing the screens. */
export function setNavigator(ready: AppNavigator | undefined): void {
  appNavigator = ready;
  if (wantedScreen) ready?.goTo(...wantedScreen);
  wantedScreen = undefined;
}

type ParamsArgument<Name extends RouteName> = undefined extends RouteParams[Name]
  ? [params?: RouteParams[Name]]
  : [params: RouteParams[Name]];

/**
 * Opens any screen from anywhere: a modal on top, a tab at its root, anything else on the current tab.
 * While the app is starting, the screen opens as soon as it can.
 */
export function goTo<Name extends RouteName>(name: Name, ...[params]: ParamsArgument<Name>): void {
  if (appNavigator) appNavigator.goTo(name, params);
  else wantedScreen = [name, params];
}

export function goBack(): void {
  appNavigator?.goBack();
}
