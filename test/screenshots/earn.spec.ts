import { test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { typeOnKeypad } from '../harness/liteOrder';
import { DAY_SECONDS, subscribeToUsdt } from '../harness/savings';

test('Earn with positions', async ({ app, server }) => {
  const user = await server.createUser({ balances: { USDT: '3000' } });
  await subscribeToUsdt(server, user, { type: 'flexible', amount: '1000' });
  await subscribeToUsdt(server, user, { type: 'locked', amount: '1500' });
  await server.advanceClock(12.5 * DAY_SECONDS);
  await app.openAs(user);

  await app.navigate('Tabs', { screen: 'Earn' });
  await captureWhenShown(app, 'Earning now', 'earn');
  await app.getButton('Redeem 1,000 USDT').click();
  await captureWhenShown(app, 'in this position', 'earn-redeem');
  await app.getField('Amount').fill('400');
  await app.getButton('Confirm').click();
  await captureWhenShown(app, 'arrives in your wallet by', 'earn-redeeming');
});

test('a first subscription', async ({ app }) => {
  await app.openAsNewUser({ balances: { USDT: '3000' } });
  await app.navigate('Tabs', { screen: 'Earn' });
  await captureWhenShown(app, 'Earn up to', 'earn-intro');
  await app.getButton(/^USDT 30 days/).click();
  await typeOnKeypad(app, '1000');
  await app.captureScreenshots('earn-subscribe');
  await app.getButton('Review').click();
  await captureWhenShown(app, 'Unlocks', 'earn-review');
  await app.getButton('Start earning').click();
  await captureWhenShown(app, 'You’re earning', 'earn-receipt');
});

test('Earn before verification', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'none' });
  await app.navigate('Tabs', { screen: 'Earn' });
  await captureWhenShown(app, 'Earn up to', 'earn-locked');
});
