import {
  collection,
  collectionGroup,
  documentId,
  getCountFromServer,
  getDocs,
  limit,
  limitToLast,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { FEED_PATH, POSTS_PATH } from '@/domain/training/news';

import { allowed, as, describeMatrix, EVERYONE, given } from './support/matrix';

const post = { title: 'Lesson', text: 'Out now', link: null, project: false, sentAt: 1, editedAt: null };

describeMatrix('the guests’ feed', {
  path: FEED_PATH,
  data: { posts: [post], hasOlder: false },
  update: { hasOlder: true },
  may: { get: EVERYONE },
});

describeMatrix('news posts', {
  path: `${POSTS_PATH}/one`,
  data: post,
  create: (actor) => ({ ...post, senderId: actor }),
  update: { text: 'Changed' },
  may: {
    get: ['partner', 'otherPartner', 'support', 'demoted'],
    list: ['partner', 'otherPartner', 'support', 'demoted'],
  },
});

describeMatrix('the record of support’s actions', {
  path: 'supportActions/one',
  data: { agentUid: 'support', action: 'rejected' },
  update: { agentUid: 'partner' },
  may: {},
});

test.each(['nobody', 'guest'] as const)('no query takes %s past the feed', async (actor) => {
  await given(
    Object.fromEntries(
      Array.from({ length: 25 }, (_, sentAt) => [`${POSTS_PATH}/p${sentAt}`, { ...post, sentAt }]),
    ),
  );
  const posts = collection(as(actor), POSTS_PATH);
  const attempts = [
    query(posts, orderBy('sentAt', 'desc'), limit(20)),
    query(posts, orderBy('sentAt', 'desc'), startAfter(5), limit(1)),
    query(posts, orderBy('sentAt', 'desc'), limitToLast(1)),
    query(posts, where(documentId(), '==', 'p0')),
    query(collectionGroup(as(actor), 'messages'), where('project', '==', false), limit(1)),
  ].map((attempt) => getDocs(attempt));
  expect(await Promise.all([...attempts, getCountFromServer(posts)].map(allowed))).not.toContain(true);
});
