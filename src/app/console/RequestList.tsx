import { type ReactElement, type ReactNode, useState } from 'react';

import { LiveList } from '@/components/LiveList';
import type { QueuedRequest } from '@/domain/console/delivery';
import { useServerNow } from '@/hooks/useServerNow';
import type { Paged } from '@/types/live';

import { QueueCard } from './QueueCard';
import { type Deciding, RequestDecisionSheet } from './RequestDecisionSheet';

interface RequestListProps {
  live: Paged<QueuedRequest>;
  empty: ReactElement;
  header?: ReactNode;
}

export function RequestList(list: RequestListProps): ReactElement {
  const now = useServerNow();
  const [deciding, setDeciding] = useState<Deciding | null>(null);
  // A slow reply to a sheet that was closed must not close the next one.
  const close = (): void => setDeciding((open) => (open === deciding ? null : open));
  return (
    <>
      <LiveList
        {...list}
        renderItem={(request) => (
          <QueueCard request={request} now={now} onDecide={(verdict) => setDeciding({ request, verdict })} />
        )}
      />
      {deciding && <RequestDecisionSheet {...deciding} onClose={close} />}
    </>
  );
}
