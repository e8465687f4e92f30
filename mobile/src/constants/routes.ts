import type { PremiumCapability } from '@castles/core/access';

export const Route = {
  Map: 'Map',
  List: 'List',
  Events: 'Events',
  Diary: 'Diary',
  Account: 'Account',
  Search: 'Search',
  Nearby: 'Nearby',
  Monument: 'Monument',
  Surroundings: 'Surroundings',
  Gallery: 'Gallery',
  Guestbook: 'Guestbook',
  Visit: 'Visit',
  Statistics: 'Statistics',
  Calendar: 'Calendar',
  Event: 'Event',
  Lists: 'Lists',
  MonumentList: 'MonumentList',
  PublicLists: 'PublicLists',
  PublicList: 'PublicList',
  ListMap: 'ListMap',
  AddPlaces: 'AddPlaces',
  Import: 'Import',
  Export: 'Export',
  Blocked: 'Blocked',
  Sources: 'Sources',
  LocalTools: 'LocalTools',
  RecordVisit: 'RecordVisit',
  ManualVisit: 'ManualVisit',
  SignIn: 'SignIn',
  Paywall: 'Paywall',
  Legal: 'Legal',
} as const;
export type RouteName = keyof typeof Route;

export const TAB_ROUTES = [Route.Map, Route.List, Route.Events, Route.Diary, Route.Account] as const;
export type TabRoute = (typeof TAB_ROUTES)[number];

interface ById {
  id: string;
}

/** Params are strings, because each is also part of an address. */
interface GivenParams {
  Map: { show?: string } | undefined;
  Monument: ById;
  Surroundings: ById & { place?: string };
  Gallery: ById & { photo?: string };
  Guestbook: ById;
  Diary: { year?: string } | undefined;
  Visit: ById & { write?: 'note' };
  Event: ById;
  MonumentList: ById;
  PublicList: ById;
  ListMap: ById;
  AddPlaces: ById;
  RecordVisit: ById;
  ManualVisit: { monumentId?: string; visitId?: string; listId?: string } | undefined;
  SignIn: Record<string, string | undefined> | undefined;
  Paywall: { feature?: PremiumCapability } | undefined;
  Legal: { page: 'terms' | 'privacy' };
}

export type RouteParams = {
  [Name in RouteName]: Name extends keyof GivenParams ? GivenParams[Name] : undefined;
};
