import type { Screens } from '../routes';
import type { OfficeRoutes } from './routes';
import { AddOfficeScreen } from './AddOfficeScreen';

export const officeScreens: Screens<keyof OfficeRoutes> = { AddOffice: () => AddOfficeScreen };
