import { expect, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { failRequests, stallRequests } from '../harness/requestFaults';
import { placeLimitBuy, selectOrderType, switchToPro } from '../harness/tradeFlows';

test.use({ isSimulatorEnabled: true });

test('trade', async ({ app, page }) => {
  test.slow();
  await app.openAsNewUser({ balances: { USD: '5000', BTC: '0.1142' } });
  await switchToPro(app);
  await placeLimitBuy(app, '40000', '0.02');
  await expect(app.getText('Order placed')).toBeVisible();
  await app.getButton(/^Bid/).nth(3).click();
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
  await expect(app.getText(/^Bought/)).toBeHidden();
  await app.getText(/^History$/).click();
  await app.captureScreenshots('trade-history');
  await app.getButton(/^Buy 0/).click();
  await expect(app.getText(/^Taker fee/).first()).toBeVisible();
  await app.captureScreenshots('trade-order');
});

test('trade sheets of the form', async ({ app }) => {
  test.slow();
  await app.openAsNewUser({ balances: { USD: '5000' } });
  await switchToPro(app);

  await app.getButton(/Full book$/).click();
  await captureWhenShown(app, 'Spread', 'trade-book');
  await app.getButton(/^Ask/).last().click();

  await app.getButton(/^Order type/).click();
  await captureWhenShown(app, 'Trades at your price', 'trade-order-type');
  await app.getRadio(/^Limit/).click();

  await app.getButton(/^Time in force/).click();
  await captureWhenShown(app, 'Fill or kill', 'trade-time-in-force');
  await app.getRadio(/^Good till cancelled/).click();

  await app.getField('Limit price').fill('90000');
  await app.getField('Amount in BTC').fill('0.01');
  await app.getButton('Buy BTC').click();
  await captureWhenShown(app, 'Buy above the market?', 'trade-unusual-price');
});

test('trade sheets of an open order', async ({ app }) => {
  await app.openAsNewUser({ balances: { USD: '5000' } });
  await switchToPro(app);
  await placeLimitBuy(app, '40000', '0.02');
  await expect(app.getText('Order placed')).toBeHidden();

  await app.getButton('Cancel all').click();
  await captureWhenShown(app, 'Cancel all open orders?', 'trade-cancel-all');
  await app.getButton('Keep them').click();

  await app.getButton(/^Buy 0.02 BTC/).click();
  await captureWhenShown(app, 'Good till cancelled', 'trade-open-order');
});

test('trade while a sell is submitted', async ({ app, page }) => {
  await app.openAsNewUser({ balances: { BTC: '0.1142' } });
  await switchToPro(app);
  await app.getRadio('Sell').click();
  await selectOrderType(app, 'Market');
  await app.getButton('50%').click();
  await stallRequests(page, '**/orders');
  await app.getButton('Sell BTC').click();
  await app.captureScreenshots('trade-submitting');
});

test('trade without cash', async ({ app }) => {
  await app.openAsNewUser();
  await switchToPro(app);
  await app.getButton('Max').click();
  await captureWhenShown(app, 'You don’t have enough USD', 'trade-no-cash');
});

test('trade while the chart and the book load', async ({ app, page }) => {
  await stallRequests(page, /\/markets\/BTC\/(candles|book)/);
  await app.openAsNewUser({ balances: { USD: '5000' } });
  await switchToPro(app);
  await app.captureScreenshots('trade-loading');
});

test('trade that failed to load', async ({ app, page }) => {
  await failRequests(page, '**/markets/BTC');
  await app.openAsNewUser();
  await app.getRadio('Pro').click();
  await captureWhenShown(app, 'Try again', 'trade-error');
});

test('trade in a coin with a small price', async ({ app }) => {
  test.slow();
  await app.openAsNewUser({ balances: { USD: '50' } });
  await switchToPro(app);
  await app.getButton('Market: BTC/USD').click();
  await captureWhenShown(app, 'ETH/USD', 'trade-markets');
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
