import { randomUUID } from 'node:crypto';

import { MINUTE } from '@/domain/time';

import { storeChat } from '../../dev/seed/businessChats';
import { storeThread } from '../../dev/seed/supportChats';
import { chatKeeper } from '../../functions/src/chat/personalData';
import { makeTeam } from '../support/chat';
import {
  bubble,
  composer,
  findThread,
  openChats,
  openInbox,
  openSupportChat,
  press,
  write,
} from '../support/chatScreens';
import { expect } from '../support/phone';
import { makeAccount } from '../support/samples';
import { tour } from './tour';

const WORDS = {
  en: {
    people: ['Maria Sokolova', 'Olga Belova', 'Igor Lebedev', 'Darya Kim', 'Jonas Weber'],
    thread: [
      'Hello! I sent a request this morning. When will I get my partner ID?',
      'Hello, Maria. It is ready: sign in at https://company.example/login',
      'It worked. Where do I see my bonus?',
    ],
    thanks: 'Thank you!',
    titles: ['First line', 'Seminar in Kazan'],
    chat: [
      'We go through the new catalogue on Thursday at 19:00. Who is coming?',
      'I am, with two candidates.',
      'May newcomers join?',
    ],
  },
  ru: {
    people: [
      'Мария Соколова',
      'Ольга Белова',
      'Игорь Лебедев',
      'Дарья Ким',
      'Александра Константинопольская',
    ],
    thread: [
      'Здравствуйте! Утром отправила заявку. Когда будет номер партнёра?',
      'Мария, всё готово. Войдите на https://company.example/login',
      'Получилось. А где посмотреть бонус?',
    ],
    thanks: 'Спасибо!',
    titles: ['Первая линия', 'Семинар в Казани'],
    chat: [
      'В четверг в 19:00 разбираем новый каталог. Кто будет?',
      'Буду, приведу двух кандидатов.',
      'А новичкам можно?',
    ],
  },
};

tour('chat', async ({ open, shoot, locale }) => {
  const { people, thread, thanks } = WORDS[locale];
  const maria = await makeAccount({ fullName: people[0] });
  const olga = await makeAccount({ fullName: people[1], role: 'support' });
  const phone = await open({ account: maria, prepare: (page) => page.clock.install() });
  const { t } = phone;
  await openSupportChat(phone, { agree: false });
  await expect(phone.text(t('chat.support.empty.title'))).toBeVisible();
  await shoot(phone, 'consent');
  await press(phone, t('consent.agree.supportChat'));
  await storeThread(maria, [
    [maria.uid, thread[0], 1500],
    [olga.uid, thread[1], 200],
    [maria.uid, thread[2], 190],
  ]);
  await expect(bubble(phone, thread[1])).toContainText('·');
  await shoot(phone, 'thread');
  await phone.setOffline(true);
  await write(phone, thanks);
  await shoot(phone, 'thread-offline');
  await phone.page.clock.fastForward(10 * MINUTE);
  await expect(bubble(phone, t('chat.mark.failed'))).toBeVisible();
  await composer(phone).fill(`${thread[0]} `.repeat(31));
  await shoot(phone, 'thread-failed');

  const agent = await open({ account: olga });
  await openInbox(agent);
  const row = await findThread(agent, thread[2]);
  await shoot(agent, 'inbox');
  await row.click();
  await expect(bubble(agent, thread[2])).toBeVisible();
  await shoot(agent, 'inbox-thread');
  await press(agent, t('chat.replies.title'));
  await expect(agent.page.getByRole('progressbar')).toBeHidden();
  await shoot(agent, 'replies');
  await press(agent, t('chat.replies.add'));
  await press(agent, t('common.save'));
  await shoot(agent, 'reply-form');
  await press(agent, t('common.close'));
  await press(agent, t('common.close'));
  await chatKeeper.withdrawConsent?.(maria.uid);
  await expect(agent.text(t('chat.inbox.gone.title'))).toBeVisible();
  await shoot(agent, 'inbox-thread-gone');
});

tour('businessChats', async ({ open, shoot, locale }) => {
  const { people, titles, chat } = WORDS[locale];
  const [anna, igor, darya] = await makeTeam(...people.slice(2));
  const phone = await open({ account: anna });
  const { page, button, text, t } = phone;
  await openChats(phone);
  await expect(text(t('businessChats.empty.title'))).toBeVisible();
  await shoot(phone, 'list-empty');
  await press(phone, t('businessChats.new'));
  await phone.field(t('businessChats.title')).fill(titles[1]);
  await page.getByRole('checkbox', { name: darya.fullName }).check();
  await shoot(phone, 'new');
  await press(phone, t('businessChats.create'));
  await expect(text(t('businessChats.sayHello'))).toBeVisible();
  await shoot(phone, 'chat-empty');
  await press(phone, t('common.back'));

  await storeChat(
    randomUUID(),
    titles[0],
    [anna, igor, darya],
    [
      [anna.uid, chat[0], 1500],
      [igor.uid, chat[1], 40],
      [darya.uid, chat[2], 12],
    ],
  );
  await expect(button(titles[0])).toContainText(`${chat[2]}2`);
  await shoot(phone, 'list');
  await button(titles[0]).click();
  await expect(text(t('chat.unread'))).toBeVisible();
  await shoot(phone, 'chat');
  await bubble(phone, chat[1]).click();
  await shoot(phone, 'message');
  await press(phone, t('businessChats.report.action'));
  await shoot(phone, 'report');
  await press(phone, t('common.close'));

  await press(phone, t('businessChats.details.title'));
  await shoot(phone, 'details');
  await press(phone, t('businessChats.delete.action'));
  await shoot(phone, 'delete');
  await press(phone, t('common.cancel'));
  await press(phone, t('businessChats.details.rename'));
  await shoot(phone, 'rename');
  await press(phone, t('common.close'));
  await button(igor.fullName).click();
  await shoot(phone, 'member');
  await press(phone, t('common.close'));
  await press(phone, t('businessChats.details.add'));
  await expect(page.getByRole('checkbox', { name: people[4] })).toBeVisible();
  await shoot(phone, 'add');
});
