import type { User } from '@/domain/user';

import { keep } from './keep';

export interface Session {
  /** A guest has one from their first submission, message or call. */
  uid: string | null;
  /** Null for a guest. */
  user: User | null;
}

/** The last known session, so that screens need not wait for Firebase to restore it. */
export const sessionStore = keep<Session>('session', 1, { uid: null, user: null });
