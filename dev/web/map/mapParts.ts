import type { MapParts } from '@/types/mapParts';

import { PreviewMap } from './PreviewMap';

export const mapParts: MapParts = { MapView: PreviewMap };
