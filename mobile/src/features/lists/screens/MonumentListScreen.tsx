import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function MonumentListScreen(): ReactElement {
  return <Page title={Route.MonumentList}>{null}</Page>;
}
