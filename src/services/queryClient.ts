import { QueryClient } from '@tanstack/react-query';

// The device's idea of being offline can be stale, so every attempt is made.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});
