import type { ReactElement } from 'react';

import { Screen } from '../shell/Screen';

export function TrainingScreen(): ReactElement {
  return (
    <Screen title="TrainingScreen" tab>
      {null}
    </Screen>
  );
}
