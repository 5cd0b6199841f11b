import { boolean, type InferType, object } from 'yup';

import { consentFields } from '../consent/contracts';
import { emailField, idField, lineField, nameField, optional, partnerIdField, phoneField } from '../fields';
import { isMobile, readPhone } from '../phone';
import type { Account } from './account';
import { CODE_LENGTH } from './signInCode';

export const signInPhoneSchema = object({
  phone: phoneField().test('mobile', 'phoneNotMobile', (phone) => {
    const understood = phone && readPhone(phone).value;
    return !understood || isMobile(understood);
  }),
});

export const sendSignInCodeSchema = signInPhoneSchema.shape(consentFields);

export const verifySignInCodeSchema = signInPhoneSchema.shape({
  code: lineField(CODE_LENGTH).matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'invalid'),
  /** Random, and known to one device: only that device can present the code again after a lost reply. */
  key: idField(),
});

export const uidSchema = object({ uid: idField() });
export const nameSchema = object({ fullName: nameField() });

export const profileSchema = nameSchema.shape({
  email: optional(emailField()),
  partnerId: optional(partnerIdField()),
});

export const withdrawConsentSchema = object({ locale: consentFields.locale });

export const deleteAccountSchema = object({ confirmed: boolean().strict().required().oneOf([true]) });

export interface AccountCallables {
  sendSignInCode: { input: InferType<typeof sendSignInCodeSchema>; output: { resendInSeconds: number } };
  verifySignInCode: {
    input: InferType<typeof verifySignInCodeSchema>;
    output: { token: string; user: Account };
  };
  checkUserActive: { input: InferType<typeof uidSchema>; output: { isActive: boolean } };
  getServerTime: { input: object; output: { now: number } };
  adoptGuestData: { input: object; output: null };
  withdrawConsent: { input: InferType<typeof withdrawConsentSchema>; output: null };
  deleteAccount: { input: InferType<typeof deleteAccountSchema>; output: null };
}

export type AccountRefusal =
  | 'codeWrong'
  | 'codeExpired'
  | 'codeOverTried'
  | 'resendTooSoon'
  | 'phoneDailyLimit'
  | 'addressDailyLimit'
  | 'signInBusy'
  | 'smsUnavailable'
  | 'sessionNotRestored';
