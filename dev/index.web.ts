import { registerRootComponent } from 'expo';
import { Fragment } from 'react';

import { createApp } from '@/createApp';

registerRootComponent(
  createApp({ Root: Fragment, reportError: console.error, loadCore: () => import('./web/core') }),
);
