import type * as english from '../en/chat';
import type { Translated } from '../translated';

export const chat: Translated<typeof english.chat> = {
  message: 'Сообщение',
  send: 'Отправить',
  counter: '{{length}} / {{most}}',
  tooLong_one: 'Сократите на {{count}} символ',
  tooLong_few: 'Сократите на {{count}} символа',
  tooLong_many: 'Сократите на {{count}} символов',
  tooLong_other: 'Сократите на {{count}} символа',
  mark: { sending: 'Отправляется', sent: 'Отправлено', read: 'Прочитано', failed: 'Не отправлено' },
  offline: 'Нет сети. Сообщения отправятся, когда она появится.',
  historyOffline: 'Прежние сообщения загрузятся, когда появится связь.',
  historyFailed: 'Не удалось загрузить переписку',
  unread: 'Новые сообщения',
  toNewest: 'К последнему сообщению',
  actionsHint: 'Открывает действия с сообщением',
  copyText: 'Скопировать текст',
  openLink: 'Открыть ссылку',
  ownPreview: 'Вы: {{text}}',
  preview: '{{name}}: {{text}}',
  failedToast: 'Сообщение не отправлено. Откройте чат, чтобы повторить.',
  discard: { title: 'Удалить сообщение?', text: 'Оно не отправлено, и его текст пропадёт.' },
  support: {
    title: 'Чат с поддержкой',
    name: 'Поддержка',
    agent: '{{name}} · Поддержка',
    consentGiven: 'Согласие дано {{date}}',
    viewConsent: 'Открыть',
    empty: {
      title: 'Чем помочь?',
      text: 'Спросите о регистрации, заказах или приложении. Поддержка команды ответит прямо здесь.',
    },
  },
  inbox: {
    filter: 'Какие чаты показывать',
    open: 'Открытые',
    resolved: 'Решённые',
    guest: 'Гость',
    partner: 'Партнёр',
    unnamed: '{{role}} {{tag}}',
    status: { waiting: 'Ждёт ответа', answered: 'Есть ответ', resolved: 'Вопрос решён' },
    requests: 'Заявки',
    resolve: 'Решено',
    reopen: 'Возобновить',
    replyFailed: 'Ваш ответ не отправлен.',
    openChat: 'Открыть чат',
    resolvedToast: 'Вопрос решён. Новое сообщение снова откроет чат.',
    reopenedToast: 'Чат снова открыт',
    empty: {
      open: {
        title: 'Открытых чатов нет',
        text: 'Здесь появятся новые вопросы. Сверху — те, кто ждёт дольше всех.',
      },
      resolved: {
        title: 'Решённых пока нет',
        text: 'Когда вопрос закрыт, нажмите в чате «Решено», и он переместится сюда.',
      },
    },
    gone: {
      title: 'Этого чата больше нет',
      text: 'Человек удалил переписку или вошёл в аккаунт, и она перенесена в чат аккаунта.',
    },
  },
  replies: {
    title: 'Готовые ответы',
    add: 'Новый ответ',
    edit: 'Изменить ответ',
    editNamed: 'Изменить «{{title}}»',
    search: 'Найти ответ',
    name: 'Короткое название',
    text: 'Текст ответа',
    saved: 'Ответ сохранён',
    deleted: 'Ответ удалён',
    noMatch: 'Попробуйте другое слово из названия или текста.',
    empty: {
      title: 'Готовых ответов пока нет',
      text: 'Сохраните то, что отвечаете часто. Ответы общие для всей поддержки.',
    },
    remove: { title: 'Удалить ответ?', text: 'Ответ «{{title}}» пропадёт у всех сотрудников поддержки.' },
  },
};

export const chatRefusals: typeof english.chatRefusals = {
  chatConsentMissing: 'Нужно снова дать согласие. После этого повторите отправку.',
  threadHasNewMessage: 'Только что пришло новое сообщение. Сначала прочитайте его.',
  tooManyReplies: 'Готовых ответов может быть не больше {{most}}. Сначала удалите один из них.',
};
