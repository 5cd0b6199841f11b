import { QueryObserver } from '@tanstack/react-query';

import { queryClient, refreshQueries } from '@/services/queryClient';

test('refreshQueries replaces a first fetch that is still in flight', async () => {
  jest.useFakeTimers();
  let serverCount = 3;
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 100, serverCount));
  const observer = new QueryObserver(queryClient, { queryKey: ['count'], queryFn, staleTime: Infinity });
  observer.subscribe(() => {});

  serverCount = 1;
  refreshQueries(['count']);
  await jest.advanceTimersByTimeAsync(1000);

  expect(observer.getCurrentResult().data).toBe(1);
});
