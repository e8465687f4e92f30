import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function ListsScreen(): ReactElement {
  return <Page title={Route.Lists}>{null}</Page>;
}
