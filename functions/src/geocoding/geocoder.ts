import { warn } from 'firebase-functions/logger';

import { type Proposal, proposeTown } from '@/domain/offices/pin';
import type { Settings } from '@/domain/settings';

import { askNominatim } from './nominatim';

export type Geocoder = (address: string) => Promise<Proposal | null>;

/** Asks the operator's own Nominatim server if there is one, and then the bundled list of towns. */
export function createGeocoder({ nominatimUrl, team }: Settings): Geocoder {
  return async (address) => {
    if (!nominatimUrl) return proposeTown(address);
    const match = await askNominatim(nominatimUrl, team.operatorEmail, address).catch((error: Error) => {
      warn('Nominatim did not answer', { cause: error.message });
      return null;
    });
    return match ?? proposeTown(address);
  };
}
