import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from '@/components/VirtualList';

// Jest has no layout engine, and FlashList renders no item in a container of height 0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const createList = (items: string[]) => (
  <VirtualList data={items} renderItem={({ item }) => <Text>{item}</Text>} />
);

function findCellLayoutHandler(itemText: string) {
  let node = screen.getByText(itemText);
  while (!node.props.onLayout) node = node.parent;
  return node.props.onLayout;
}

test('a layout event for an item that was removed is ignored', () => {
  jest.useFakeTimers();
  render(createList(['first', 'second']));
  const onLayout = findCellLayoutHandler('second');

  screen.rerender(createList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
});
