import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function StatisticsScreen(): ReactElement {
  return <Page title={Route.Statistics}>{null}</Page>;
}
