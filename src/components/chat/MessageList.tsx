import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';

import type { Line } from '@/domain/chat/timeline';
import { colors, radius, shadows, space } from '@/styles/theme';

import { IconButton } from '../IconButton';
import { VirtualList } from '../VirtualList';

interface MessageListProps {
  /** Oldest first. */
  lines: Line[];
  renderLine: (line: Line) => ReactElement;
  /** Every row renders again when this changes. */
  extraData: unknown;
  header: ReactNode;
  onOldestReached: () => void;
}

const FROM_BOTTOM = { startRenderingFromBottom: true };
const NEAR_END = 80;

const getId = ({ id }: Line): string => id;

/** Passes the header into the first cell without a change to FlashList's props, which would re-measure every row. */
const HeaderContext = createContext<ReactNode>(null);

function Header(): ReactNode {
  return use(HeaderContext);
}

/** Opens at the newest message and follows new ones, unless the reader has scrolled back. */
export function MessageList(props: MessageListProps): ReactElement {
  const { lines, renderLine, extraData, header, onOldestReached } = props;
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Line>>(null);
  const [away, setAway] = useState(false);
  const scroll = useRef({ offset: 0, following: true });

  const renderItem = useCallback<ListRenderItem<Line>>(
    ({ item, index }) => (
      <>
        {index === 0 && <Header />}
        {renderLine(item)}
      </>
    ),
    [renderLine],
  );

  // Only scrolling back ends the following. The keyboard or a long message moves the end away too.
  const trackScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { height } = nativeEvent.layoutMeasurement;
    const offset = nativeEvent.contentOffset.y;
    const toEnd = nativeEvent.contentSize.height - height - offset;
    const before = scroll.current;
    scroll.current = { offset, following: toEnd < NEAR_END || (before.following && offset >= before.offset) };
    setAway(toEnd > height);
  }, []);
  const followNewest = useCallback(() => {
    if (scroll.current.following) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);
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
    <View onLayout={followNewest} style={styles.frame}>
      <HeaderContext value={header}>
        <VirtualList
          ref={list}
          data={lines}
          extraData={extraData}
          keyExtractor={getId}
          renderItem={renderItem}
          maintainVisibleContentPosition={FROM_BOTTOM}
          onStartReached={onOldestReached}
          onScroll={trackScroll}
          onContentSizeChange={followNewest}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </HeaderContext>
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
  content: { paddingBottom: space.sm },
  toNewest: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    ...shadows.floating,
  },
});
