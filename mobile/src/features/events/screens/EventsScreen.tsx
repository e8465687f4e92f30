import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function EventsScreen(): ReactElement {
  return <Page title={Route.Events}>{null}</Page>;
}
