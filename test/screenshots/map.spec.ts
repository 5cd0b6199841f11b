import { DAY } from '@/domain/time';

import { ageKeptList, exactButton, openMap, search } from '../support/map';
import { expect } from '../support/phone';
import { tour } from './tour';

tour('map', async ({ open, shoot, locale }) => {
  const phone = await open();
  const { page, button, text, tab, t } = phone;
  await openMap(phone);
  await shoot(phone, '1-overview');
  await button(t('map.nearest')).click();
  await search(phone, t('map.city.search'), locale === 'ru' ? 'киров' : 'kirov');
  await shoot(phone, '2-city');
  await search(phone, t('map.city.search'), 'Казань');
  await page.keyboard.press('Enter');
  await shoot(phone, '3-nearest');
  await button('Центр «Казань»').click();
  await button(t('map.showOnMap')).hover();
  await shoot(phone, '4-list-sheet');
  await button(t('map.showOnMap')).click();
  await expect(exactButton(phone, 'Центр «Казань»')).toBeVisible();
  await shoot(phone, '5-sheet');

  await button(t('map.openSearch')).click();
  await search(phone, t('map.search'), 'Атлантида');
  await shoot(phone, '6-no-match');
  await search(phone, t('map.search'), 'учебный класс');
  await button('Учебный класс').click();
  await button(t('map.showOnMap')).click();
  await button(t('common.close')).click();
  await exactButton(phone, t('map.count', { count: 2 })).click();
  await button('Учебный класс').hover();
  await shoot(phone, '7-one-point');

  await phone.setOffline(true);
  await ageKeptList(phone, 3 * DAY);
  await page.reload();
  await openMap(phone);
  await shoot(phone, '8-offline');
  await ageKeptList(phone, 8 * DAY);
  await page.reload();
  await tab(t('common.tabs.Map')).click();
  await expect(text(t('map.expired.title'))).toBeVisible();
  await shoot(phone, '9-expired');
});
