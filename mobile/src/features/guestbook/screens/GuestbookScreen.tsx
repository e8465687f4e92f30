import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function GuestbookScreen(): ReactElement {
  return <Page title={Route.Guestbook}>{null}</Page>;
}
