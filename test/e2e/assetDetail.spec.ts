import { expect, test } from '../harness';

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
  await expect(headline).toHaveText('$50,000.00');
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

test('another range shows the change over that period', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('AssetDetail', { symbol: 'ETH' });

  await app.getRadio('1W').click();

  await expect(app.getText(/%\) past week$/)).toBeVisible();
});
