import { expect, test } from '../harness';

/** Below the screen's edge, but near enough to be mounted. */
const OFF_SCREEN_ROW_INDEX = 13;

test.describe('under a Turkish locale', () => {
  test.use({ locale: 'tr-TR' });

  test('searching for link finds LINK', async ({ app, page }) => {
    await app.openAsNewUser();
    await app.navigate('Tabs', { screen: 'Markets' });

    await page.getByRole('textbox').fill('link');

    await expect(page.getByTestId('market-LINK')).toBeVisible();
    await expect(page.getByTestId('market-BTC')).toHaveCount(0);
  });
});

test('a starred coin is the only one in the watchlist', async ({ app, page }) => {
  await app.openAsNewUser();
  await app.navigate('Tabs', { screen: 'Markets' });

  await app.getButton('Add Ethereum to watchlist').click();
  await page.getByRole('tab', { name: 'Watchlist' }).click();

  await expect(page.getByTestId(/^market-/)).toHaveText([/Ethereum/]);
});

test('New listings starts with the latest coin', async ({ app, page, server }) => {
  const { items } = await server.request<{ items: { symbol: string; listedAt: string }[] }>(
    'GET',
    '/assets',
  );
  items.sort((first, second) => second.listedAt.localeCompare(first.listedAt));
  await app.openAsNewUser();
  await app.navigate('Tabs', { screen: 'Markets' });

  await page.getByRole('tab', { name: 'New listings' }).click();

  await expect(page.getByTestId(/^market-/).first()).toHaveAttribute(
    'data-testid',
    `market-${items[0]?.symbol}`,
  );
});

test('a row shows the current price when it is scrolled into view', async ({
  app,
  page,
  server,
}) => {
  const { items } = await server.request<{ items: { symbol: string }[] }>('GET', '/assets');
  const symbol = items[OFF_SCREEN_ROW_INDEX]?.symbol ?? '';
  const row = page.getByTestId(`market-${symbol}`);
  await server.setPrice(symbol, '11');
  await app.openAsNewUser();
  await app.navigate('Tabs', { screen: 'Markets' });
  await expect(row).toContainText('$11.00');
  await server.setPrice(symbol, '12');

  await row.evaluate((element) => element.scrollIntoView());

  await expect(row).toContainText('$12.00');
});
