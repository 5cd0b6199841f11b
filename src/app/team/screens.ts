import type { Screens } from '../routes';
import type { TeamRoutes } from './routes';
import { InvitationCodeScreen } from './InvitationCodeScreen';
import { TeamScreen } from './TeamScreen';

export const teamScreens: Screens<keyof TeamRoutes | 'Team'> = {
  InvitationCode: () => InvitationCodeScreen,
  Team: () => TeamScreen,
};
