import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { type BusinessChatRoutes, businessChatRoutes } from './businessChats/routes';
import { type ChatRoutes, chatRoutes } from './chat/routes';
import { type ConsoleRoutes, consoleRoutes } from './console/routes';
import { type HomeRoutes, homeRoutes } from './home/routes';
import { type OfficeRoutes, officeRoutes } from './offices/routes';
import { type ProfileRoutes, profileRoutes } from './profile/routes';
import { type RegistrationRoutes, registrationRoutes } from './registration/routes';
import type { RouteOptions } from './shell/routeOptions';
import { type TeamRoutes, teamRoutes } from './team/routes';
import { type TrainingRoutes, trainingRoutes } from './training/routes';

export type TabRoutes = Record<'Home' | 'Team' | 'Training' | 'Map' | 'Profile', undefined>;

type SectionRoutes = BusinessChatRoutes &
  ChatRoutes &
  ConsoleRoutes &
  HomeRoutes &
  OfficeRoutes &
  ProfileRoutes &
  RegistrationRoutes &
  TeamRoutes &
  TrainingRoutes;

export type RootRoutes = SectionRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

/** The screens that open over the tabs. */
export const sectionRoutes: RouteOptions<SectionRoutes> = {
  ...businessChatRoutes,
  ...chatRoutes,
  ...consoleRoutes,
  ...homeRoutes,
  ...officeRoutes,
  ...profileRoutes,
  ...registrationRoutes,
  ...teamRoutes,
  ...trainingRoutes,
};

type AllRoutes = RootRoutes & TabRoutes;

export type ScreenName = Exclude<keyof AllRoutes, 'Tabs' | 'Home'>;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<AllRoutes, Name>;

/** A screen sits behind a function, so that its module runs only when it is first opened. */
export type Screens<Names extends ScreenName> = { [Name in Names]: () => ComponentType<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library takes its types
    interface RootParamList extends RootRoutes {}
  }
}
