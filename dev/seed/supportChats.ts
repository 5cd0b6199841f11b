import { Timestamp } from 'firebase-admin/firestore';

import { askerIn, supportThreadId } from '@/domain/chat/chat';
import { CONSENT_VERSION } from '@/domain/consent/consent';
import { MINUTE } from '@/domain/time';

import { chatAt, markersOf, messagesOf, savedReplies } from '../../functions/src/chat/documents';
import { newThread } from '../../functions/src/chat/newThread';
import { refreshChat } from '../../functions/src/chat/refreshChat';
import { db } from '../../functions/src/common/firebase';
import { recordConsent } from '../../functions/src/consent/recordConsent';
import { sampleAccounts } from './accounts';

export type SampleLine = [senderId: string, text: string, minutesAgo: number];

const ago = (minutes: number): Timestamp => Timestamp.fromMillis(Date.now() - minutes * MINUTE);

/** Stores messages, oldest first. Each sender has read up to their own last one. */
export async function storeLines(chatId: string, lines: SampleLine[]): Promise<void> {
  const batch = db().batch();
  const readers = new Map<string, Timestamp>();
  for (const [senderId, text, minutesAgo] of lines) {
    const message = {
      senderId,
      fromSupport: askerIn(chatId, senderId) !== null,
      text,
      sentAt: ago(minutesAgo),
    };
    batch.set(messagesOf(chatId).doc(`line-${minutesAgo}-${senderId.slice(-4)}`), message);
    readers.set(senderId, message.sentAt);
  }
  for (const [uid, readAt] of readers) batch.set(markersOf(chatId).doc(uid), { uid, readAt });
  await batch.commit();
  for (const uid of readers.keys()) await refreshChat(chatId, uid);
}

/** A thread with the consent that it needs. An owner with no name is a guest. */
export async function storeThread(
  { uid, fullName }: { uid: string; fullName?: string },
  lines: SampleLine[],
): Promise<string> {
  const chatId = supportThreadId(uid);
  const at = ago(lines[0]?.[2] ?? 0);
  await db().runTransaction(async (transaction) => {
    recordConsent(transaction, {
      subject: { uid },
      purpose: 'supportChat',
      version: CONSENT_VERSION,
      locale: 'ru',
      at,
    });
    transaction.set(chatAt(chatId), newThread(uid, fullName, at));
  });
  await storeLines(chatId, lines);
  return chatId;
}

const REPLIES = {
  greeting: ['Приветствие', 'Здравствуйте! Спасибо, что написали. Уже разбираемся и скоро ответим.'],
  timing: [
    'Сроки регистрации',
    'Обычно регистрация занимает до одного рабочего дня. Статус виден в разделе «Мои заявки».',
  ],
  password: [
    'Забыли пароль',
    'Откройте https://company.example/login и нажмите «Забыли пароль». Письмо придёт на почту, указанную при регистрации.',
  ],
};

export async function seedSupportChats(): Promise<void> {
  const { agent, leader, partner, abroad } = sampleAccounts;
  const guest = { uid: 'sample-guest-7k2m' };
  await storeThread(leader, [
    [leader.uid, 'Добрый день! Вчера отправила заявку на нового партнёра. Когда будет готов номер?', 1500],
    [agent.uid, 'Здравствуйте, Анна! Заявка у нас, сегодня передадим её в компанию.', 1490],
    [leader.uid, 'Спасибо, жду.', 1485],
    [agent.uid, 'Готово: партнёр зарегистрирован. Войти можно на https://company.example/login', 40],
  ]);
  await storeThread(partner, [
    [partner.uid, 'Здравствуйте! Не вижу бонус за декабрь на внутреннем счёте.', 135],
    [partner.uid, 'Заказ был 28 декабря, на 120 баллов.', 133],
  ]);
  await storeThread(guest, [[guest.uid, 'Подскажите, регистрация платная? И можно ли из Казахстана?', 18]]);
  const settled = await storeThread(abroad, [
    [abroad.uid, 'Hello! Are the training videos available in English?', 4400],
    [agent.uid, 'Hello, Jonas! Yes: open Training, then the video channel.', 4380],
    [abroad.uid, 'Found them, thank you!', 4370],
  ]);
  await chatAt(settled).update({ resolution: { by: agent.uid, at: ago(4360), until: ago(4360) } });
  await refreshChat(settled);

  for (const [id, [title, text]] of Object.entries(REPLIES)) {
    await savedReplies()
      .doc(`sample-${id}`)
      .set({ title, text, updatedBy: agent.uid, updatedAt: Timestamp.now() });
  }
}
