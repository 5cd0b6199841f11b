import { retainOlderMessages } from '@/domain/chat/history';

const toMessages = (ids: string) =>
  [...ids].map((id) => ({ id, senderId: 'anna', fromSupport: false, text: id, sentAt: Number(id) }));

// Each digit is a message id, newest first. The query limit is 3.
test.each([
  ['a new message is added and the oldest stays', '321', '432', '4321'],
  ['retained messages stay through later snapshots', '4321', '654', '654321'],
  ['an unchanged snapshot changes nothing', '4321', '432', '4321'],
  ['the first snapshot is used as it is', '', '321', '321'],
  ['a snapshot with no overlap replaces the list, so no gap is hidden', '321', '987', '987'],
  ['a deletion drops the retained messages, which may be deleted too', '54321', '532', '532'],
  ['a snapshot under the limit is the whole chat', '4321', '43', '43'],
  ['an erased chat is empty', '4321', '', ''],
])('%s', (_title, previous, snapshot, expected) => {
  expect(retainOlderMessages(toMessages(previous), toMessages(snapshot), 3)).toEqual(toMessages(expected));
});
