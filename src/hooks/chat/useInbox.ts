import type { SupportThread } from '@/domain/chat/chat';
import { watchInbox } from '@/services/chat/threads';
import type { Paged } from '@/types/live';

import { usePaged } from '../usePaged';

export function useInbox(resolved: boolean): Paged<SupportThread> {
  return usePaged(['inbox', resolved], (count) => watchInbox(resolved, count));
}
