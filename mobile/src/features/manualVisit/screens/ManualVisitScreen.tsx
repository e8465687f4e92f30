import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function ManualVisitScreen(): ReactElement {
  return <Page title={Route.ManualVisit}>{null}</Page>;
}
