import type { Screens } from '../routes';
import { FirstLineFormScreen } from './FirstLineFormScreen';
import { InvitationCodeScreen } from './InvitationCodeScreen';
import { InvitationOptionsScreen } from './InvitationOptionsScreen';
import { InvitationScreen } from './InvitationScreen';
import type { TeamRoutes } from './routes';
import { TeamScreen } from './TeamScreen';

export const teamScreens: Screens<keyof TeamRoutes | 'Team'> = {
  FirstLineForm: () => FirstLineFormScreen,
  Invitation: () => InvitationScreen,
  InvitationCode: () => InvitationCodeScreen,
  InvitationOptions: () => InvitationOptionsScreen,
  Team: () => TeamScreen,
};
