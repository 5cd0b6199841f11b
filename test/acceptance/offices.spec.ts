import { randomUUID } from 'node:crypto';

import { sampleOffice } from '../../dev/seed/offices';
import { requestDocument } from '../../dev/seed/requests';
import { db } from '../../functions/src/common/firebase';
import { makeAgent, scrollTo } from '../support/console';
import { openConsole } from '../support/consoleScreens';
import { documentsWith } from '../support/database';
import {
  dropCentre,
  exactButton,
  fillPlace,
  lonelyPoint,
  makeCentre,
  movePin,
  openList,
  placePinAt,
  search,
  uniqueName,
} from '../support/map';
import { expect, type Phone, test } from '../support/phone';
import { agreeAndSubmit } from '../support/registration';
import { makeAccount } from '../support/samples';

async function suggestOffice(uid: string = randomUUID()) {
  const office = { name: uniqueName('Офис'), ...lonelyPoint() };
  await db()
    .collection('officeSubmissions')
    .add(sampleOffice(uid, 0, office));
  return office;
}

async function review(agent: Phone, name: string) {
  await openConsole(agent, 'offices');
  await agent.page.getByRole('group', { name }).getByRole('button', { name: 'Review' }).click();
}

const inDialog = ({ page }: Phone, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test('check 9: an address that cannot be geocoded takes a manual pin, and only its submitter sees the pending office', async ({
  openPhone,
}) => {
  const name = uniqueName('Офис');
  const phone = await openPhone();
  const { page, button, text } = phone;
  await openList(phone);
  await button('Add office').click();
  await fillPlace(phone, name, 'За рекой, второй дом от моста');
  await expect(exactButton(phone, 'Submit')).toBeDisabled();
  await agreeAndSubmit(phone);
  await expect(text(/could not find this address/)).toBeVisible();
  await expect(button('Confirm the pin')).toBeDisabled();
  await search(phone, 'Town or coordinates', 'Норильск');
  await expect(button('Confirm the pin')).toBeDisabled();
  await movePin(phone);
  await button('Confirm the pin').click();
  await agreeAndSubmit(phone);

  await button('Show on the map').click();
  await expect(page.getByRole('dialog', { name })).toContainText('Pending');
  await expect(exactButton(phone, name)).toBeVisible();
  expect(await documentsWith('officeSubmissions', 'name', name)).toMatchObject([
    {
      status: 'pending',
      countryCode: 'RU',
      lat: expect.closeTo(69.35, 1),
      lng: expect.closeTo(88.2, 1),
      consentAt: expect.any(Number),
    },
  ]);
  const stranger = await openPhone({ account: await makeAccount() });
  await openList(stranger, name);
  await expect(stranger.text('Nothing found')).toBeVisible();

  await openList(phone, name);
  await expect(button(name)).toContainText('Pending');
  await button('By city').click();
  await button(/^Moscow/).click();
  await expect(text('Nothing found')).toBeVisible();
  await button('Stop sorting by distance').click();
  await button(name).click();
  await button('My Requests').click();
  await button('Withdraw').click();
  await inDialog(phone, 'Withdraw').click();
  await expect(page.getByRole('group', { name })).toContainText('Withdrawn');
  await button('Back').click();
  await expect(text('Nothing found')).toBeVisible();
});

test('the form is kept as a draft with its pin, and a new address takes a new pin, offline too', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page, button, field } = phone;
  await openList(phone);
  await button('Add office').click();
  await fillPlace(phone, 'Офис у вокзала', 'г. Казань, ул. Баумана, 44');
  await agreeAndSubmit(phone);
  await expect(phone.text(/only the area/)).toBeVisible();
  await placePinAt(phone, { lat: 55.79, lng: 49.11 });

  await page.reload();
  await phone.tab('Map').click();
  await button('Add office').click();
  await expect(field('Name')).toHaveValue('Офис у вокзала');
  await expect(button('Place on the map')).toContainText('55.790000, 49.110000');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await field('Address').fill('Самара, ул. Мира, 1');
  await expect(button('Place on the map')).toContainText('Set the pin');

  await phone.setOffline(true);
  await button('Place on the map').click();
  await movePin(phone);
  await button('Confirm the pin').click();
  await expect(button('Place on the map')).toContainText(/53\.\d+, 50\.\d+/);
});

