import { useSession } from '../useSession';

export function useIsAgent(): boolean {
  return useSession().user?.role === 'support';
}
