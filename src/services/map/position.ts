import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Point } from '@/domain/map/point';
import { MINUTE, SECOND } from '@/domain/time';

import { withinPatience } from '../patience';

export type PositionFault = 'denied' | 'unavailable';

/** A fix has no time-out of its own, and without Google's services it may never come. */
const FIX_PATIENCE = 10 * SECOND;
const RECENT_ENOUGH = { maxAge: 5 * MINUTE, requiredAccuracy: 3000 };

async function fix(): Promise<LocationObject> {
  const known = await getLastKnownPositionAsync(RECENT_ENOUGH).catch(() => null);
  return known ?? getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
}

/** Where the device is, or why that is unknown. The time spent on the permission dialog is not counted. */
export async function findPosition(): Promise<Point | PositionFault> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await withinPatience(fix(), FIX_PATIENCE);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
