import type { ReactElement } from 'react';

import { Screen } from '../shell/Screen';

export function AddOfficeScreen(): ReactElement {
  return <Screen title="AddOfficeScreen">{null}</Screen>;
}
