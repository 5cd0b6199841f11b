import { createHash } from 'node:crypto';

import { newChatSchema } from '@/domain/businessChats/contracts';
import type { Team } from '@/domain/settings';
import { calendarDay } from '@/domain/time';

import { chatAt } from '../chat/documents';
import { type Callable, callable } from '../common/callable';
import { reserve } from '../common/counters';
import { db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { admitPeople } from './contacts';
import { newChat } from './membership';

const DAILY_CHATS = 50;

export const createChat = ({ timeZone }: Team): Callable<'createChat'> =>
  callable({
    name: 'createChat',
    access: 'partner',
    schema: newChatSchema,
    handle: async ({ key, title, memberIds }, { uid, user }) => {
      // The same key gives the same chat, and no key gives the id of a thread or of another partner's chat.
      const chatId = createHash('sha256').update(`${uid}/${key}`).digest('hex').slice(0, 32);
      const others = await admitPeople(uid, memberIds);
      const stored = await db().runTransaction(async (transaction) => {
        if ((await transaction.get(chatAt(chatId))).exists) return true;
        const today = calendarDay(Date.now(), timeZone);
        const spend = await reserve(transaction, [{ key: ['createChat', uid, today], limit: DAILY_CHATS }]);
        if (!spend) return false;
        spend();
        transaction.create(chatAt(chatId), newChat(title, { uid, name: user.fullName }, others));
        return true;
      });
      if (!stored) throw refusal('dailyLimit');
      return { chatId };
    },
  });
