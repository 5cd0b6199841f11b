import type { ReactElement } from 'react';

import { Screen } from '../shell/Screen';

export function InvitationCodeScreen(): ReactElement {
  return <Screen title="InvitationCodeScreen">{null}</Screen>;
}
