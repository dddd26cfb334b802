import { expect, SEEDED_HOLDER, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { placeOrder, reviewOrder, typeOnKeypad } from '../harness/liteOrder';

test('home, markets and asset detail', async ({ app, page, context }) => {
  await app.openAs(SEEDED_HOLDER);
  await captureWhenShown(app, 'today', 'home');

  await app.navigate('Tabs', { screen: 'Markets' });
  await app.getButton('Add Tether to watchlist').click();
  await app.captureScreenshots('markets');
  await page.getByRole('tab', { name: 'New listings' }).click();
  await app.captureScreenshots('markets-new');
  await app.getField('Search coins').fill('nothing');
  await captureWhenShown(app, 'No coins found', 'markets-empty');

  await app.navigate('AssetDetail', { symbol: 'BTC' });
  await expect(page.getByRole('img', { name: 'Bitcoin price chart' })).toBeVisible();
  await app.captureScreenshots('asset-detail');

  await app.getButton('Back').click();
  await app.navigate('Tabs', { screen: 'Home' });
  await context.setOffline(true);
  await captureWhenShown(app, 'You’re offline', 'home-offline');
});

test('home without holdings', async ({ app }) => {
  await app.openAsNewUser();
  await captureWhenShown(app, 'Top movers', 'home-empty');
});

test('home before verification', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'none' });
  await captureWhenShown(app, 'Top movers', 'home-unverified');
  await app.getButton('Buy').click();
  await captureWhenShown(app, 'Verify now', 'buy-locked');
});

test('markets that failed to load', async ({ app, page }) => {
  await page.route('**/assets', (route) => route.fulfill({ status: 500 }));
  await app.openAsNewUser();
  await app.navigate('Tabs', { screen: 'Markets' });
  await captureWhenShown(app, 'Try again', 'markets-error');
});

test('buy', async ({ app, page }) => {
  await page.clock.install();
  await app.openAsNewUser({ card: 'succeeds' });
  await app.getButton('Buy').click();
  await typeOnKeypad(app, '100');
  await app.captureScreenshots('buy');

  await app.getButton('Review order').click();
  await captureWhenShown(app, 'Price held for', 'buy-quote');
  await page.clock.fastForward(11_000);
  await captureWhenShown(app, 'Refresh', 'buy-quote-expired');

  await app.getButton('Refresh').click();
  await app.getButton('Confirm').click();
  await captureWhenShown(app, 'You bought', 'receipt');
});

test('declined purchase', async ({ app }) => {
  await app.openAsNewUser({ card: 'declines' });
  await placeOrder(app, 'Buy', '100');
  await captureWhenShown(app, 'declined', 'receipt-failed');
});

test('pending purchase', async ({ app }) => {
  await app.openAsNewUser({ card: 'pending' });
  await placeOrder(app, 'Buy', '100');
  await captureWhenShown(app, 'Waiting for your bank', 'receipt-pending');
});

test('sell', async ({ app }) => {
  await app.openAsNewUser({ balances: { BTC: '0.1142' } });
  await reviewOrder(app, 'Sell', '250');
  await captureWhenShown(app, 'You receive', 'sell-quote');
});

test('add cash', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.getButton('Add cash').click();
  await typeOnKeypad(app, '200');
  await app.captureScreenshots('add-cash');
  await app.getButton('Review').click();
  await captureWhenShown(app, 'You get', 'add-cash-review');
});
