import type { Settings } from '@/domain/settings';

export type Geocoder = (address: string) => Promise<null>;

export function createGeocoder(_settings: Settings): Geocoder {
  return async () => null;
}
