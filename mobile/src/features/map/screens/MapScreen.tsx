import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function MapScreen(): ReactElement {
  return <Page title={Route.Map}>{null}</Page>;
}