test('check 10: support corrects and approves an office, and it appears on everyone’s map', async ({
  openPhone,
}) => {
  const office = await suggestOffice();
  const neighbour = await makeCentre({ lat: office.lat + 0.009, lng: office.lng });
  const guest = await openPhone();
  await openList(guest, office.name);
  await expect(guest.text('Nothing found')).toBeVisible();

  const agent = await openPhone({ account: await makeAgent() });
  await review(agent, office.name);
  await expect(agent.page.getByRole('group', { name: 'Centres within 2 km' })).toContainText(
    `1.0 km${neighbour.name}`,
  );
  await agent.button('Edit').click();
  await agent.field('Opening hours').fill('Ежедневно 10–19');
  await agent.button('Save').click();
  await agent.button('Approve').click();
  await inDialog(agent, 'Approve').click();
  await expect(agent.page.getByRole('group', { name: office.name })).toContainText('Approved');

  await guest.button(office.name).click();
  await guest.button('Show on the map').click();
  await expect(exactButton(guest, office.name)).toBeVisible();
  await expect(guest.page.getByRole('dialog', { name: office.name })).toContainText('Ежедневно 10–19');
  const [centre] = await documentsWith('centres', 'name', office.name);
  await Promise.all([String(centre.id), neighbour.id].map(dropCentre));
});

test('a rejection’s note reaches the submitter in My Requests', async ({ openPhone }) => {
  const account = await makeAccount();
  const { name } = await suggestOffice(account.uid);
  const partner = await openPhone({ account });
  await partner.tab('Profile').click();
  await partner.button('My Requests').click();
  const agent = await openPhone({ account: await makeAgent() });
  await review(agent, name);
  await agent.button('Reject').click();
  await agent.button('Already there').click();
  await inDialog(agent, 'Reject').click();
  await expect(partner.page.getByRole('group', { name })).toContainText(/Rejected.*already on the map/);
});

test('support adds, edits and removes a regional centre', async ({ openPhone }) => {
  const name = uniqueName('Zentrum');
  const agent = await openPhone({ account: await makeAgent() });
  const { page, button, field } = agent;
  const stored = () => documentsWith('centres', 'name', name);
  await openConsole(agent, 'offices');
  await page.getByRole('radio', { name: 'All centres' }).click();
  await button('Add a centre').click();
  await fillPlace(agent, name, 'Musterstraße 1, Berlin');
  await button('Save').click();
  await placePinAt(agent, { lat: 52.5, lng: 13.4 });
  await button('Save').click();

  await search(agent, 'Name or address', name);
  await button(name).click();
  await field('Phone').fill('030 23125000');
  await button('Save').click();
  await expect
    .poll(stored)
    .toMatchObject([{ type: 'regional', countryCode: 'DE', lat: 52.5, lng: 13.4, phone: '+493023125000' }]);
  await button(name).click();
  await button('Remove from the map').click();
  await expect(page.getByRole('dialog')).toContainText(`${name} will disappear`);
  await inDialog(agent, 'Remove').click();
  await expect(agent.text('Nothing found')).toBeVisible();
  expect(await stored()).toEqual([]);
});

test('My Requests lists requests and offices together, newest first, past its first page', async ({
  openPhone,
}) => {
  const account = await makeAccount();
  const closed = (hoursAgo: number) => ({
    submittedBy: account.uid,
    status: 'withdrawn' as const,
    note: `Note ${hoursAgo}`,
  });
  const store = (hoursAgo: number) =>
    hoursAgo % 10 === 1
      ? db()
          .collection('registrationRequests')
          .add(
            requestDocument({
              applicantName: 'Мария Соколова',
              phone: account.phone,
              hoursAgo,
              ...closed(hoursAgo),
            }),
          )
      : db()
          .collection('officeSubmissions')
          .add(sampleOffice(account.uid, hoursAgo, closed(hoursAgo)));
  await Promise.all(Array.from({ length: 25 }, (_, hoursAgo) => store(hoursAgo)));
  const phone = await openPhone({ account });
  await phone.tab('Profile').click();
  await phone.button('My Requests').click();
  const top = async (note: number) => (await phone.text(`Note ${note}`).boundingBox()).y;
  await expect
    .poll(async () => (await top(0)) < (await top(1)) && (await top(1)) < (await top(2)))
    .toBe(true);
  await scrollTo(phone, phone.text('Note 24'));
  await expect(phone.text('Note 24')).toBeVisible();
});
