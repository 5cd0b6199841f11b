import type { ReactElement } from 'react';

import { Screen } from '../shell/Screen';

export function SignInScreen(): ReactElement {
  return <Screen title="SignInScreen">{null}</Screen>;
}
