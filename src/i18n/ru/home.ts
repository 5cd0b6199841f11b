import type * as english from '../en/home';
import type { Translated } from '../translated';

export const home: Translated<typeof english.home> = {
  greeting: {
    morning: 'Доброе утро',
    afternoon: 'Добрый день',
    evening: 'Добрый вечер',
    night: 'Здравствуйте',
  },
  tagline: 'Всё нужное команде — под рукой',
  unofficial: 'Неофициальное приложение независимой партнёрской команды',
  tiles: {
    login: { title: 'Вход', hint: 'Сайт компании' },
    registration: { title: 'Регистрация', hint: 'Стать партнёром' },
    finance: { title: 'Финансы', hint: 'Внутренний счёт' },
    products: { title: 'Продукция', hint: 'Каталог и заказ' },
    tollFree: { title: 'Позвонить в поддержку', hint: 'Бесплатно по России' },
    chat: { title: 'Чат с поддержкой', hint: 'Задать вопрос' },
  },
  newReply: 'Новый ответ',
  pending: 'Заявка ждёт ответа',
  console: {
    title: 'Консоль поддержки',
    sections: { requests: 'Заявки', chats: 'Чаты', offices: 'Офисы', news: 'Новости', links: 'Ссылки' },
    hint: 'Заявки, чаты, новости и ссылки',
    clear: 'Никто не ждёт ответа',
  },
  onlyInApp: 'Только в приложении',
  call: {
    unavailable: 'Звонки недоступны на этом устройстве',
    unavailableText: 'Наберите номер с телефона или напишите нам.',
    copy: 'Скопировать номер',
    chat: 'Написать в поддержку',
  },
};
