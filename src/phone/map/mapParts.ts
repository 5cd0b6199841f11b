import type { MapParts } from '@/types/mapParts';

export const mapParts: MapParts = {};
