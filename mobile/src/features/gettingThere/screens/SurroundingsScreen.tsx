import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function SurroundingsScreen(): ReactElement {
  return <Page title={Route.Surroundings}>{null}</Page>;
}
