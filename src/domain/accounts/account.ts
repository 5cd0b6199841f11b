import type { User } from '../user';

/** `users/{uid}`, with what only sign-in needs to know. */
export interface Account extends User {
  /** Guests who signed in to this account, and whose data has not all been moved to it yet. */
  movingGuestIds?: string[];
}
