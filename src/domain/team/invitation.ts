export const INVITATION_DEFAULTS = { maxUses: 20, days: 30 };
export const INVITATION_LIMITS = { maxUses: 500, days: 365, label: 60, aDay: 100 } as const;

/** `invitations/{code}` */
export interface Invitation {
  id: string;
  ownerId: string;
  code: string;
  url: string;
  /** Seen by the owner alone. */
  label: string | null;
  maxUses: number;
  /** Stored requests and partners who joined. Opening the link is not a use. */
  uses: number;
  expiresAt: number;
  revoked: boolean;
  createdAt: number;
}

export type InvitationState = 'active' | 'revoked' | 'usedUp' | 'expired';

export function invitationState(
  { revoked, uses, maxUses, expiresAt }: Pick<Invitation, 'revoked' | 'uses' | 'maxUses' | 'expiresAt'>,
  now: number,
): InvitationState {
  if (revoked) return 'revoked';
  if (uses >= maxUses) return 'usedUp';
  return now < expiresAt ? 'active' : 'expired';
}

/** All that the holder of a valid code is told. */
export interface OpenedInvitation {
  sponsorName: string;
  sponsorPartnerId: string;
  /** Who the caller is to this first line. A guest is `free`. */
  standing: 'free' | 'owner' | 'member' | 'sponsored';
}
