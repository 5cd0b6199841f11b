import { create } from 'zustand';

import type { Account } from '@/domain/accounts/account';

import { keep } from './keep';

export interface Session {
  /** A guest has one from their first submission, message or call. */
  uid: string | null;
  /** Null for a guest. */
  user: Account | null;
}

/** The last known session, so that screens need not wait for Firebase to restore it. */
export const sessionStore = keep<Session>('session', 1, { uid: null, user: null });

/** Grows each time a person leaves this device, by signing out or with their account. */
export const departuresStore = create<{ count: number }>(() => ({ count: 0 }));
