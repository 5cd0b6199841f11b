import type { TrainingRefusal } from '@/domain/training/contracts';

export const training = {
  resources: {
    video: { title: 'Video channel', hint: 'Lessons in Russian and English' },
    photo: { title: 'Photo account', hint: 'The team’s events and results' },
    channel: { title: 'Closed channel', hint: 'New ways to promote the products' },
  },
  ask: 'Ask support',
  feed: {
    title: 'Info feed',
    empty: { title: 'No news yet', text: 'New videos and team projects are announced here.' },
    locked: {
      title: 'Earlier posts are for partners',
      text: 'Guests see the last {{most}} posts. Sign in to read them all.',
    },
    readOnly: 'Only support posts here',
    olderOffline: 'Earlier posts need a connection.',
  },
  post: {
    project: 'Team project',
    new: 'New',
    edited: 'edited',
    open: 'Open {{host}}',
    more: 'Read more',
    less: 'Show less',
  },
  projectGone: {
    title: 'This project has ended',
    text: 'The team’s other news is in Training.',
    action: 'Open Training',
  },
  news: {
    write: 'New post',
    editing: 'Edit the post',
    empty: {
      title: 'No posts yet',
      text: 'Announce a new video or a team project. Everyone with the app sees it.',
    },
    title: 'Title',
    text: 'Text',
    length: '{{used}} of {{most}}',
    link: 'Link (optional)',
    projectHint: 'Pinned in Training, and shown on Home as “only in the app”',
    preview: 'Preview',
    keepWriting: 'Keep writing',
    publish: 'Publish',
    published: 'Post published',
    saved: 'Post saved',
    deleteQuestion: { title: 'Delete this post?', text: '“{{title}}” will be removed from everyone’s feed.' },
    deleted: 'Post deleted',
    offline: 'You are offline. What you type is kept as a draft.',
  },
  links: {
    intro: 'A change reaches every open app at once.',
    places: { home: 'On Home', training: 'In Training' },
    address: 'Address',
    phone: 'Phone',
    label_ru: 'Label in Russian',
    label_en: 'Label in English',
    try: 'Try the link',
    tryCall: 'Try the number',
    saved: 'Link saved',
  },
};

export const trainingRefusals: Record<TrainingRefusal, string> = {
  tooManyProjects: 'At most {{most}} projects can be pinned. Unpin one first.',
};
