import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  type ReactElement,
  type Ref,
  type RefObject,
  use,
  useLayoutEffect,
  useRef,
} from 'react';
import { View, type ViewProps } from 'react-native';

type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** FlashList's default on a phone. Its default in a browser is twice that. */
const DRAW_DISTANCE = 250;

const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const itemCountRef = use(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}

/**
 * FlashList, without its crash on a layout event that arrives after `data` has shrunk:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList drawDistance={DRAW_DISTANCE} {...props} CellRendererComponent={Cell} />
    </ItemCountContext>
  );
}
