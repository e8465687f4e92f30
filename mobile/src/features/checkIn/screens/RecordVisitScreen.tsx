import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function RecordVisitScreen(): ReactElement {
  return <Page title={Route.RecordVisit}>{null}</Page>;
}
