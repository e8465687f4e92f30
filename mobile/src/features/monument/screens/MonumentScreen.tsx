import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function MonumentScreen(): ReactElement {
  return <Page title={Route.Monument}>{null}</Page>;
}
