import { Timestamp } from 'firebase-admin/firestore';

import type { BusinessChat, Person } from '@/domain/businessChats/businessChat';
import type { RefusalReason } from '@/domain/refusals';

import { chatAt } from '../chat/documents';
import type { AnyChat } from '../chat/reviseChat';
import { db, entityOf } from '../common/firebase';
import { refusal } from '../common/refusal';

type Roll = Pick<BusinessChat, 'memberIds' | 'names' | 'namedIds'>;

export function withPeople(roll: Omit<Roll, 'namedIds'>, people: Person[]): Roll {
  const names = { ...roll.names, ...Object.fromEntries(people.map(({ uid, name }) => [uid, name])) };
  const memberIds = [...new Set([...roll.memberIds, ...people.map(({ uid }) => uid)])];
  return { memberIds, names, namedIds: Object.keys(names) };
}

export function newChat(title: string, owner: Person, others: Person[]): object {
  const now = Timestamp.now();
  const roll = withPeople({ memberIds: [], names: {} }, [owner, ...others]);
  return {
    kind: 'business',
    title,
    ownerId: owner.uid,
    ...roll,
    lastMessage: null,
    createdAt: now,
    activeAt: now,
  };
}

/** Lets the owner alone change a chat's members. `change` gives the new fields, or a reason to refuse. */
export async function changeAsOwner(
  chatId: string,
  uid: string,
  change: (chat: BusinessChat) => Partial<Roll> | RefusalReason,
): Promise<null> {
  const refused = await db().runTransaction(async (transaction): Promise<RefusalReason | null> => {
    const chat = entityOf<AnyChat>(await transaction.get(chatAt(chatId)));
    if (chat?.kind !== 'business' || !chat.memberIds.includes(uid)) return 'notFound';
    const outcome = chat.ownerId === uid ? change(chat) : 'forbidden';
    if (typeof outcome === 'string') return outcome;
    transaction.update(chatAt(chatId), outcome);
    return null;
  });
  if (refused) throw refusal(refused);
  return null;
}

/** An owner's chat passes to the longest-standing member, and the last member takes it with them. */
export function leave(chatId: string, uid: string): Promise<null> {
  return db().runTransaction(async (transaction) => {
    const chat = entityOf<AnyChat>(await transaction.get(chatAt(chatId)));
    if (chat?.kind !== 'business' || !chat.memberIds.includes(uid)) return null;
    const memberIds = chat.memberIds.filter((id) => id !== uid);
    if (memberIds.length === 0) transaction.delete(chatAt(chatId));
    else
      transaction.update(chatAt(chatId), {
        memberIds,
        ownerId: chat.ownerId === uid ? memberIds[0] : chat.ownerId,
      });
    return null;
  });
}
