import type { Centre } from '../map/centre';

export type OfficeStatus = 'pending' | 'approved' | 'rejected' | 'withdrawn';

/** `officeSubmissions/{key}` */
export interface OfficeSubmission extends Centre {
  status: OfficeStatus;
  submittedBy: string;
  deviceId: string;
  consentAt: number;
  note: string | null;
  /** The public centre that approval made of it. */
  centreId: string | null;
  createdAt: number;
  erasedAt: number | null;
}
