import type { ReactElement } from 'react';

import { Screen } from '../shell/Screen';

export function MapScreen(): ReactElement {
  return (
    <Screen title="MapScreen" tab>
      {null}
    </Screen>
  );
}
