import type { ReactElement } from 'react';

import { Screen } from '../shell/Screen';

export function ConsoleScreen(): ReactElement {
  return <Screen title="ConsoleScreen">{null}</Screen>;
}
