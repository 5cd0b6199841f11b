import { createContext, use } from 'react';

import type { RootRoutes } from '../routes';

export type Destination = {
  [Name in keyof RootRoutes]: undefined extends RootRoutes[Name]
    ? [Name, RootRoutes[Name]?]
    : [Name, RootRoutes[Name]];
}[keyof RootRoutes];

export type Open = (...destination: Destination) => void;

export const OpenContext = createContext<Open>(() => {});

/** Home's `navigate`. Home is drawn before there is a navigator, so it cannot ask one. */
export function useOpen(): Open {
  return use(OpenContext);
}
