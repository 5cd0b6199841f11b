import { randomUUID } from 'node:crypto';

import { storeChat } from '../../dev/seed/businessChats';
import { storeLines } from '../../dev/seed/supportChats';
import { makeTeam } from '../support/chat';
import { bubble, openChats, press, write } from '../support/chatScreens';
import { expect, type Phone, test } from '../support/phone';

/** Igor opens a chat that has two unread messages from Anna. */
async function openUnreadChat(openPhone) {
  const [anna, igor] = await makeTeam('Igor Lebedev');
  const chatId = await storeChat(
    randomUUID(),
    'Seminar',
    [anna, igor],
    [
      // Gives Igor a read marker. On the emulator, his listener could miss its creation.
      [igor.uid, 'Hello', 10],
      [anna.uid, 'One', 9],
      [anna.uid, 'Two', 8],
    ],
  );
  const phone: Phone = await openPhone({ account: igor });
  await expect(phone.tab('My Team, 2 new')).toBeVisible();
  await openChats(phone);
  await phone.button('Seminar').click();
  await expect(bubble(phone, 'Two')).toBeVisible();
  return { phone, sendAsAnna: (text: string) => storeLines(chatId, [[anna.uid, text, 0]]) };
}

/** The list of chats stays mounted under an open chat. */
const waitForPreview = ({ page }: Phone, text: string) => expect(page.getByText(`: ${text}`)).toBeAttached();

test('the badge counts neither read messages nor one’s own', async ({ openPhone }) => {
  const { phone, sendAsAnna } = await openUnreadChat(openPhone);
  await write(phone, 'Mine');
  await expect(bubble(phone, 'Mine')).toContainText('Sent');
  await press(phone, 'Back');

  await sendAsAnna('Three');

  await expect(phone.tab('My Team, 1 new')).toBeVisible();
});

test('a message that arrives in an open chat causes no count query', async ({ openPhone }) => {
  const { phone } = await openUnreadChat(openPhone);
  const urls: string[] = [];
  phone.page.on('request', (request) => urls.push(request.url()));

  for (const text of ['Mine', 'Mine again']) {
    await write(phone, text);
    await waitForPreview(phone, text);
  }

  expect(urls.filter((url) => url.includes('runAggregationQuery'))).toEqual([]);
});

test('a message that an open chat did not mark read is counted when the chat closes', async ({
  openPhone,
}) => {
  const { phone, sendAsAnna } = await openUnreadChat(openPhone);
  await expect.poll(async () => (await phone.stored('glance')).teamUnread).toBe(0);
  await phone.page.evaluate(() => Object.defineProperty(document, 'visibilityState', { value: 'hidden' }));
  await sendAsAnna('Unseen');
  await waitForPreview(phone, 'Unseen');

  await press(phone, 'Back');

  await expect(phone.tab('My Team, 1 new')).toBeVisible();
});
