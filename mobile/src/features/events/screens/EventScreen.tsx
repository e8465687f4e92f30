import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function EventScreen(): ReactElement {
  return <Page title={Route.Event}>{null}</Page>;
}
