import type { ChatCallables } from '@/domain/chat/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';

export function chatFunctions(_dependencies: Dependencies): FunctionsFor<ChatCallables> {
  return {};
}
