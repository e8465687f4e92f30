import { Route } from '@/constants/routes';
import { LegalScreen } from '@/features/about/screens/LegalScreen';
import { SourcesScreen } from '@/features/about/screens/SourcesScreen';
import { AccountScreen } from '@/features/account/screens/AccountScreen';
import { SignInScreen } from '@/features/account/screens/SignInScreen';
import { PaywallScreen } from '@/features/billing/screens/PaywallScreen';
import { ListScreen } from '@/features/catalogue/screens/ListScreen';
import { NearbyScreen } from '@/features/catalogue/screens/NearbyScreen';
import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { RecordVisitScreen } from '@/features/checkIn/screens/RecordVisitScreen';
import { DiaryScreen } from '@/features/diary/screens/DiaryScreen';
import { VisitScreen } from '@/features/diary/screens/VisitScreen';
import { CalendarScreen } from '@/features/events/screens/CalendarScreen';
import { EventScreen } from '@/features/events/screens/EventScreen';
import { EventsScreen } from '@/features/events/screens/EventsScreen';
import { SurroundingsScreen } from '@/features/monument/screens/SurroundingsScreen';
import { GuestbookScreen } from '@/features/guestbook/screens/GuestbookScreen';
import { ListsScreen } from '@/features/lists/screens/ListsScreen';
import { MonumentListScreen } from '@/features/lists/screens/MonumentListScreen';
import { PublicListScreen } from '@/features/lists/screens/PublicListScreen';
import { PublicListsScreen } from '@/features/lists/screens/PublicListsScreen';
import { ManualVisitScreen } from '@/features/manualVisit/screens/ManualVisitScreen';
import { MapScreen } from '@/features/map/screens/MapScreen';
import { BlockedScreen } from '@/features/moderation/screens/BlockedScreen';
import { GalleryScreen } from '@/features/monument/screens/GalleryScreen';
import { MonumentScreen } from '@/features/monument/screens/MonumentScreen';
import { StatisticsScreen } from '@/features/statistics/screens/StatisticsScreen';
import { AddPlacesScreen } from '@/features/lists/screens/AddPlacesScreen';
import { ImportScreen } from '@/features/transfer/screens/ImportScreen';
import { ExportScreen } from '@/features/transfer/screens/ExportScreen';
import { ListMapScreen } from '@/features/lists/screens/ListMapScreen';
import { LOCAL_SCREENS } from '@/features/localTools/entry';
import type { ScreenSpec } from './screenSpec';

export const SCREENS: readonly ScreenSpec[] = [
  { name: Route.Map, component: MapScreen, path: '', tab: Route.Map },
  { name: Route.List, component: ListScreen, path: 'list', tab: Route.List },
  { name: Route.Events, component: EventsScreen, path: 'agenda', tab: Route.Events },
  { name: Route.Diary, component: DiaryScreen, path: 'diary', tab: Route.Diary },
  { name: Route.Account, component: AccountScreen, path: 'account', tab: Route.Account },
  { name: Route.Search, component: SearchScreen, path: 'search', tab: Route.List },
  { name: Route.Nearby, component: NearbyScreen, path: 'nearby', tab: Route.List },
  { name: Route.Monument, component: MonumentScreen, path: 'monument/:id', tab: Route.Map },
  { name: Route.Surroundings, component: SurroundingsScreen, path: 'monument/:id/around', tab: Route.Map },
  { name: Route.Gallery, component: GalleryScreen, path: 'monument/:id/gallery', tab: Route.Map },
  { name: Route.Guestbook, component: GuestbookScreen, path: 'monument/:id/book', tab: Route.Map },
  { name: Route.Visit, component: VisitScreen, path: 'diary/visit/:id', tab: Route.Diary },
  { name: Route.Statistics, component: StatisticsScreen, path: 'diary/statistics', tab: Route.Diary },
  { name: Route.Calendar, component: CalendarScreen, path: 'agenda/calendar', tab: Route.Events },
  { name: Route.Event, component: EventScreen, path: 'agenda/event/:id', tab: Route.Events },
  { name: Route.Lists, component: ListsScreen, path: 'collections', tab: Route.List },
  { name: Route.MonumentList, component: MonumentListScreen, path: 'collections/mine/:id', tab: Route.List },
  { name: Route.PublicLists, component: PublicListsScreen, path: 'collections/shared', tab: Route.List },
  { name: Route.PublicList, component: PublicListScreen, path: 'collections/shared/:id', tab: Route.List },
  { name: Route.AddPlaces, component: AddPlacesScreen, path: 'collections/mine/:id/add', tab: Route.List },
  { name: Route.Import, component: ImportScreen, path: 'diary/import', tab: Route.Diary },
  { name: Route.Export, component: ExportScreen, path: 'diary/export', tab: Route.Diary },
  { name: Route.ListMap, component: ListMapScreen, path: 'collections/mine/:id/route', tab: Route.List },
  { name: Route.Blocked, component: BlockedScreen, path: 'account/blocked', tab: Route.Account },
  { name: Route.Sources, component: SourcesScreen, path: 'account/sources', tab: Route.Account },
  {
    name: Route.RecordVisit,
    component: RecordVisitScreen,
    path: 'monument/:id/record',
    tab: Route.Map,
    isModal: true,
  },
  {
    name: Route.ManualVisit,
    component: ManualVisitScreen,
    path: 'diary/add',
    tab: Route.Diary,
    isModal: true,
  },
  { name: Route.SignIn, component: SignInScreen, path: 'sign-in', tab: Route.Account, isModal: true },
  { name: Route.Paywall, component: PaywallScreen, path: 'premium', tab: Route.Account, isModal: true },
  {
    name: Route.Legal,
    component: LegalScreen,
    path: 'account/legal/:page',
    tab: Route.Account,
    isModal: true,
  },
  ...LOCAL_SCREENS,
];
