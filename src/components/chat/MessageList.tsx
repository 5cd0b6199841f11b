import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';

import type { Line } from '@/domain/chat/timeline';
import { colors, radius, shadows, space } from '@/styles/theme';

import { IconButton } from '../IconButton';

interface MessageListProps {
  /** Oldest first. */
  lines: Line[];
  renderLine: ListRenderItem<Line>;
  onOldestReached: () => void;
}

const FROM_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

function isScreenAwayFromEnd({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y > 2 * layoutMeasurement.height;
}

/** Opens at the newest message and follows new ones, unless the reader has scrolled back. */
export function MessageList({ lines, renderLine, onOldestReached }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Line>>(null);
  const [away, setAway] = useState(false);

  const newest = lines.at(-1);
  const justWritten = newest?.mark === 'sending' && newest.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        data={lines}
        keyExtractor={({ id }) => id}
        renderItem={renderLine}
        maintainVisibleContentPosition={FROM_BOTTOM}
        onStartReached={onOldestReached}
        onScroll={({ nativeEvent }) => setAway(isScreenAwayFromEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {away && (
        <IconButton
          icon="chevron-down"
          label={t('chat.toNewest')}
          onPress={() => list.current?.scrollToEnd()}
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
