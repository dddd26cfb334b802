import { expect, test } from '../harness';

const MUTED_COLOR = 'rgb(155, 163, 175)';
const RECONNECT_DEADLINE_MS = 5_000;

test.beforeEach(({ server }) => server.setPrice('BTC', '50000'));

test('an approved user without holdings is invited to buy', async ({ app }) => {
  await app.openAsNewUser();

  await expect(app.getButton('Buy your first crypto')).toBeVisible();
});

test('the total balance follows the price', async ({ app, page, server }) => {
  await app.openAsNewUser({ balances: { BTC: '0.5', USD: '100' } });
  await expect(page.getByTestId('total-balance')).toHaveText('$25,100.00');

  await server.setPrice('BTC', '52000');

  await expect(page.getByTestId('total-balance')).toHaveText('$26,100.00');
});

test('a starred coin is listed', async ({ app, page }) => {
  await app.openAsNewUser();
  await app.navigate('Tabs', { screen: 'Markets' });
  await app.getButton('Add Solana to watchlist').click();

  await app.navigate('Tabs', { screen: 'Home' });

  await expect(page.getByTestId('coins-watchlist')).toContainText('Solana');
});

test('hiding the balance also hides each holding', async ({ app, page }) => {
  await app.openAsNewUser({ balances: { BTC: '0.5' } });

  await app.getButton('Hide balance').click();

  await expect(page.getByTestId('total-balance')).toHaveText('••••••');
  await expect(page.getByTestId('holding-BTC')).not.toContainText(/0\.5 BTC|25,000/);
});

test('airplane mode greys cached prices, dates them and disables Buy', async ({
  app,
  page,
  context,
}) => {
  await app.openAsNewUser({ balances: { BTC: '1' } });
  await expect(page.getByTestId('total-balance')).toHaveText('$50,000.00');

  await context.setOffline(true);

  await expect(app.getText(/You’re offline\. Prices as of .*\d:\d\d/)).toBeVisible();
  await expect(page.getByTestId('total-balance')).toHaveText('$50,000.00');
  await expect(page.getByTestId('total-balance')).toHaveCSS('color', MUTED_COLOR);
  await expect(app.getButton('Buy')).toBeDisabled();
});

test('prices refresh within 5 s of reconnecting', async ({ app, page, context, server }) => {
  await app.openAsNewUser({ balances: { BTC: '1' } });
  await expect(page.getByTestId('total-balance')).toHaveText('$50,000.00');
  await context.setOffline(true);
  await expect(app.getButton('Buy')).toBeDisabled();
  await server.setPrice('BTC', '51000');

  await context.setOffline(false);

  await expect(page.getByTestId('total-balance')).toHaveText('$51,000.00', {
    timeout: RECONNECT_DEADLINE_MS,
  });
  await expect(app.getButton('Buy')).toBeEnabled();
});

test('airplane mode greys the cached price in Markets', async ({ app, page, context }) => {
  const price = page.getByTestId('market-BTC').getByText('$50,000.00');
  await app.openAsNewUser();
  await app.navigate('Tabs', { screen: 'Markets' });
  await expect(price).not.toHaveCSS('color', MUTED_COLOR);

  await context.setOffline(true);

  await expect(price).toHaveCSS('color', MUTED_COLOR);
});
