import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { shareUnchanged } from '@/utils/structuralSharing';

// The device's idea of being offline can be stale, so every attempt is made.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      structuralSharing: shareUnchanged,
    },
    mutations: { networkMode: 'always' },
  },
});

/** `invalidateQueries` alone reuses a query's first fetch, which may have read the server before the change. */
export function refreshQueries(queryKey: QueryKey): void {
  void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
}
