import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function PublicListsScreen(): ReactElement {
  return <Page title={Route.PublicLists}>{null}</Page>;
}
