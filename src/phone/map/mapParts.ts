import { settings } from '@/config/settings';
import type { MapParts } from '@/types/mapParts';

import { withToken } from './withToken';

export const mapParts: MapParts = { MapView: withToken(settings.mapboxToken) };
