import { type InferType, lazy, mixed, object } from 'yup';

import { noteField } from '../console/decision';
import { choiceField, countryField, idField, lineField, nameField, optional, phoneField } from '../fields';
import { CENTRE_TYPES, OFFICE_TYPES } from '../map/centre';
import { isPoint, type Point, tidyPoint } from '../map/point';
import { envelopeSchema, type Receipt } from '../submissions';
import type { Proposal } from './pin';

const MAX_LENGTH = { address: 250, hours: 200 } as const;
const OFFICE_VERDICTS = ['approved', 'rejected'] as const;
export type OfficeVerdict = (typeof OFFICE_VERDICTS)[number];

export const addressSchema = object({ address: nameField(MAX_LENGTH.address) });

export const officeSchema = addressSchema.shape({
  name: nameField(),
  type: choiceField(OFFICE_TYPES),
  pin: mixed<Point>(isPoint)
    .transform((given: unknown) => (isPoint(given) ? tidyPoint(given) : given))
    .typeError('pointInvalid')
    .required('pinMissing'),
});

/** The one statement of a centre's rules, for support's form, the callables and the import. */
export const centreSchema = officeSchema.shape({
  type: choiceField(CENTRE_TYPES),
  countryCode: countryField(),
  // Unlike `lazy`, `when` makes yup cast the country before the phone.
  phone: optional(phoneField()).when('countryCode', ([code]) =>
    optional(phoneField(typeof code === 'string' ? code : undefined)),
  ),
  hours: optional(lineField(MAX_LENGTH.hours)),
});

export const submitOfficeSchema = officeSchema.concat(envelopeSchema);
export const placeIdSchema = object({ id: idField() });
export const editSchema = centreSchema.concat(placeIdSchema);
export const decideOfficeSchema = placeIdSchema.shape({
  verdict: choiceField(OFFICE_VERDICTS),
  note: lazy((_, { parent }) => noteField(parent?.verdict)),
});

export interface OfficeCallables {
  geocode: { input: InferType<typeof addressSchema>; output: Proposal | null };
  submitOffice: { input: InferType<typeof submitOfficeSchema>; output: Receipt };
  editOffice: { input: InferType<typeof editSchema>; output: null };
  decideOffice: { input: InferType<typeof decideOfficeSchema>; output: null };
  /** A new centre's id is its idempotency key. */
  saveCentre: { input: InferType<typeof editSchema>; output: null };
  removeCentre: { input: InferType<typeof placeIdSchema>; output: null };
}

export type OfficeRefusal = 'officeClosed' | 'centreRemoved';
