import type { Point } from './point';

/** The types that anyone may suggest. */
export const OFFICE_TYPES = ['office', 'representative'] as const;
export const CENTRE_TYPES = ['regional', ...OFFICE_TYPES] as const;
export type CentreType = (typeof CENTRE_TYPES)[number];

export interface CentreDetails extends Point {
  name: string;
  type: CentreType;
  address: string;
  countryCode: string;
  phone: string | null;
  hours: string | null;
}

export interface Centre extends CentreDetails {
  id: string;
}

/** `centres/{id}`, beside its `updatedAt`. A removed centre leaves a marker, which tells devices to drop it. */
export type CentreEntry = (Centre & { status: 'approved' }) | { id: string; status: 'removed' };

/** What a person's map shows: a centre, or an office of their own that awaits approval. */
export interface Place extends Centre {
  pending?: true;
}

/** The public fields alone, whatever else the source holds. */
export function detailsOf({
  name,
  type,
  address,
  countryCode,
  lat,
  lng,
  phone,
  hours,
}: CentreDetails): CentreDetails {
  return { name, type, address, countryCode, lat, lng, phone, hours };
}
