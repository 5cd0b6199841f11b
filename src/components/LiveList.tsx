import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, space } from '@/styles/theme';
import type { Live, Paged } from '@/types/live';

import { Awaiting } from './Awaiting';
import { Notice } from './Notice';
import { VirtualList } from './VirtualList';

interface LiveListProps<Item> {
  live: Live<Item[]> | Paged<Item>;
  renderItem: (item: Item) => ReactElement;
  /** What a list with no items says. */
  empty: ReactElement;
  /** Scrolls with the list, and stays while it loads. */
  header?: ReactNode;
  /** Stands under the last row. */
  footer?: ReactNode;
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A list of cards from a listener, with its loading, empty, offline and error states and its paging. */
export function LiveList<Item extends { id: string }>(props: LiveListProps<Item>): ReactElement {
  const { live, renderItem, empty, header, footer } = props;
  const { t } = useTranslation();
  const paged = 'loadMore' in live ? live : null;
  const stopped = live.data && live.status === 'error';
  return (
    <VirtualList
      data={live.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        header || stopped ? (
          <View style={styles.header}>
            {header}
            {stopped && (
              <Notice
                tone="bad"
                text={t('common.stale')}
                action={{ label: t('common.retry'), onPress: live.retry }}
              />
            )}
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View style={!header && styles.alone}>{live.data ? empty : <Awaiting live={live} />}</View>
      }
      ListFooterComponent={
        paged?.hasMore && live.status !== 'offline' && !stopped ? (
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            color={colors.brandText}
            style={styles.more}
          />
        ) : (
          <View style={footer ? styles.footer : null}>{footer}</View>
        )
      }
      onEndReached={paged?.loadMore}
      // A new first item should come into view, not be added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      // Lets a keyboard scroll a list whose cards hold no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.md, marginBottom: space.md },
  footer: { marginTop: space.md },
  alone: { minHeight: 440 },
  gap: { height: space.md },
  more: { padding: space.lg },
});
