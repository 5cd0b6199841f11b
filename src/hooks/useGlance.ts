import { type Glance, glanceStore } from '@/stores/glance';

export function useGlance(): Glance {
  return glanceStore();
}
