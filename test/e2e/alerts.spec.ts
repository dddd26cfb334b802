import type { Page } from '@playwright/test';
import { type AppPage, expect, test } from '../harness';

async function openBitcoinSheet(app: AppPage) {
  await app.navigate('AssetDetail', { symbol: 'BTC' });
  await app.getButton('Set an alert for Bitcoin').click();
  await expect(app.getText('Bitcoin is at $50,000.00')).toBeVisible();
}

async function setCustomAlert(app: AppPage, price: string) {
  await openBitcoinSheet(app);
  await app.getField('Your own price').fill(price);
  await app.getButton('Set alert').click();
}

async function setAlertAbove51000(app: AppPage) {
  await setCustomAlert(app, '51000');
  await expect(app.getText('Above $51,000')).toBeVisible();
}

function listShownTitles(page: Page): Promise<string[]> {
  return page.evaluate(() => window.sternaDevice.shownNotifications.map(({ title }) => title));
}

function getAlertSwitch(page: Page) {
  return page.getByRole('switch', { name: 'BTC above $51,000' });
}

test.beforeEach(async ({ app, server }) => {
  await server.setPrice('BTC', '50000');
  await app.openAsNewUser();
});

test('an alert above 51,000 sends one push at 51,001 and turns inactive', async ({
  app,
  page,
  server,
}) => {
  await setAlertAbove51000(app);

  for (const price of ['51001', '50000', '51002']) await server.setPrice('BTC', price);

  await expect(app.getText('Bitcoin is at $51,002.00')).toBeVisible();
  await expect(getAlertSwitch(page)).not.toBeChecked();
  expect(await listShownTitles(page)).toEqual(['Bitcoin rose above 51000 USD']);
});

test('one tap on a preset sets an alert', async ({ app }) => {
  await openBitcoinSheet(app);
  await app.getButton('Alert me at $47,500 (−5%)').click();

  await expect(app.getText('Below $47,500')).toBeVisible();
});

test('the current price is refused as a target', async ({ app }) => {
  await setCustomAlert(app, '50,000.00');

  await expect(app.getText('That’s the current price.')).toBeVisible();
});

test('switching on a passed target explains the refusal', async ({ app, page, server }) => {
  await setAlertAbove51000(app);
  await server.setPrice('BTC', '52000');
  await expect(getAlertSwitch(page)).not.toBeChecked();

  await getAlertSwitch(page).click();

  await expect(app.getText('BTC is already at or above that price.')).toBeVisible();
  await expect(getAlertSwitch(page)).not.toBeChecked();
});

test('an alert made from the list can be deleted there', async ({ app, page }) => {
  await app.getButton('Alerts').click();
  await app.getButton('New alert').click();
  await app.getRadio(/^Bitcoin BTC/).click();
  await app.getButton('Alert me at $55,000 (+10%)').click();
  await page.getByRole('dialog').getByLabel('Delete alert: BTC above $55,000').click();
  await app.getButton('Delete alert').click();

  await expect(app.getText('No alerts yet')).toBeVisible();
});

test('tapping a notification opens its screen', async ({ app, page }) => {
  await page.evaluate(() =>
    window.sternaDevice.emitPush({ id: '1', title: 'Up', body: '', data: { link: 'asset/ETH' } }),
  );
  await expect.poll(() => listShownTitles(page)).toEqual(['Up']);

  await page.evaluate(() => window.sternaDevice.tapNotification('1'));

  await expect(app.getButton('Set an alert for Ethereum')).toBeVisible();
});

test('an alert that fired while offline is shown after reconnecting', async ({
  app,
  page,
  context,
  server,
}) => {
  await setAlertAbove51000(app);
  await context.setOffline(true);
  await expect(app.getText('You’re offline')).toBeVisible();
  await server.setPrice('BTC', '51001');

  await context.setOffline(false);

  await expect.poll(() => listShownTitles(page)).toEqual(['Bitcoin rose above 51000 USD']);
});

test('with notifications denied the alert appears in Activity', async ({ app, page, server }) => {
  await app.setDevice({ notificationPermission: 'denied' });
  await setAlertAbove51000(app);
  await server.setPrice('BTC', '51001');

  await page.reload();
  await page.waitForFunction(() => window.sternaPreview?.isReady());
  await app.navigate('Activity');

  await expect(app.getText(/rose above \$51,000/)).toBeVisible();
});
