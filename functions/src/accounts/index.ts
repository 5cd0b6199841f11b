import type { AccountCallables } from '@/domain/accounts/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';

export function accountFunctions(_dependencies: Dependencies): FunctionsFor<AccountCallables> {
  return {};
}
