import type { BusinessChatCallables } from '@/domain/businessChats/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';
import { addChatMembers, leaveChat, removeChatMember } from './changeMembers';
import { listChatContacts } from './contacts';
import { createChat } from './createChat';
import { emptyDeletedChat } from './emptyDeletedChat';

export function businessChatFunctions({ settings }: Dependencies): FunctionsFor<BusinessChatCallables> {
  return {
    listChatContacts: listChatContacts(),
    createChat: createChat(settings.team),
    addChatMembers: addChatMembers(),
    removeChatMember: removeChatMember(),
    leaveChat: leaveChat(),
    emptyDeletedChat: emptyDeletedChat(),
  };
}
