import { Timestamp } from 'firebase-admin/firestore';

/** A thread before its first message, which no inbox lists. A guest has no `fullName`. */
export function newThread(uid: string, fullName: string | undefined, consentAt: Timestamp): object {
  return {
    kind: 'support',
    status: 'resolved',
    ownerId: uid,
    memberIds: [uid],
    names: { [uid]: fullName ?? '' },
    namedIds: [uid],
    guest: fullName === undefined,
    guestPhone: null,
    lastMessage: null,
    waitingSince: null,
    unreadByOwner: 0,
    unreadBySupport: 0,
    resolution: null,
    consentAt,
    createdAt: Timestamp.now(),
  };
}
