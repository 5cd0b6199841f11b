import {
  type BusinessChat,
  type Contact,
  MAX_MEMBERS,
  membersOf,
  type Person,
} from '@/domain/businessChats/businessChat';
import { noInputSchema } from '@/domain/chat/contracts';
import type { User } from '@/domain/user';

import { chats } from '../chat/documents';
import { type Callable, callable } from '../common/callable';
import { db, entityOf } from '../common/firebase';
import { refusal } from '../common/refusal';

/** Whom a partner may add to a chat, by uid: their first line and the members of their chats. */
async function contactsOf(uid: string): Promise<Map<string, Contact>> {
  const [shared, firstLine] = await Promise.all([
    chats()
      .where('kind', '==', 'business')
      .where('memberIds', 'array-contains', uid)
      .select('memberIds', 'names')
      .get(),
    db()
      .collection('firstLine')
      .where('sponsorUid', '==', uid)
      .where('status', '==', 'joined')
      .select('uid', 'name')
      .get(),
  ]);
  const everyone: Contact[] = [
    ...shared.docs
      .flatMap((chat) => membersOf(entityOf<BusinessChat>(chat)))
      .map((member) => ({ ...member, inFirstLine: false })),
    ...firstLine.docs.map((entry) => ({ uid: entry.get('uid'), name: entry.get('name'), inFirstLine: true })),
  ];
  return new Map(everyone.filter((contact) => contact.uid !== uid).map((contact) => [contact.uid, contact]));
}

/** The people behind these uids, if the partner may add every one of them. */
export async function admitPeople(uid: string, memberIds: string[]): Promise<Person[]> {
  const others = [...new Set(memberIds)].filter((id) => id !== uid);
  if (others.length === 0) throw refusal('tooFewMembers');
  if (others.length >= MAX_MEMBERS) throw refusal('tooManyMembers');
  const contacts = await contactsOf(uid);
  if (others.some((id) => !contacts.has(id))) throw refusal('notYourContact');

  const profiles = await db().getAll(...others.map((id) => db().doc(`users/${id}`)));
  return profiles.map((profile) => {
    const user = entityOf<User>(profile);
    if (user && !user.blockedIds.includes(uid)) return { uid: user.id, name: user.fullName };
    throw refusal('memberUnavailable', { values: { name: contacts.get(profile.id)?.name ?? '' } });
  });
}

export const listChatContacts = (): Callable<'listChatContacts'> =>
  callable({
    name: 'listChatContacts',
    access: 'partner',
    schema: noInputSchema,
    handle: async (_input, { uid }) => [...(await contactsOf(uid)).values()],
  });
