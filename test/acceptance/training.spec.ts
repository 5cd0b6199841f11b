import { db } from '../../functions/src/common/firebase';
import { freshSurname, makeAgent, scrollTo } from '../support/console';
import { openConsole } from '../support/consoleScreens';
import { expect, type Phone, test } from '../support/phone';
import { makeAccount } from '../support/samples';

const OLDEST_SAMPLE_POST = 'Урок 1. Знакомство с компанией';
const post = ({ page }: Phone, name: string) => page.getByRole('article', { name });

async function addressOpenedBy(phone: Phone, name: string) {
  const [opened] = await Promise.all([phone.context.waitForEvent('page'), phone.button(name).click()]);
  await opened.waitForURL(/example/);
  const address = opened.url();
  await opened.close();
  return address;
}

test('check 12: support posts news, and a partner sees it and cannot reply', async ({ openPhone }) => {
  const [agent, partner] = await Promise.all([
    openPhone({ account: await makeAgent() }),
    openPhone({ account: await makeAccount() }),
  ]);
  const title = `Школа ${freshSurname()}`;
  await partner.tab(/^Training, \d+ new/).click();
  await expect(partner.tab(/^Training$/)).toBeVisible();
  await partner.tab('Home').click();

  await openConsole(agent, 'news');
  await agent.button('New post').click();
  await agent.field('Title').fill(title);
  await agent.field('Text').fill('<b>Six</b> meetings');
  await agent.field('Link').fill('video.example/school');
  await agent.button('Preview').click();
  await expect(post(agent, title)).toContainText('Open video.example');
  await agent.button('Keep writing').click();
  await agent.button('Publish').click();

  await partner.tab('Training, 1 new').click();
  await expect(post(partner, title)).toContainText(/New.*<b>Six<\/b> meetings/);
  await expect(partner.page.getByRole('textbox')).toHaveCount(0);
  await expect(post(partner, title).getByRole('button')).toHaveText([/Open video\.example/]);

  await post(agent, title).getByRole('button', { name: 'Edit' }).click();
  await agent.page.getByRole('switch', { name: 'Team project' }).check();
  await agent.button('Save').click();
  await expect(post(partner, title)).toContainText('Team project');
  await partner.tab('Home').click();
  await partner.button(`Only in the app ${title}`).click();
  await expect(post(partner, title)).toContainText('edited');

  await post(agent, title).getByRole('button', { name: 'Delete' }).click();
  await agent.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(partner.text('This project has ended')).toBeVisible();
});

test('a guest’s feed ends in a prompt to sign in, offline too, and a partner’s goes on', async ({
  openPhone,
}) => {
  const [guest, partner] = await Promise.all([openPhone(), openPhone({ account: await makeAccount() })]);
  await expect.poll(async () => (await guest.stored('news'))?.feed?.posts.length).toBe(20);
  await guest.setOffline(true);
  await guest.page.reload();
  await guest.tab('Training').click();
  await scrollTo(guest, guest.button('Sign in'));
  await expect(post(guest, OLDEST_SAMPLE_POST)).toHaveCount(0);

  await partner.tab('Training').click();
  await scrollTo(partner, post(partner, OLDEST_SAMPLE_POST));
  expect((await partner.stored('news')).feed.posts).toHaveLength(20);
});

test('a link is tried before it is saved, and reaches an open app', async ({ openPhone }) => {
  const link = db().doc('links/photo');
  const before = (await link.get()).data() ?? {};
  const [agent, guest] = await Promise.all([openPhone({ account: await makeAgent() }), openPhone()]);
  await guest.tab('Training').click();
  await openConsole(agent, 'links');
  await agent.button('Finance').click();
  await agent.field('Address').fill('company.example/products');
  await agent.button('Try the link').click();
  await expect(agent.page.locator('iframe')).toHaveAttribute('src', /company\.example\/products$/);
  await agent.button('Close').click();
  await agent.button(/^Back$/).click();

  await agent.button('photo.example').click();
  await agent.field('Address').fill('http://photo.example/winter');
  await agent.button('Save').click();
  await expect(agent.text('The link must start with https://')).toBeVisible();

  await agent.field('Address').fill('photo.example/winter');
  await agent.field('Label in English').fill('Winter album');
  expect(await addressOpenedBy(agent, 'Try the link')).toMatch(/photo\.example\/winter$/);
  expect((await link.get()).data()).toEqual(before);
  try {
    await agent.button('Save').click();
    expect(await addressOpenedBy(guest, 'Winter album')).toMatch(/photo\.example\/winter$/);
  } finally {
    await link.set(before);
  }
});

test('"Ask support" opens the support chat', async ({ openPhone }) => {
  const { page, tab, button } = await openPhone();
  await tab('Training').click();
  await button('Ask support').click();
  await expect(page.getByRole('heading', { name: 'Support chat' })).toBeVisible();
});
