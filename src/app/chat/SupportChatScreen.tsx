import type { ReactElement } from 'react';

import { Screen } from '../shell/Screen';

export function SupportChatScreen(): ReactElement {
  return <Screen title="SupportChatScreen">{null}</Screen>;
}
