import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function ListScreen(): ReactElement {
  return <Page title={Route.List}>{null}</Page>;
}
