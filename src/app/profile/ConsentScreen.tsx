import type { ReactElement } from 'react';

import { Screen } from '../shell/Screen';

export function ConsentScreen(): ReactElement {
  return <Screen title="ConsentScreen">{null}</Screen>;
}
