import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function VisitScreen(): ReactElement {
  return <Page title={Route.Visit}>{null}</Page>;
}
