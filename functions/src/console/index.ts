import type { ConsoleCallables } from '@/domain/console/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';

export function consoleFunctions(_dependencies: Dependencies): FunctionsFor<ConsoleCallables> {
  return {};
}
