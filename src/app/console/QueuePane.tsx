import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chips } from '@/components/Chips';
import { SearchField } from '@/components/SearchField';
import { StatePanel } from '@/components/StatePanel';
import type { QueueFilter, Shelf } from '@/domain/console/queue';
import { formatCount, type Waiting } from '@/domain/console/waiting';
import { REQUEST_KINDS } from '@/domain/requests/request';
import { useQueue } from '@/hooks/console/useQueue';
import { space } from '@/styles/theme';

import { RequestList } from './RequestList';

interface QueuePaneProps {
  waiting: Waiting | undefined;
}

const SHELVES: Shelf[] = ['all', 'pending', 'undelivered', 'processed', 'rejected', 'withdrawn'];
const EMPTY_LOOKS = {
  notFound: { icon: 'search-outline', tone: 'brand' },
  clear: { icon: 'checkmark-done-outline', tone: 'good' },
  none: { icon: 'file-tray-outline', tone: 'brand' },
} as const;

function whyEmpty({ search, shelf, kind }: QueueFilter): keyof typeof EMPTY_LOOKS {
  if (search && shelf === 'all' && !kind) return 'notFound';
  return !search && shelf === 'pending' && !kind ? 'clear' : 'none';
}

export function QueuePane({ waiting }: QueuePaneProps): ReactElement {
  const { t } = useTranslation();
  const queue = useQueue();
  const empty = whyEmpty(queue);
  const counts: Partial<Record<Shelf, number>> = queue.search
    ? {}
    : { pending: waiting?.requests, undelivered: waiting?.undelivered };
  const hidden: Partial<Record<Shelf, boolean>> = {
    all: !queue.search,
    undelivered: !counts.undelivered && queue.shelf !== 'undelivered',
  };
  const shelves = SHELVES.filter((shelf) => !hidden[shelf]).map((value) => {
    const name = t(`console.queue.shelves.${value}`);
    return { value, label: counts[value] ? `${name} ${formatCount(counts[value])}` : name };
  });
  const kinds = [
    { value: null, label: t('console.queue.allKinds') },
    ...REQUEST_KINDS.map((value) => ({ value, label: t(`common.requestKind.${value}`) })),
  ];
  return (
    <RequestList
      live={queue.requests}
      header={
        <>
          <SearchField label={t('console.queue.search')} value={queue.typed} onChangeText={queue.setTyped} />
          <View style={styles.filters}>
            <Chips
              label={t('console.queue.byStatus')}
              options={shelves}
              selected={queue.shelf}
              onSelect={queue.setShelf}
            />
            <Chips
              label={t('console.queue.byKind')}
              options={kinds}
              selected={queue.kind}
              onSelect={queue.setKind}
            />
          </View>
        </>
      }
      empty={
        <StatePanel
          {...EMPTY_LOOKS[empty]}
          title={t(`console.queue.${empty}.title`)}
          text={t(`console.queue.${empty}.text`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  filters: { marginVertical: -space.xs },
});
