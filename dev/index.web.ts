import { registerRootComponent } from 'expo';
import { Fragment } from 'react';

import { createApp } from '@/createApp';

registerRootComponent(
  createApp({
    Root: Fragment,
    useLanguageCodes: () => navigator.languages.map((tag) => tag.replace(/-.*/, '')),
    reportError: console.error,
    loadCore: () => import('./web/core'),
  }),
);
