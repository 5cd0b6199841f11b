import type { Screens } from '../routes';
import type { ProfileRoutes } from './routes';
import { SignInScreen } from './SignInScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { ConsentScreen } from './ConsentScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileScreens: Screens<keyof ProfileRoutes | 'Profile'> = {
  SignIn: () => SignInScreen,
  EditProfile: () => EditProfileScreen,
  Consent: () => ConsentScreen,
  Profile: () => ProfileScreen,
};
