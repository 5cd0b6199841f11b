import { useEffect } from 'react';

import { followSession } from '@/services/session';

export function useAccountUpkeep(): void {
  useEffect(() => followSession(), []);
}
