import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function PublicListScreen(): ReactElement {
  return <Page title={Route.PublicList}>{null}</Page>;
}
