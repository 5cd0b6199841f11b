import { makeAgent, scrollTo } from '../support/console';
import { openConsole } from '../support/consoleScreens';
import { expect } from '../support/phone';
import { tour } from './tour';

tour('training', async ({ open, shoot, locale }) => {
  const guest = await open({ offline: true });
  const { t } = guest;
  await guest.tab(t('common.tabs.Training')).click();
  await guest.button(t('common.retry')).scrollIntoViewIfNeeded();
  await shoot(guest, '01-offline');
  await guest.setOffline(false);
  const pinned = guest.page.getByRole('article', { name: 'Марафон' });
  await expect(pinned).toBeVisible();
  await shoot(guest, '02-top');
  await pinned.evaluate((post) => post.scrollIntoView());
  await shoot(guest, '03-feed');
  await scrollTo(guest, guest.button(t('common.signIn')));
  await guest.button(t('common.signIn')).hover();
  await shoot(guest, '04-guest-end');
  await guest.tab(t('common.tabs.Home')).click();
  await guest.button('Марафон').click();
  await shoot(guest, '05-project');

  const noNews = JSON.stringify({ version: 1, state: { feed: { posts: [], hasOlder: false } } });
  const early = await open({
    offline: true,
    prepare: (fresh) => fresh.addInitScript((kept) => localStorage.setItem('zveno.news', kept), noNews),
  });
  await early.tab(t('common.tabs.Training')).click();
  await early.text(t('training.feed.empty.text')).scrollIntoViewIfNeeded();
  await shoot(early, '05-no-news');

  const agent = await open({ account: await makeAgent() });
  const { page, button, field, tab } = agent;
  await openConsole(agent, 'news');
  await expect(page.getByRole('article').first()).toBeVisible();
  await shoot(agent, '06-news');
  await button(t('training.news.write')).click();
  await field(t('training.news.title')).fill(locale === 'ru' ? 'Школа наставников' : 'School for mentors');
  await field(t('training.news.text')).fill(
    locale === 'ru'
      ? 'Шесть встреч о том, как помочь новичку в первый месяц.'
      : 'Six meetings on helping a newcomer through the first month.',
  );
  await field(t('training.news.link')).fill('video.example/sever');
  await page.getByRole('switch').check();
  await shoot(agent, '07-editor');
  await button(t('training.news.preview')).click();
  await shoot(agent, '08-preview');
  await button(t('training.news.keepWriting')).click();
  await button(t('common.back')).click();

  await tab(t('home.console.sections.links')).click();
  await shoot(agent, '09-links');
  await button(t('training.resources.video.title')).click();
  await field(t('training.links.address')).fill('http://video.example/sever');
  await button(t('training.links.try')).click();
  await shoot(agent, '10-link-refused');
  await button(t('common.back')).click();
  await button(t('home.tiles.tollFree.title')).click();
  await shoot(agent, '11-number');
});
