import type { Screens } from '../routes';
import { AddOfficeScreen } from './AddOfficeScreen';
import { CentreEditorScreen } from './CentreEditorScreen';
import { OfficeReviewScreen } from './OfficeReviewScreen';
import { OfficeSentScreen } from './OfficeSentScreen';
import type { OfficeRoutes } from './routes';

export const officeScreens: Screens<keyof OfficeRoutes> = {
  AddOffice: () => AddOfficeScreen,
  OfficeSent: () => OfficeSentScreen,
  OfficeReview: () => OfficeReviewScreen,
  CentreEditor: () => CentreEditorScreen,
};
