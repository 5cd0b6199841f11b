import { Timestamp } from 'firebase-admin/firestore';

import { DAY, HOUR } from '@/domain/time';
import type { PostContent } from '@/domain/training/news';

import { changePost } from '../../functions/src/training/changePost';
import { sampleSettings } from '../settings';
import { sampleAccounts } from './accounts';

const { video, photo, channel } = sampleSettings.links;

const ANNOUNCEMENTS: PostContent[] = [
  {
    title: 'Эфир в четверг: отвечаем новичкам',
    text: 'В 19:00 по Москве разберём первый заказ, личный кабинет и бонусы. Вопросы присылайте заранее в чат поддержки.',
    link: video,
    project: false,
  },
  {
    title: 'Марафон «Быстрый старт»',
    text: 'Три недели, одно небольшое задание в день и наставник рядом.\n\nНеделя 1. Знакомимся с продукцией и делаем первый заказ.\nНеделя 2. Учимся рассказывать о себе и приглашать.\nНеделя 3. Проводим первые встречи вместе со спонсором.\n\nУчастие бесплатное. Задания выходят в закрытом канале каждое утро.',
    link: channel,
    project: true,
  },
  {
    title: 'Фото со встречи в Казани',
    text: 'Нас было больше ста человек из девяти городов. Ищите себя в альбоме!',
    link: photo,
    project: false,
  },
  {
    title: 'Поддержка работает и по субботам',
    text: 'Теперь мы отвечаем на звонки и сообщения в субботу с 10:00 до 16:00 по Москве.',
    link: null,
    project: false,
  },
];

/** With the announcements, these make more posts than a guest may see. */
const LESSONS = [
  'Знакомство с компанией',
  'Личный кабинет',
  'Первый заказ',
  'Как устроен каталог',
  'Внутренний счёт',
  'Личная история',
  'Список знакомых',
  'Приглашение на встречу',
  'Первая встреча',
  'Ответы на возражения',
  'Регистрация новичка',
  'Забота о клиенте',
  'Страница в соцсетях',
  'Короткие видео',
  'Командный чат',
  'План на месяц',
  'Работа в другом городе',
  'Партнёры в Европе',
  'Наставничество',
];

const lessonPosts = LESSONS.map((topic, index) => ({
  title: `Урок ${index + 1}. ${topic}`,
  text: 'Новый урок базового курса уже на видеоканале — на русском и английском. Задание — в описании под видео.',
  link: video,
  project: false,
}));

const BETWEEN_POSTS = 3 * DAY - HOUR;

export async function seedNews(): Promise<void> {
  for (const [index, post] of [...ANNOUNCEMENTS, ...[...lessonPosts].reverse()].entries()) {
    const sentAt = Timestamp.fromMillis(Date.now() - 2 * HOUR - index * BETWEEN_POSTS);
    await changePost(sampleSettings.team, {
      id: `sample-post-${index + 1}`,
      agentUid: sampleAccounts.agent.uid,
      action: 'published',
      fields: { ...post, sentAt, editedAt: null },
    });
  }
}
