import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function AccountScreen(): ReactElement {
  return <Page title={Route.Account}>{null}</Page>;
}
