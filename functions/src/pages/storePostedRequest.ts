import { createHash } from 'node:crypto';

import { submitRequestSchema } from '@/domain/requests/contracts';

import { readInput } from '../common/callable';
import { storeRequest } from '../requests/storeRequest';
import type { FoundInvitation } from '../team/invitations';
import { storeSponsoredRequest } from '../team/storeSponsoredRequest';
import type { View } from './visit';

/** Checks and stores a posted form as the callables do, and rejects with their refusals. */
export async function storePostedRequest(
  { settings: { team }, visit, locale }: View,
  invitation: FoundInvitation | null,
): Promise<void> {
  const { posted, deviceId, address } = visit;
  const read = readInput(submitRequestSchema, {
    ...posted,
    kind: 'register',
    locale,
    // A browser that keeps no cookies is one device for as long as it has this form.
    deviceId: deviceId ?? posted?.key,
    consent: posted?.consent === 'yes',
    consentVersion: typeof posted?.consentVersion === 'string' ? Number(posted.consentVersion) : null,
  });
  // After Back, the same hidden key can come with another person's details, and that is a new request.
  const content = [
    read.key,
    invitation?.code,
    read.applicantName,
    read.phone,
    read.email,
    read.country,
    read.city,
    read.sponsorPartnerId,
  ];
  const input = { ...read, key: createHash('sha256').update(JSON.stringify(content)).digest('hex') };
  const caller = { uid: null, user: null, address };
  if (invitation) await storeSponsoredRequest(team, input, caller, invitation);
  else await storeRequest(team, { kind: 'register', input, caller });
}
