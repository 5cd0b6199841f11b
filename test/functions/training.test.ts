import { FEED_PATH, MOST_PROJECTS, POSTS_PATH } from '@/domain/training/news';

import { db } from '../../functions/src/common/firebase';
import { makeAgent } from '../support/console';
import { allIn, emptyDatabase, makeServer, verdictOf } from './support/server';

const { call } = makeServer();
let agent;

beforeEach(async () => {
  await emptyDatabase();
  agent = await makeAgent();
});

describe('news', () => {
  const post = (id, more = {}) => ({
    id,
    title: 'Урок',
    text: 'Уже на канале',
    link: null,
    project: false,
    ...more,
  });
  const publish = (id, more = {}) => call('publishPost', agent, post(id, more));
  const storedFeed = async () => (await db().doc(FEED_PATH).get()).data();
  const feed = async () => {
    const { posts, hasOlder } = (await storedFeed()) ?? {};
    return { ids: posts.map(({ id }) => id), hasOlder };
  };
  const newest = (from, count) => Array.from({ length: count }, (_, index) => `p${from - index}`);

  test('guests get 20 posts, the pinned ones among them, through every change', async () => {
    await publish('pinned', { project: true });
    for (let number = 1; number <= 21; number += 1) await publish(`p${number}`);
    expect(await feed()).toEqual({ ids: ['pinned', ...newest(21, 19)], hasOlder: true });
    expect(JSON.stringify([await storedFeed(), await allIn(POSTS_PATH)])).not.toContain(agent.uid);

    await call('editPost', agent, post('pinned'));
    expect(await feed()).toEqual({ ids: newest(21, 20), hasOlder: true });
    await call('deletePost', agent, { id: 'p21' });
    expect(await feed()).toEqual({ ids: newest(20, 20), hasOlder: true });
    await call('deletePost', agent, { id: 'pinned' });
    expect(await feed()).toEqual({ ids: newest(20, 20), hasOlder: false });
  });

  test('posts published at once all reach the feed, each once', async () => {
    await Promise.all(['a', 'b', 'a'].map((id) => publish(id)));
    expect((await feed()).ids.sort()).toEqual(['a', 'b']);
  });

  test('an edit keeps the post’s place and time', async () => {
    await publish('one');
    const [{ sentAt }] = await allIn(POSTS_PATH);
    await call('editPost', agent, post('one', { title: 'Новый', link: 'video.example/1' }));
    expect(await allIn(POSTS_PATH)).toMatchObject([
      { title: 'Новый', link: 'https://video.example/1', sentAt, editedAt: expect.any(Number) },
    ]);
  });

  test('the id of a deleted post cannot be published or edited again', async () => {
    await publish('one');
    await call('deletePost', agent, { id: 'one' });
    await call('deletePost', agent, { id: 'one' });
    expect(await verdictOf(publish('one'))).toBe('idempotencyKeyConflict');
    expect(await verdictOf(call('editPost', agent, post('one')))).toBe('notFound');
    expect([await allIn(POSTS_PATH), (await feed()).ids]).toEqual([[], []]);
  });

  test('projects cannot crowd out the news', async () => {
    for (const id of newest(MOST_PROJECTS, MOST_PROJECTS)) await publish(id, { project: true });
    await expect(publish('more', { project: true })).rejects.toThrow('At most 5 projects');
    expect(await verdictOf(call('editPost', agent, post('p1', { project: true })))).toBe('accepted');
  });

  test.each([
    { title: ' ' },
    { text: 'я'.repeat(2001) },
    { link: 'http://video.example' },
    { project: 'yes' },
  ])('refuses a faulty post (%#)', async (fault) => {
    expect(await verdictOf(publish('one', fault))).toBe('invalidInput');
    expect(await allIn(POSTS_PATH)).toEqual([]);
  });
});

describe('links', () => {
  const labels = { label_ru: 'Имя', label_en: 'Name' };

  test.each([
    ['video', ' HTTPS://Video.example/Sever ', 'https://video.example/Sever'],
    ['tollFree', '8 (800) 555-35-35', '+78005553535'],
  ])('%s takes %j', async (key, typed, value) => {
    await call('saveLink', agent, { key, value: typed, ...labels, paid: true });
    expect(await allIn('links')).toEqual([{ id: key, key, value, ...labels }]);
    expect(await allIn('supportActions')).toMatchObject([{ agentUid: agent.uid, target: `links/${key}` }]);
  });

  test.each([
    [{ value: 'http://video.example' }, { value: 'urlNotHttps' }],
    [{ value: 'tel:+78005553535' }, { value: 'urlNotHttps' }],
    [{ key: 'tollFree', value: '8 800 555' }, { value: 'phoneShort' }],
    [{ key: 'tollFree' }, { value: 'phoneInvalid' }],
    [{ key: 'shop' }, { key: 'invalid' }],
    [{ label_en: '' }, { label_en: 'required' }],
  ])('refuses %j', async (fault, fields) => {
    const link = { key: 'video', value: 'https://video.example', ...labels, ...fault };
    await expect(call('saveLink', agent, link)).rejects.toMatchObject({ details: { fields } });
    expect(await allIn('links')).toEqual([]);
  });
});
