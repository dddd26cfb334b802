import { expect, test } from '../harness';
import { createSend } from '../harness/transferFlows';

test.describe('with a send that awaits its code', () => {
  test.beforeEach(async ({ app, server }) => {
    await server.setPrice('BTC', '60000');
    await createSend(server, await app.openAsNewUser({ balances: { BTC: '0.1' } }), '0.02');
    await app.navigate('Tabs', { screen: 'Wallet' });
  });

  test('the summary shows the locked value', async ({ page }) => {
    await expect(page.getByTestId('total-locked')).toContainText('$1,203.00');
  });

  test('the coin’s sheet shows the available and locked amounts', async ({ app, page }) => {
    await app.getButton(/^Bitcoin 0.1 BTC/).click();

    await expect(page.getByTestId('holding-available')).toContainText('0.07995 BTC');
    await expect(page.getByTestId('holding-locked')).toContainText('0.02005 BTC');
  });
});

test('a coin’s sheet leads to its Earn products', async ({ app }) => {
  await app.openAsNewUser({ balances: { USDT: '500' } });
  await app.navigate('Tabs', { screen: 'Wallet' });
  await app.getButton(/^Tether 500/).click();
  await app.getButton(/^Earn USDT Flexible/).click();

  await expect(app.getText('500 USDT available')).toBeVisible();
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
