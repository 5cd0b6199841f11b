import type { Screens } from '../routes';
import { ConsentTextScreen } from './ConsentTextScreen';
import { MyRequestsScreen } from './MyRequestsScreen';
import { RegistrationScreen } from './RegistrationScreen';
import { RequestFormScreen } from './RequestFormScreen';
import { RequestSentScreen } from './RequestSentScreen';
import type { RegistrationRoutes } from './routes';

export const registrationScreens: Screens<keyof RegistrationRoutes> = {
  Registration: () => RegistrationScreen,
  RequestForm: () => RequestFormScreen,
  RequestSent: () => RequestSentScreen,
  MyRequests: () => MyRequestsScreen,
  ConsentText: () => ConsentTextScreen,
};
