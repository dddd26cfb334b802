import { expect, test } from '../harness';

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

test('scrubbing the chart moves the headline price until the finger lifts', async ({
  app,
  page,
  server,
}) => {
  await server.setPrice('BTC', '50000');
  await app.openAsNewUser();
  await app.navigate('AssetDetail', { symbol: 'BTC' });
  const headline = page.getByTestId('asset-price');

  await page.getByRole('img', { name: 'Bitcoin price chart' }).hover();
  await page.mouse.down();
  await page.mouse.move(60, 260, { steps: 5 });
  await expect(headline).not.toHaveText('$50,000.00');
  await page.mouse.up();

  await expect(headline).toHaveText('$50,000.00');
});

test('the asset detail shows the return on a purchase', async ({ app, server }) => {
  await server.setPrice('BTC', '50000');
  const user = await app.openAsNewUser({ card: 'succeeds' });
  const { id: quoteId } = await server.request<{ id: string }>('POST', '/quotes', {
    user,
    body: { side: 'buy', symbol: 'BTC', fiatAmount: '100', paymentMethodId: user.paymentMethodId },
  });
  await server.request('POST', '/orders', { user, body: { quoteId } });
  await server.setPrice('BTC', '100000');

  await app.navigate('AssetDetail', { symbol: 'BTC' });

  await expect(app.getText('+$98.00 (98.00%)')).toBeVisible();
});
