import { useQueryClient } from '@tanstack/react-query';

import { reasonOf } from '@/domain/refusals';
import type { OpenedInvitation } from '@/domain/team/invitation';
import { call } from '@/services/call';
import type { Live } from '@/types/live';

import { type Action, useAction } from '../useAction';
import { useFetch } from '../useFetch';
import { useSession } from '../useSession';

interface Opening extends Live<OpenedInvitation> {
  /** Only the server's word makes it so, never an outage. */
  expired: boolean;
  join: Action;
}

/** Asks the server once. An invitation that has opened stays open, and its use is checked again when sent. */
export function useOpenedInvitation(code: string): Opening {
  const queryClient = useQueryClient();
  const queryKey = ['openedInvitation', code, useSession().user?.id];
  const invitation = useFetch({
    queryKey,
    queryFn: () => call('openInvitation', { code }),
    gcTime: 0,
  });
  const join = useAction(() => call('joinFirstLine', { code }), {
    onDone: () => queryClient.setQueryData(queryKey, { ...invitation.data, standing: 'member' }),
  });
  return { ...invitation, join, expired: reasonOf(invitation.error) === 'invitationExpired' };
}
