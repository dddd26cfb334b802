import { test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { placeOrder, reviewOrder, typeOnKeypad } from '../harness/liteOrder';

test('buy form', async ({ app, context }) => {
  await app.openAsNewUser({ card: 'succeeds', balances: { USD: '40' } });
  await app.getButton('Buy').click();
  await typeOnKeypad(app, '100');
  await app.captureScreenshots('buy');
  await app.getButton(/^Visa/).click();
  await captureWhenShown(app, 'Pay with', 'buy-funding');
  await app.getRadio(/^Cash balance/).click();
  await captureWhenShown(app, 'more than your cash', 'buy-above-cash');
  await context.setOffline(true);
  await captureWhenShown(app, 'You’re offline', 'buy-offline');
});

test('buy without a card', async ({ app }) => {
  await app.openAsNewUser();
  await app.getButton('Buy').click();
  await captureWhenShown(app, 'Add a card to continue', 'buy-no-card');
  await app.getButton(/^Bitcoin/).click();
  await captureWhenShown(app, 'Choose a coin', 'buy-coins');
});

test('quote', async ({ app, page }) => {
  await page.clock.install();
  await app.openAsNewUser({ card: 'succeeds' });
  await reviewOrder(app, 'Buy', '100');
  await captureWhenShown(app, 'Price held for', 'buy-quote');
  await page.clock.fastForward(11_000);
  await captureWhenShown(app, 'Refresh', 'buy-quote-expired');
});

for (const [card, text, name] of [
  ['succeeds', 'Make it a habit', 'receipt'],
  ['declines', 'declined', 'receipt-failed'],
  ['pending', 'Waiting for your bank', 'receipt-pending'],
] as const) {
  test(name, async ({ app }) => {
    await app.openAsNewUser({ card });
    await placeOrder(app, 'Buy', '100');
    await captureWhenShown(app, text, name);
  });
}

test('sell', async ({ app }) => {
  await app.openAsNewUser({ balances: { BTC: '0.1142' } });
  await app.getButton('Sell').click();
  await app.getButton('25%').click();
  await app.captureScreenshots('sell');
  await app.getButton('Review order').click();
  await captureWhenShown(app, 'You receive', 'sell-quote');
});

test('sell without coins', async ({ app }) => {
  await app.openAsNewUser();
  await app.getButton('Sell').click();
  await captureWhenShown(app, 'no coins to sell', 'sell-empty');
});
