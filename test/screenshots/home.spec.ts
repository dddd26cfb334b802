import { expect, SEEDED_HOLDER, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { typeOnKeypad } from '../harness/liteOrder';
import { failRequests, stallRequests } from '../harness/requestFaults';

test('home', async ({ app, context }) => {
  await app.openAs(SEEDED_HOLDER);
  await captureWhenShown(app, 'today', 'home');

  await app.getButton('Hide balance').click();
  await app.captureScreenshots('home-hidden');
  await app.getButton('Show balance').click();

  await context.setOffline(true);
  await captureWhenShown(app, 'You’re offline', 'home-offline');
});

test('home without holdings', async ({ app }) => {
  await app.openAsNewUser();
  await captureWhenShown(app, 'Top movers', 'home-empty');
});

test('home with a watchlist', async ({ app, server }) => {
  const user = await server.createUser({ balances: { BTC: '0.05' } });
  await server.request('PUT', '/watchlist/SOL', { user });
  await app.openAs(user);
  await app.getText(/^Watchlist$/).evaluate((element) => element.scrollIntoView());
  await app.captureScreenshots('home-watchlist');
});

test('home before verification', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'none' });
  await captureWhenShown(app, 'Top movers', 'home-unverified');
  await app.getButton('Buy').click();
  await captureWhenShown(app, 'Verify now', 'buy-locked');
});

test('home while loading', async ({ app, page }) => {
  await stallRequests(page, '**/balances');
  await app.openAsNewUser();
  await expect(app.getField('Loading').first()).toBeVisible();
  await app.captureScreenshots('home-loading');
});

test('home that failed to load', async ({ app, page }) => {
  await failRequests(page, '**/balances');
  await app.openAsNewUser();
  await captureWhenShown(app, 'Try again', 'home-error');
});

test('add cash', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.getButton('Add cash').click();
  await typeOnKeypad(app, '200');
  await app.captureScreenshots('add-cash');
  await app.getButton('Review').click();
  await captureWhenShown(app, 'You get', 'add-cash-review');
});
