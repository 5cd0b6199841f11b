import { create } from 'zustand';

import { type Camera, OVERVIEW } from '@/domain/map/camera';

import { keep } from './keep';

export const mapModeStore = keep('mapMode', 1, { list: false });

interface MapFocus {
  camera: Camera;
  /** The places in the sheet: one, or several that share a point. */
  pickedIds: string[];
}

/** What the Map tab looks at. Other screens set it to show a place there. */
export const mapFocusStore = create<MapFocus>(() => ({ camera: OVERVIEW, pickedIds: [] }));
