import type { User } from '@/domain/user';
import { textsIn } from '@/i18n/texts';

/** A partner under whose ID support can register people. */
export interface Sponsor {
  uid: string;
  name: string;
  partnerId: string;
}

/** A name is empty until its owner gives one. */
export const shownName = ({ fullName, locale }: User): string => fullName || textsIn(locale)('team.unnamed');

export function asSponsor(user: User): Sponsor | null {
  return user.partnerId ? { uid: user.id, name: shownName(user), partnerId: user.partnerId } : null;
}
