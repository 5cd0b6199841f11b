import type { ChatCallables } from '@/domain/chat/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';
import { deleteReply } from './deleteReply';
import { openSupportThread } from './openSupportThread';
import { reopenThread, resolveThread } from './resolveThread';
import { saveReply } from './saveReply';
import { followMessages, followNames, followReadMarkers } from './triggers';

export function chatFunctions(_dependencies: Dependencies): FunctionsFor<ChatCallables> {
  return {
    openSupportThread: openSupportThread(),
    resolveThread: resolveThread(),
    reopenThread: reopenThread(),
    saveReply: saveReply(),
    deleteReply: deleteReply(),
    followMessages: followMessages(),
    followReadMarkers: followReadMarkers(),
    followNamesIntoChats: followNames(),
  };
}
