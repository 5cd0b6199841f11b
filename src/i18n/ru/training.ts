import type * as english from '../en/training';
import type { Translated } from '../translated';

export const training: Translated<typeof english.training> = {
  resources: {
    video: { title: 'Видеоканал', hint: 'Уроки на двух языках' },
    photo: { title: 'Фотоаккаунт', hint: 'Жизнь команды' },
    channel: { title: 'Закрытый канал', hint: 'Идеи для продвижения' },
  },
  ask: 'Спросить поддержку',
  feed: {
    title: 'Новости команды',
    empty: { title: 'Новостей пока нет', text: 'Здесь появятся анонсы новых видео и проектов команды.' },
    locked: {
      title: 'Архив новостей — для партнёров',
      text: 'Гостям видны последние {{most}} записей. Войдите, чтобы читать все.',
    },
    readOnly: 'Здесь пишет только поддержка',
    olderOffline: 'Для более ранних записей нужен интернет.',
  },
  post: {
    project: 'Проект команды',
    new: 'Новое',
    edited: 'изменено',
    open: 'Открыть {{host}}',
    more: 'Читать дальше',
    less: 'Свернуть',
  },
  projectGone: {
    title: 'Этот проект завершён',
    text: 'Другие новости команды — в разделе «Обучение».',
    action: 'К новостям',
  },
  news: {
    write: 'Новая запись',
    editing: 'Изменить запись',
    empty: {
      title: 'Записей пока нет',
      text: 'Расскажите о новом видео или проекте команды. Это увидят все, у кого есть приложение.',
    },
    title: 'Заголовок',
    text: 'Текст',
    length: '{{used}} из {{most}}',
    link: 'Ссылка (необязательно)',
    projectHint: 'Закрепим в «Обучении» и покажем на главной с пометкой «только в приложении»',
    preview: 'Предпросмотр',
    keepWriting: 'Вернуться к тексту',
    publish: 'Опубликовать',
    published: 'Запись опубликована',
    saved: 'Запись сохранена',
    deleteQuestion: { title: 'Удалить запись?', text: 'Запись «{{title}}» исчезнет из ленты у всех.' },
    deleted: 'Запись удалена',
    offline: 'Нет интернета. Текст сохранится как черновик.',
  },
  links: {
    intro: 'Изменения сразу появятся у всех, у кого открыто приложение.',
    places: { home: 'На главной', training: 'В «Обучении»' },
    address: 'Адрес',
    phone: 'Телефон',
    label_ru: 'Название на русском',
    label_en: 'Название на английском',
    try: 'Проверить ссылку',
    tryCall: 'Проверить номер',
    saved: 'Ссылка сохранена',
  },
};

export const trainingRefusals: typeof english.trainingRefusals = {
  tooManyProjects: 'Закрепить можно не больше {{most}} проектов. Сначала открепите один.',
};
