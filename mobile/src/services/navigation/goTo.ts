import { create } from 'zustand';
import type { RouteName, RouteParams } from '@/constants/routes';

export interface Mover {
  goTo(name: RouteName, params?: object): void;
  goBack(): void;
}

/** The navigator plugs itself in here, so that any layer can move without importing the screens. */
export const useMover = create<{ mover?: Mover }>(() => ({}));

type ParamsArgument<Name extends RouteName> = undefined extends RouteParams[Name]
  ? [params?: RouteParams[Name]]
  : [params: RouteParams[Name]];

/** Opens any screen from anywhere: a modal on top, a tab at its root, anything else on the current tab. */
export function goTo<Name extends RouteName>(name: Name, ...[params]: ParamsArgument<Name>): void {
  useMover.getState().mover?.goTo(name, params);
}

export function goBack(): void {
  useMover.getState().mover?.goBack();
}
