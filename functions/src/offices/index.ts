import type { OfficeCallables } from '@/domain/offices/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';
import { geocode } from '../geocoding/geocode';
import { expireWhenWithdrawn } from '../submissions/expiry';
import { decideOffice } from './decideOffice';
import { editOffice } from './editOffice';
import { removeCentre } from './removeCentre';
import { saveCentre } from './saveCentre';
import { submitOffice } from './submitOffice';

export function officeFunctions(dependencies: Dependencies): FunctionsFor<OfficeCallables> {
  return {
    geocode: geocode(dependencies),
    submitOffice: submitOffice(dependencies),
    editOffice: editOffice(dependencies),
    decideOffice: decideOffice(dependencies),
    saveCentre: saveCentre(dependencies),
    removeCentre: removeCentre(dependencies),
    expireWithdrawnOffice: expireWhenWithdrawn('officeSubmissions', dependencies.settings.team),
  };
}
