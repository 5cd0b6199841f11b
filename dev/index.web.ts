import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { registerRootComponent } from 'expo';
import { Fragment } from 'react';

import { createApp } from '@/createApp';

document.fonts.add(new FontFace('Ionicons', `url("${iconFontUrl}")`, { display: 'block' }));

registerRootComponent(
  createApp({
    Root: Fragment,
    useLanguageCodes: () => navigator.languages.map((tag) => tag.replace(/-.*/, '')),
    reportError: console.error,
    initialMetrics: {
      frame: { x: 0, y: 0, width: innerWidth, height: innerHeight },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
    loadCore: () => import('./web/core'),
  }),
);
