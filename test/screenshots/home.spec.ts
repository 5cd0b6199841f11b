import { expect } from '../support/phone';
import { tour } from './tour';

tour('home', async ({ open, shoot }) => {
  const phone = await open();
  const { page, button, text, t } = phone;
  const site = page.frameLocator('iframe');
  await expect(text(t('home.unofficial'))).toBeVisible();
  await shoot(phone, 'guest');

  await button(t('home.tiles.products.hint')).click();
  await expect(site.locator('.grid')).toBeVisible();
  await shoot(phone, 'sheet');
  await site.locator('[href="/products/tea"]').click();
  await site.locator('[href$="/order"]').click();
  await site.locator('[href^="intent:"]').click();
  await shoot(phone, 'sheet-other-app');
  await button(t('common.cancel')).click();
  await site.locator('nav [href="/help"]').click();
  for (const [host, fault] of [
    ['broken', 'server'],
    ['expired', 'certificate'],
  ] as const) {
    await site.locator(`[href*="${host}"]`).click();
    await expect(text(t(`web.failure.${fault}.title`))).toBeVisible();
    await shoot(phone, `sheet-${fault}`);
    await button(t('web.back')).click();
  }
  await button(t('common.close')).click();

  await button(t('home.tiles.tollFree.hint')).click();
  await shoot(phone, 'call-consent');
  await button(t('consent.agree.supportCall')).click();
  await button('Act as a device without it').click();
  await shoot(phone, 'call-unavailable');
  await button(t('common.close')).click();

  await phone.setOffline(true);
  await shoot(phone, 'offline');
  await button(t('home.tiles.login.hint')).click();
  await shoot(phone, 'sheet-offline');
});
