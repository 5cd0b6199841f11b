import { type Camera, lookAt, OVERVIEW, ZOOM } from '../map/camera';
import { distanceKm, type Point, tidyPoint } from '../map/point';
import { townIn } from '../map/towns';

/** Where the geocoder puts an address. */
export interface Proposal extends Point {
  /** False when only the town or the street was found. */
  exact: boolean;
  source: 'townList' | 'openStreetMap';
}

/** Where placing a pin starts, and what is known of that spot. */
export interface PinStart {
  camera: Camera;
  basis: 'exact' | 'rough' | 'chosen' | 'notFound' | 'unreachable';
}

const SAME_TOWN_KM = 30;
const LEAST_MOVE_KM = 0.005;

export function proposeTown(address: string): Proposal | null {
  const town = townIn(address);
  return town && { ...tidyPoint(town), exact: false, source: 'townList' };
}

export const startAt = (point: Point): PinStart => ({ camera: lookAt(point, ZOOM.street), basis: 'chosen' });
export const startNear = (point: Point): PinStart => ({
  camera: lookAt(point, ZOOM.town + 1),
  basis: 'rough',
});

/** A pin placed before the address was corrected is kept, unless the geocoder knows better. Undefined is an outage. */
export function pinStart(proposal: Proposal | null | undefined, earlier: Point | null): PinStart {
  if (proposal?.exact) return { ...startAt(proposal), basis: 'exact' };
  if (earlier && (!proposal || distanceKm(proposal, earlier) < SAME_TOWN_KM)) return startAt(earlier);
  if (proposal) return startNear(proposal);
  return { camera: OVERVIEW, basis: proposal === null ? 'notFound' : 'unreachable' };
}

/** What to tell the person about the pin in the middle of `view`. */
export function pinState({ camera, basis }: PinStart, view: Camera): PinStart['basis'] | 'tooFar' {
  if (distanceKm(camera, view) < LEAST_MOVE_KM) return basis;
  return view.zoom < ZOOM.town ? 'tooFar' : 'chosen';
}
