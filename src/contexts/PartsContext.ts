import { createContext, use } from 'react';

import type { Parts } from '@/types/parts';

export const PartsContext = createContext<Parts | null>(null);

export function useParts(): Parts {
  const parts = use(PartsContext);
  if (!parts) throw new Error('Phone parts come with the core, which Home does not wait for');
  return parts;
}
