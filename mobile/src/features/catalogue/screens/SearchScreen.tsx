import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function SearchScreen(): ReactElement {
  return <Page title={Route.Search}>{null}</Page>;
}
