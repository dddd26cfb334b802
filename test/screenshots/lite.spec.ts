import { expect, SEEDED_HOLDER, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { typeOnKeypad } from '../harness/liteOrder';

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

test('add cash', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.getButton('Add cash').click();
  await typeOnKeypad(app, '200');
  await app.captureScreenshots('add-cash');
  await app.getButton('Review').click();
  await captureWhenShown(app, 'You get', 'add-cash-review');
});
