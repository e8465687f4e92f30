import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function PaywallScreen(): ReactElement {
  return <Page title={Route.Paywall}>{null}</Page>;
}
