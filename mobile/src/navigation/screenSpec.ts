import type { ComponentType } from 'react';
import type { RouteName, RouteParams, TabRoute } from '@/constants/routes';

export interface ScreenProps<Name extends RouteName> {
  route: { params: RouteParams[Name] };
}

export type ScreenSpec = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** Its address in the browser, and its deep link. */
    path: string;
    /** The tab that a link to it opens. From inside the app it opens on the current tab. */
    tab: TabRoute;
    isModal?: boolean;
  };
}[RouteName];
