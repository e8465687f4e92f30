import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function LegalScreen(): ReactElement {
  return <Page title={Route.Legal}>{null}</Page>;
}
