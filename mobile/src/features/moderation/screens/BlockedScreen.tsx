import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function BlockedScreen(): ReactElement {
  return <Page title={Route.Blocked}>{null}</Page>;
}
