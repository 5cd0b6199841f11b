import type { Person } from '@/domain/businessChats/businessChat';

import { newChat } from '../../functions/src/businessChats/membership';
import { chatAt } from '../../functions/src/chat/documents';
import { type SampleAccount, sampleAccounts } from './accounts';
import { type SampleLine, storeLines } from './supportChats';

type Member = Pick<SampleAccount, 'uid' | 'fullName'>;

const asPerson = ({ uid, fullName }: Member): Person => ({ uid, name: fullName });

export async function storeChat(
  chatId: string,
  title: string,
  [owner, ...others]: [Member, ...Member[]],
  lines: SampleLine[] = [],
): Promise<string> {
  await chatAt(chatId).set(newChat(title, asPerson(owner), others.map(asPerson)));
  await storeLines(chatId, lines);
  return chatId;
}

export async function seedBusinessChats(): Promise<void> {
  const { leader, partner, abroad, newcomer } = sampleAccounts;
  await storeChat(
    'sample-first-line',
    'Первая линия',
    [leader, partner, abroad, newcomer],
    [
      [leader.uid, 'Всем привет! В четверг в 19:00 разбираем новый каталог. Кто будет?', 1560],
      [partner.uid, 'Буду. Приведу двух кандидатов.', 1545],
      [leader.uid, 'Отлично! Запись прошлой встречи: https://video.example/sever', 1530],
      [abroad.uid, 'Я подключусь из Берлина, у нас это 17:00.', 95],
      [newcomer.uid, 'А новичкам можно? Я пока без номера партнёра.', 25],
    ],
  );
  await storeChat(
    'sample-seminar',
    'Семинар в Казани',
    [partner, leader],
    [
      [partner.uid, 'Зал на 40 человек забронировал, суббота с 11:00.', 3000],
      [leader.uid, 'Спасибо! Образцы и каталоги привезу я.', 2980],
    ],
  );
}
