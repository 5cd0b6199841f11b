import type { OfficeCallables } from '@/domain/offices/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';

export function officeFunctions(_dependencies: Dependencies): FunctionsFor<OfficeCallables> {
  return {};
}
