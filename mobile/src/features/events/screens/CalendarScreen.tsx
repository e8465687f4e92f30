import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function CalendarScreen(): ReactElement {
  return <Page title={Route.Calendar}>{null}</Page>;
}
