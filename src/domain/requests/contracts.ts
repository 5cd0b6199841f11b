import { type InferType, object } from 'yup';

import {
  choiceField,
  countryField,
  emailField,
  MAX_LENGTH,
  nameField,
  optional,
  partnerIdField,
  phoneField,
} from '../fields';
import { envelopeSchema, type Receipt } from '../submissions';
import { OWN_REQUEST_KINDS } from './request';

/** The one statement of the registration form's rules, for the app, the callables and the web page. */
export const applicantSchema = object({
  applicantName: nameField(),
  phone: phoneField().when('country', ([country]) =>
    phoneField(typeof country === 'string' ? country : undefined),
  ),
  email: optional(emailField()),
  country: countryField(),
  city: nameField(MAX_LENGTH.city),
  sponsorPartnerId: optional(partnerIdField()),
});

export const submitRequestSchema = applicantSchema
  .concat(envelopeSchema)
  .shape({ kind: choiceField(OWN_REQUEST_KINDS) });

export interface RequestCallables {
  submitRequest: { input: InferType<typeof submitRequestSchema>; output: Receipt };
}

export type RequestRefusal = 'dailyLimit' | 'duplicateRequest' | 'noLongerPending';
