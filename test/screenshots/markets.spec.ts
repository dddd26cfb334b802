import { type AppPage, expect, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { failRequests, stallRequests } from '../harness/requestFaults';

async function openMarkets(app: AppPage, list = 'all'): Promise<void> {
  await app.openAsNewUser();
  await app.navigate('Tabs', { screen: 'Markets', params: { list } });
}

test('markets', async ({ app, page, context }) => {
  await openMarkets(app);
  await app.getButton('Add Tether to watchlist').click();
  await app.captureScreenshots('markets');

  await page.getByRole('tab', { name: 'New listings' }).click();
  await app.captureScreenshots('markets-new');

  await page.getByRole('tab', { name: 'Losers' }).click();
  await context.setOffline(true);
  await captureWhenShown(app, 'You’re offline', 'markets-offline');
});

test('markets with a search', async ({ app }) => {
  await openMarkets(app);
  await app.getField('Search coins').fill('sa');
  await captureWhenShown(app, 'SATS', 'markets-search');

  await app.getField('Search coins').fill('nothing');
  await captureWhenShown(app, 'No coins found', 'markets-empty');
});

test('markets with an empty watchlist', async ({ app }) => {
  await openMarkets(app, 'watchlist');
  await captureWhenShown(app, 'Your watchlist is empty', 'markets-watchlist-empty');
});

test('markets with stale prices', async ({ app, page }) => {
  await page.clock.install();
  await page.routeWebSocket(/\/ws$/, () => {
    // The stream stays silent.
  });
  await openMarkets(app);
  await expect(page.getByTestId('market-BTC')).toContainText('$');
  await stallRequests(page, '**/prices');
  await page.clock.fastForward(31_000);
  await expect(app.getField('Price is out of date').first()).toBeVisible();
  await app.captureScreenshots('markets-stale');
});

test('markets while loading', async ({ app, page }) => {
  await stallRequests(page, '**/assets');
  await openMarkets(app);
  await captureWhenShown(app, 'New listings', 'markets-loading');
});

test('markets that failed to load', async ({ app, page }) => {
  await failRequests(page, '**/assets');
  await openMarkets(app);
  await captureWhenShown(app, 'Try again', 'markets-error');
});
