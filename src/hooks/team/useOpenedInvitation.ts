import { useQuery, useQueryClient } from '@tanstack/react-query';

import { reasonOf } from '@/domain/refusals';
import type { OpenedInvitation } from '@/domain/team/invitation';
import { call } from '@/services/call';
import type { Live } from '@/types/live';

import { type Action, useAction } from '../useAction';
import { useOnline, useOnReconnect } from '../useNetwork';
import { useSession } from '../useSession';

interface Opening extends Live<OpenedInvitation> {
  /** Only the server's word makes it so, never an outage. */
  expired: boolean;
  join: Action;
}

/** Asks the server once. An invitation that has opened stays open, and its use is checked again when sent. */
export function useOpenedInvitation(code: string): Opening {
  const online = useOnline();
  const queryClient = useQueryClient();
  const queryKey = ['openedInvitation', code, useSession().user?.id];
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => call('openInvitation', { code }),
    gcTime: 0,
  });
  const retry = (): void => void refetch();
  useOnReconnect(() => {
    if (error && !reasonOf(error)) retry();
  });
  const join = useAction(() => call('joinFirstLine', { code }), {
    onDone: () => queryClient.setQueryData(queryKey, { ...data, standing: 'member' }),
  });

  const failure = online ? 'error' : 'offline';
  const waiting = isFetching ? 'loading' : failure;
  return {
    data,
    error,
    retry,
    join,
    status: data ? 'ready' : waiting,
    expired: reasonOf(error) === 'invitationExpired',
  };
}
