import { useQuery } from '@tanstack/react-query';

import type { Contact } from '@/domain/businessChats/businessChat';
import { reasonOf } from '@/domain/refusals';
import { call } from '@/services/call';
import type { Live } from '@/types/live';

import { useLocale } from '../useLocale';
import { useOnReconnect } from '../useNetwork';
import { useSession } from '../useSession';

/** Whom the partner may add to a chat, by name. The server lists the same people that it will accept. */
export function useContacts(): Live<Contact[]> {
  const locale = useLocale();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['chatContacts', useSession().uid, locale],
    queryFn: async () => {
      const collator = new Intl.Collator(locale);
      return (await call('listChatContacts', {})).sort((one, other) =>
        collator.compare(one.name, other.name),
      );
    },
  });
  const retry = (): void => void refetch();
  useOnReconnect(retry);
  if (data) return { data, status: 'ready', error, retry };
  const failure = reasonOf(error) ? 'error' : 'offline';
  return { data, status: error && !isFetching ? failure : 'loading', error, retry };
}
