import type { Contact } from '@/domain/businessChats/businessChat';
import { call } from '@/services/call';
import type { Live } from '@/types/live';

import { useFetch } from '../useFetch';
import { useLocale } from '../useLocale';
import { useOnReconnect } from '../useNetwork';
import { useSession } from '../useSession';

/** Whom the partner may add to a chat, by name. The server lists the same people that it will accept. */
export function useContacts(): Live<Contact[]> {
  const locale = useLocale();
  const contacts = useFetch({
    queryKey: ['chatContacts', useSession().uid, locale],
    queryFn: async () => {
      const collator = new Intl.Collator(locale);
      return (await call('listChatContacts', {})).sort((one, other) =>
        collator.compare(one.name, other.name),
      );
    },
  });
  // Someone may have joined the team meanwhile. `useFetch` retries an outage itself.
  useOnReconnect(() => {
    if (!contacts.error) contacts.retry();
  });
  return contacts;
}
