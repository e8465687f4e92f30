import type { ReactElement } from 'react';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';

export function SignInScreen(): ReactElement {
  return <Page title={Route.SignIn}>{null}</Page>;
}
