import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function DiaryScreen(): ReactElement {
  return <Page title={Route.Diary}>{null}</Page>;
}
