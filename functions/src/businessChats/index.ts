import type { BusinessChatCallables } from '@/domain/businessChats/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';

export function businessChatFunctions(_dependencies: Dependencies): FunctionsFor<BusinessChatCallables> {
  return {};
}
