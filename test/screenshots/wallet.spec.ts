import { test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { failRequests, stallRequests } from '../harness/requestFaults';

const HOLDINGS = { BTC: '0.1142', ETH: '0.85', USDT: '1990.37', XRP: '0.2', USD: '250' };

test('wallet', async ({ app, page, context }) => {
  await app.openAsNewUser({ balances: HOLDINGS });
  await app.navigate('Tabs', { screen: 'Wallet' });
  await captureWhenShown(app, 'In Earn', 'wallet');
  await page.getByRole('tab', { name: 'Cash' }).click();
  await app.captureScreenshots('wallet-cash');
  await page.getByRole('tab', { name: 'Coins' }).click();
  await app.getButton(/^Tether 1,990/).click();
  await captureWhenShown(app, 'Earn USDT', 'wallet-holding');
  await app.getButton('Close').click({ position: { x: 10, y: 10 } });
  await context.setOffline(true);
  await captureWhenShown(app, 'You’re offline', 'wallet-offline');
});

test('wallet before verification', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'none' });
  await app.navigate('Tabs', { screen: 'Wallet' });
  await captureWhenShown(app, 'No coins yet', 'wallet-empty');
});

for (const [name, path, screenName, params] of [
  ['wallet', '/balances', 'Tabs', { screen: 'Wallet' }],
  ['earn', '/earn/products', 'Tabs', { screen: 'Earn' }],
  ['receive', '/deposit-addresses', 'Receive', {}],
  ['activity', '/activity', 'Activity', {}],
  ['recurring', '/recurring', 'Recurring', {}],
  ['protection-fund', '/protection-fund', 'ProtectionFund', {}],
] as const) {
  test(`${name} while loading`, async ({ app, page, server }) => {
    await stallRequests(page, `${server.url}${path}*`);
    await app.openAsNewUser();
    await app.navigate(screenName, params);
    await app.captureScreenshots(`${name}-loading`);
  });

  test(`${name} that failed to load`, async ({ app, page, server }) => {
    await failRequests(page, `${server.url}${path}*`);
    await app.openAsNewUser();
    await app.navigate(screenName, params);
    await captureWhenShown(app, 'Try again', `${name}-error`);
  });
}
