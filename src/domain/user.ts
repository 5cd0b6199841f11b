import type { Locale } from './locale';

export type Role = 'partner' | 'support';

/** `users/{uid}`. A guest has a uid but no such document. */
export interface User {
  id: string;
  role: Role;
  /** Empty until the person gives it, right after the first sign-in. */
  fullName: string;
  phone: string;
  email: string | null;
  partnerId: string | null;
  locale: Locale;
  blockedIds: string[];
  createdAt: number;
}
