import { type InferType, number, type NumberSchema, object, string } from 'yup';

import { idField, lineField, optional } from '../fields';
import { applicantSchema } from '../requests/contracts';
import { envelopeSchema, type Receipt } from '../submissions';
import { type Invitation, INVITATION_LIMITS, type OpenedInvitation } from './invitation';
import { LONGEST_LINK_CODE } from './invitationCode';

const countField = (max: number): NumberSchema<number> =>
  number().strict().required().integer().min(1).max(max);

export const invitationLabelSchema = object({ label: optional(lineField(INVITATION_LIMITS.label)) });
export const invitationOptionsSchema = invitationLabelSchema.shape({
  maxUses: countField(INVITATION_LIMITS.maxUses),
  days: countField(INVITATION_LIMITS.days),
});
export const createInvitationSchema = invitationOptionsSchema.shape({ key: idField() });
export const invitationCodeSchema = object({ code: lineField(LONGEST_LINK_CODE) });
/** The server sets the sponsor, so an ID that a client sends, or a draft still holds, is dropped unread. */
export const sponsoredApplicantSchema = applicantSchema.shape({
  sponsorPartnerId: string()
    .nullable()
    .default(null)
    .transform(() => null),
});
export const sponsoredRequestSchema = sponsoredApplicantSchema.concat(envelopeSchema);
export const redeemInvitationSchema = sponsoredRequestSchema.concat(invitationCodeSchema);
export const tieIdSchema = object({ id: idField() });

export type InvitationOptions = InferType<typeof invitationOptionsSchema>;
export type SponsoredRequest = InferType<typeof sponsoredRequestSchema>;

export interface TeamCallables {
  createInvitation: {
    input: InferType<typeof createInvitationSchema>;
    output: Pick<Invitation, 'code' | 'url'>;
  };
  openInvitation: { input: { code: string }; output: OpenedInvitation };
  redeemInvitation: { input: InferType<typeof redeemInvitationSchema>; output: Receipt };
  joinFirstLine: { input: { code: string }; output: null };
  registerToFirstLine: { input: SponsoredRequest; output: Receipt };
  removeFromFirstLine: { input: { id: string }; output: null };
  confirmSponsor: { input: { id: string }; output: null };
  leaveSponsor: { input: { id: string }; output: null };
}

export type TeamRefusal =
  'invitationExpired' | 'partnerIdMissing' | 'ownSponsor' | 'sponsorCycle' | 'alreadySponsored';
