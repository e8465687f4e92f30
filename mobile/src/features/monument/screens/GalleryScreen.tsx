import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function GalleryScreen(): ReactElement {
  return <Page title={Route.Gallery}>{null}</Page>;
}
