import { DAY, MINUTE } from '@/domain/time';

import { storeLines, storeThread } from '../../dev/seed/supportChats';
import { bubble, composer, openSupportChat, write } from '../support/chatScreens';
import { documentsWith } from '../support/database';
import { openList } from '../support/map';
import { expect, test } from '../support/phone';
import { agreeAndSubmit, fillApplicant, openRequestForm } from '../support/registration';
import { makeAccount } from '../support/samples';
import { makeInvitation, SPOILERS } from '../support/team';
import { cardOf, openTeam } from '../support/teamScreens';

const STORE_NAMES = [
  'centres',
  'centres.0',
  'consent',
  'device',
  'drafts',
  'glance',
  'links',
  'mapMode',
  'news',
  'outbox',
  'pages',
  'session',
  'siteOrigins',
];

test('with full storage a message is sent and the user is warned', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSupportChat(phone);
  await write(phone, 'Before');
  await expect(bubble(phone, 'Before')).toContainText('Sent');
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });

  await write(phone, 'After');

  await expect(phone.text(phone.t('common.storageFull'))).toBeVisible();
  await expect(bubble(phone, 'After')).toContainText('Sent');
});

test.describe('with every store truncated', () => {
  const truncateStores = (page) =>
    page.addInitScript((names) => {
      for (const name of names) localStorage.setItem(`zveno.${name}`, '{"version":1,"sta');
    }, STORE_NAMES);

  test('a message is sent', async ({ openPhone }) => {
    const phone = await openPhone({ prepare: truncateStores });
    await openSupportChat(phone);
    await write(phone, 'Hello');
    await expect(bubble(phone, 'Hello')).toContainText('Sent');
  });

  test('the centre list is downloaded again', async ({ openPhone }) => {
    const phone = await openPhone({ prepare: truncateStores });
    await openList(phone);
    await expect(phone.page.getByRole('heading', { name: /^\d{3} centres/ })).toBeVisible();
  });
});

for (const offsetDays of [-400, 400]) {
  test.describe(`with the device clock off by ${offsetDays} days`, () => {
    const offsetClock = (page) => page.clock.install({ time: Date.now() + offsetDays * DAY });

    test('consentAt is the server’s time', async ({ openPhone }) => {
      const phone = await openPhone({ prepare: offsetClock });
      await openRequestForm(phone);
      const phoneNumber = await fillApplicant(phone);
      await agreeAndSubmit(phone);
      await expect(phone.text('Request sent')).toBeVisible();

      const [{ consentAt }] = await documentsWith('registrationRequests', 'phone', phoneNumber);
      expect(Math.abs(Date.now() - Number(consentAt))).toBeLessThan(5 * MINUTE);
    });

    test('an invitation expires by the server’s time', async ({ openPhone }) => {
      const account = await makeAccount();
      const [active, expired] = [
        await makeInvitation(account),
        await makeInvitation(account, SPOILERS.expired),
      ];
      const phone = await openPhone({ account, prepare: offsetClock });
      await openTeam(phone);
      await expect(cardOf(phone, active.code).getByRole('button', { name: 'Revoke' })).toBeVisible();
      await expect(cardOf(phone, expired.code)).toContainText('Expired');
    });

    test('a message is sent', async ({ openPhone }) => {
      const phone = await openPhone({ prepare: offsetClock });
      await openSupportChat(phone);
      await write(phone, 'Hello');
      await expect(bubble(phone, 'Hello')).toContainText('Sent');
    });

    test('a reply that came before the chat was opened gets the unread divider', async ({ openPhone }) => {
      const account = await makeAccount();
      await storeThread(account, [
        [account.uid, 'Question', 2],
        ['agent', 'Answer', 1],
      ]);
      const phone = await openPhone({ account, prepare: offsetClock });
      await openSupportChat(phone, { agree: false });
      await expect(phone.text('New messages')).toBeVisible();
    });

    test('a reply to an open chat gets no unread divider', async ({ openPhone }) => {
      const account = await makeAccount();
      const chatId = await storeThread(account, [[account.uid, 'Question', 2]]);
      const phone = await openPhone({ account, prepare: offsetClock });
      await openSupportChat(phone, { agree: false });
      await expect(bubble(phone, 'Question')).toBeVisible();
      await storeLines(chatId, [['agent', 'Answer', 0]]);
      await expect(bubble(phone, 'Answer')).toBeVisible();
      await expect(phone.text('New messages')).toBeHidden();
    });
  });
}

test('a double tap on Send sends one message', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSupportChat(phone);
  await composer(phone).fill('Once');

  await phone.button(/^Send$/).dblclick();

  await expect(phone.page.getByRole('article')).toHaveText([/Once.*Sent/]);
});
