import type { ImageSourcePropType } from 'react-native';

import type { MarkerKind } from '@/domain/map/markers';
import type { Tone } from '@/styles/theme';

import type { IconName } from '../Icon';
import office from './pins/office.png';
import pending from './pins/pending.png';
import regional from './pins/regional.png';
import representative from './pins/representative.png';

/** A kind has the same colour and sign in a list as on its pin. */
export const KIND_LOOKS: Record<MarkerKind, { icon: IconName; tone: Tone }> = {
  regional: { icon: 'star', tone: 'brand' },
  office: { icon: 'business', tone: 'info' },
  representative: { icon: 'flag', tone: 'accent' },
  pending: { icon: 'time', tone: 'quiet' },
};

export const PINS: Record<MarkerKind, ImageSourcePropType> = { regional, office, representative, pending };

/** In points. The pictures have `density` pixels to a point. */
export const PIN = { width: 34, height: 44, density: 3, selectedScale: 1.35 } as const;

/** A cluster's radius grows at each of these counts. */
export const CLUSTER_RADII = { few: 18, tens: 22, hundreds: 27 } as const;
