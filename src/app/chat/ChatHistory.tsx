import { startOfToday } from 'date-fns/startOfToday';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Awaiting } from '@/components/Awaiting';
import { Aside } from '@/components/chat/Aside';
import { MessageList } from '@/components/chat/MessageList';
import { OfflineBanner } from '@/components/OfflineBanner';
import type { Line } from '@/domain/chat/timeline';
import { useConversation } from '@/hooks/chat/useConversation';
import { useHandOff } from '@/hooks/useHandOff';
import { useOnline } from '@/hooks/useNetwork';
import { space } from '@/styles/theme';

import { HistoryStart } from './HistoryStart';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';

export interface ChatHistoryProps {
  /** A chat's id, or `OWN_THREAD`. */
  address: string;
  /** If set, stored messages from anyone else are left out. */
  senderIds?: string[];
  /** Returns null where a bubble needs no name. Memoize it: a new function renders every row again. */
  getAuthor?: (line: Line) => string | null;
  /** Senders whose text is replaced by a notice. */
  hiddenIds?: (string | null)[];
  /** Shown in a chat with no messages. */
  empty: ReactNode;
  /** Shown above the first message. */
  intro?: ReactNode;
  /** Renders a bar above the list, given the id of the newest stored message in it. */
  renderBar?: (newestId: string | undefined) => ReactNode;
  /** Renders a message's actions other than Copy. */
  renderActions?: (line: Line, close: () => void) => ReactNode;
}

const NO_IDS: string[] = [];
const getNoAuthor = (): null => null;

export function ChatHistory(props: ChatHistoryProps): ReactElement {
  const { address, senderIds, getAuthor = getNoAuthor, hiddenIds = NO_IDS } = props;
  const { empty, intro, renderBar, renderActions } = props;
  const { t } = useTranslation();
  const online = useOnline();
  const { open } = useHandOff();
  const { history, lines, newestRenderedId } = useConversation(address, senderIds);
  const [selectedId, select] = useState<string | null>(null);
  const selected = lines.find(({ id }) => id === selectedId);
  const close = (): void => select(null);

  const renderLine = useCallback(
    (line: Line) => (
      <MessageRow
        line={line}
        author={line.startsRun ? getAuthor(line) : null}
        hidden={hiddenIds.includes(line.senderId)}
        onSelect={select}
        onOpenLink={open}
      />
    ),
    [getAuthor, hiddenIds, open],
  );
  const bar = useMemo(() => renderBar?.(newestRenderedId), [newestRenderedId, renderBar]);
  const isFullyLoaded = history.data !== undefined && !history.hasMore;
  const header = useMemo(
    () => (
      <HistoryStart status={history.status} isFullyLoaded={isFullyLoaded}>
        {intro}
      </HistoryStart>
    ),
    [history.status, intro, isFullyLoaded],
  );

  return (
    <>
      {bar}
      {lines.length > 0 ? (
        <MessageList
          lines={lines}
          renderLine={renderLine}
          // "Today" becomes "Yesterday" at midnight.
          extraData={startOfToday().getTime()}
          header={header}
          onOldestReached={history.loadMore}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.blank}>
          {history.data ? empty : <Awaiting live={history} />}
        </ScrollView>
      )}
      {history.status === 'error' && lines.length > 0 && (
        <Aside
          icon="alert-circle-outline"
          text={t('chat.historyFailed')}
          action={{ label: t('common.retry'), onPress: history.retry }}
        />
      )}
      {(!online || history.status === 'offline') && <OfflineBanner text={t('chat.offline')} />}
      {selected && (
        <MessageSheet
          line={selected}
          author={getAuthor(selected)}
          hidden={hiddenIds.includes(selected.senderId)}
          onClose={close}
        >
          {renderActions?.(selected, close)}
        </MessageSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, padding: space.lg },
});
