import { businessChatScreens } from './businessChats/screens';
import { chatScreens } from './chat/screens';
import { consoleScreens } from './console/screens';
import { homeScreens } from './home/screens';
import { MapScreen } from './map/MapScreen';
import { officeScreens } from './offices/screens';
import { profileScreens } from './profile/screens';
import { registrationScreens } from './registration/screens';
import type { ScreenName, Screens } from './routes';
import { teamScreens } from './team/screens';
import { trainingScreens } from './training/screens';

export const screens: Screens<ScreenName> = {
  ...businessChatScreens,
  ...chatScreens,
  ...consoleScreens,
  ...homeScreens,
  ...officeScreens,
  ...profileScreens,
  ...registrationScreens,
  ...teamScreens,
  ...trainingScreens,
  Map: () => MapScreen,
};
