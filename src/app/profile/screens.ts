import type { Screens } from '../routes';
import { AboutScreen } from './AboutScreen';
import { ConsentScreen } from './ConsentScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';
import type { ProfileRoutes } from './routes';
import { SignInScreen } from './SignInScreen';

export const profileScreens: Screens<keyof ProfileRoutes | 'Profile'> = {
  Profile: () => ProfileScreen,
  SignIn: () => SignInScreen,
  EditProfile: () => EditProfileScreen,
  Consent: () => ConsentScreen,
  DeleteAccount: () => DeleteAccountScreen,
  About: () => AboutScreen,
};
