import { expect, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { placeLimitBuy, selectOrderType, switchToPro } from '../harness/tradeFlows';

test.use({ serverFlags: ['--no-rate-limit'] });

test('trade', async ({ app, page }) => {
  test.slow();
  await app.openAsNewUser({ balances: { USD: '5000', BTC: '0.1142' } });
  await switchToPro(app);
  await placeLimitBuy(app, '40000', '0.02');
  await expect(app.getText('Order placed')).toBeVisible();
  await app.getButton(/^Bid/).nth(6).click();
  await app.getButton('25%').click();
  await expect(app.getText('Order placed')).toBeHidden();
  await app.captureScreenshots('trade');

  await page.mouse.move(100, 160);
  await page.mouse.down();
  await expect(app.getText('Volume')).toBeVisible();
  await app.captureScreenshots('trade-crosshair');
  await page.mouse.up();

  await selectOrderType(app, 'Market');
  await app.getButton('Buy BTC').click();
  await expect(app.getText(/^Bought/)).toBeVisible();
  await app.getText(/^History$/).click();
  await app.getButton(/^Buy 0/).click();
  await expect(app.getText(/^Taker fee/).first()).toBeVisible();
  await app.captureScreenshots('trade-order');
});

test('trade in a coin with a small price', async ({ app }) => {
  test.slow();
  await app.openAsNewUser({ balances: { USD: '50' } });
  await switchToPro(app);
  await app.getButton('Market: BTC/USD').click();
  await app.getField('Search coins').fill('pepe');
  await app.getRadio(/PEPE\/USD/).click();
  await expect(app.getField('Choose a market')).toBeHidden();
  await selectOrderType(app, 'Stop-limit');
  await app.getButton('Max').click();
  await app.getButton('Buy PEPE').click();
  await app.captureScreenshots('trade-stop-limit');

  await app.getText(/^Trades$/).click();
  await app.getText(/^Time$/).evaluate((element) => element.scrollIntoView());
  await app.captureScreenshots('trade-trades');
});

test('trade before verification', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'none' });
  await switchToPro(app);
  await captureWhenShown(app, 'Verify your identity', 'trade-unverified');
});

test('trade while offline', async ({ app, context }) => {
  await app.openAsNewUser({ balances: { USD: '5000' } });
  await switchToPro(app);
  await expect(app.getButton(/^Bid/).first()).toBeVisible();
  await context.setOffline(true);
  await captureWhenShown(app, 'You’re offline', 'trade-offline');
});

test('trade in a halted market', async ({ app, server }) => {
  const admin = await server.createUser({ role: 'admin' });
  await app.openAsNewUser({ balances: { USD: '5000' } });
  await switchToPro(app);
  await server.request('POST', '/admin/assets/BTC/halt', { user: admin });
  await captureWhenShown(app, 'is paused', 'trade-halted');
  await server.request('POST', '/admin/assets/BTC/resume', { user: admin });
});
