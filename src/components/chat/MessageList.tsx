import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';

import type { Line } from '@/domain/chat/timeline';
import { colors, radius, shadows, space } from '@/styles/theme';

import { IconButton } from '../IconButton';
import { VirtualList } from '../VirtualList';

interface MessageListProps {
  /** Oldest first. */
  lines: Line[];
  renderLine: ListRenderItem<Line>;
  onOldestReached: () => void;
}

const FROM_BOTTOM = { startRenderingFromBottom: true };
const NEAR_END = 80;

/** Opens at the newest message and follows new ones, unless the reader has scrolled back. */
export function MessageList({ lines, renderLine, onOldestReached }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Line>>(null);
  const [away, setAway] = useState(false);
  const scroll = useRef({ offset: 0, following: true });

  // Only scrolling back ends the following. The keyboard or a long message moves the end away too.
  const track = ({
    contentSize,
    contentOffset: { y: offset },
    layoutMeasurement: { height },
  }: NativeScrollEvent): void => {
    const toEnd = contentSize.height - height - offset;
    const before = scroll.current;
    scroll.current = { offset, following: toEnd < NEAR_END || (before.following && offset >= before.offset) };
    setAway(toEnd > height);
  };
  const follow = (): void => {
    if (scroll.current.following) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };
  const jumpToNewest = useCallback(() => {
    scroll.current.following = true;
    list.current?.scrollToEnd({ animated: false });
  }, []);

  const newest = lines.at(-1);
  const justWritten = newest?.mark === 'sending' && newest.id;
  useEffect(() => {
    if (justWritten && !scroll.current.following) jumpToNewest();
  }, [jumpToNewest, justWritten]);

  return (
    <View onLayout={follow} style={styles.frame}>
      <VirtualList
        ref={list}
        data={lines}
        keyExtractor={({ id }) => id}
        renderItem={renderLine}
        maintainVisibleContentPosition={FROM_BOTTOM}
        onStartReached={onOldestReached}
        onScroll={({ nativeEvent }) => track(nativeEvent)}
        onContentSizeChange={follow}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {away && (
        <IconButton
          icon="chevron-down"
          label={t('chat.toNewest')}
          onPress={jumpToNewest}
          style={styles.toNewest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: space.md },
  toNewest: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    ...shadows.floating,
  },
});
