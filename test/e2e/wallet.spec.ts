import { expect, test } from '../harness';
import { BITCOIN_ADDRESS } from '../harness/transferFlows';

test('a locked amount is shown in total and per coin', async ({ app, page, server }) => {
  await server.setPrice('BTC', '60000');
  const user = await app.openAsNewUser({ balances: { BTC: '0.1' } });
  const body = { symbol: 'BTC', network: 'bitcoin', address: BITCOIN_ADDRESS, amount: '0.02' };
  await server.request('POST', '/transfers', { body, user });
  await app.navigate('Tabs', { screen: 'Wallet' });
  await expect(page.getByTestId('total-locked')).toContainText('$1,203.00');

  await app.getButton(/^Bitcoin 0.1 BTC/).click();
  await expect(page.getByTestId('holding-available')).toContainText('0.07995 BTC');
  await expect(page.getByTestId('holding-locked')).toContainText('0.02005 BTC');
});

test('small balances can be hidden', async ({ app }) => {
  await app.openAsNewUser({ balances: { BTC: '0.1', USDT: '0.4' } });
  await app.navigate('Tabs', { screen: 'Wallet' });
  await expect(app.getButton(/^Tether/)).toBeVisible();

  await app.getField('Hide small balances').click();
  await expect(app.getButton(/^Tether/)).toHaveCount(0);
  await expect(app.getButton(/^Bitcoin 0.1 BTC/)).toBeVisible();
});

test('cash is shown without the cent that cannot be spent', async ({ app, page }) => {
  await app.openAsNewUser({ balances: { USD: '25.009' } });
  await app.navigate('Tabs', { screen: 'Wallet' });
  await page.getByRole('tab', { name: 'Cash' }).click();

  await expect(page.getByTestId('total-available')).toContainText('$25.00');
  await expect(app.getText('$25.01')).toHaveCount(0);
});

test('a fraction of a cent cannot be cashed out', async ({ app, page }) => {
  await app.openAsNewUser({ balances: { USD: '0.009' } });
  await app.navigate('Tabs', { screen: 'Wallet' });
  await page.getByRole('tab', { name: 'Cash' }).click();

  await expect(app.getButton('Cash out')).toBeDisabled();
});
