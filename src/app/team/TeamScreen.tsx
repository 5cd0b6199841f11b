import type { ReactElement } from 'react';

import { Screen } from '../shell/Screen';

export function TeamScreen(): ReactElement {
  return (
    <Screen title="TeamScreen" tab>
      {null}
    </Screen>
  );
}
