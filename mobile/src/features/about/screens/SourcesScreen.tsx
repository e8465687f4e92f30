import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function SourcesScreen(): ReactElement {
  return <Page title={Route.Sources}>{null}</Page>;
}
