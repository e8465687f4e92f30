import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function NearbyScreen(): ReactElement {
  return <Page title={Route.Nearby}>{null}</Page>;
}
