import { test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { createDeposit, pauseBitcoinNetwork } from '../harness/transferFlows';

test('receive', async ({ app, server }) => {
  const user = await app.openAsNewUser();
  await app.navigate('Receive');
  await captureWhenShown(app, 'Send only BTC', 'receive');
  await (await createDeposit(server, user, '0.25'))(2);
  await captureWhenShown(app, '2 of 3 confirmations', 'receive-incoming');
  await app.getButton(/^Receiving/).click();
  await captureWhenShown(app, 'Transaction ID', 'deposit-status');
});

test('receive with a tag', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Receive', { symbol: 'XRP' });
  await captureWhenShown(app, 'Destination tag', 'receive-tag');
});

test('receive on one of several networks', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Receive', { symbol: 'USDT' });
  await captureWhenShown(app, 'to see your address', 'receive-no-network');
  await app.getButton(/^Choose a network/).click();
  await captureWhenShown(app, 'Use the same network', 'receive-networks');
});

test('receive on a paused network', async ({ app, page }) => {
  await pauseBitcoinNetwork(page);
  await app.openAsNewUser();
  await app.navigate('Receive');
  await captureWhenShown(app, 'deposits are paused', 'receive-paused');
});
