import type { ReactElement } from 'react';

import { Screen } from '../shell/Screen';

export function EditProfileScreen(): ReactElement {
  return <Screen title="EditProfileScreen">{null}</Screen>;
}
