import type { TeamCallables } from '@/domain/team/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';

export function teamFunctions(_dependencies: Dependencies): FunctionsFor<TeamCallables> {
  return {};
}
