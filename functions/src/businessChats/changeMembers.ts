import { MAX_MEMBERS, MIN_MEMBERS } from '@/domain/businessChats/businessChat';
import { memberSchema, newMembersSchema } from '@/domain/businessChats/contracts';
import { chatIdSchema } from '@/domain/chat/contracts';

import { type Callable, callable } from '../common/callable';
import { admitPeople } from './contacts';
import { changeAsOwner, leave, withPeople } from './membership';

export const addChatMembers = (): Callable<'addChatMembers'> =>
  callable({
    name: 'addChatMembers',
    access: 'partner',
    schema: newMembersSchema,
    handle: async ({ chatId, memberIds }, { uid }) => {
      const people = await admitPeople(uid, memberIds);
      return changeAsOwner(chatId, uid, (chat) => {
        const roll = withPeople(chat, people);
        return roll.memberIds.length > MAX_MEMBERS ? 'tooManyMembers' : roll;
      });
    },
  });

export const removeChatMember = (): Callable<'removeChatMember'> =>
  callable({
    name: 'removeChatMember',
    access: 'partner',
    schema: memberSchema,
    handle: ({ chatId, memberId }, { uid }) =>
      changeAsOwner(chatId, uid, (chat) => {
        if (memberId === uid) return 'forbidden';
        const memberIds = chat.memberIds.filter((id) => id !== memberId);
        return memberIds.length < MIN_MEMBERS ? 'tooFewMembers' : { memberIds };
      }),
  });

export const leaveChat = (): Callable<'leaveChat'> =>
  callable({
    name: 'leaveChat',
    access: 'partner',
    schema: chatIdSchema,
    handle: ({ chatId }, { uid }) => leave(chatId, uid),
  });
