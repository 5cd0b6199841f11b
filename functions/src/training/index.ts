import type { TrainingCallables } from '@/domain/training/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';

export function trainingFunctions(_dependencies: Dependencies): FunctionsFor<TrainingCallables> {
  return {};
}
