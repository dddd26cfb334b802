import { test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { placeOrder, typeOnKeypad } from '../harness/liteOrder';
import {
  advanceThroughThreeAttempts,
  createPlan,
  DAY_SECONDS,
  subscribeToUsdt,
} from '../harness/savings';

test('price alerts', async ({ app, server }) => {
  await server.setPrice('BTC', '67412.08');
  const user = await server.createUser();
  for (const [symbol, direction, target] of [
    ['ETH', 'above', '9000'],
    ['BTC', 'below', '62500'],
    ['BTC', 'above', '70000'],
  ]) {
    await server.request('POST', '/alerts', { user, body: { symbol, direction, target } });
  }
  for (const price of ['62000', '67412.08']) await server.setPrice('BTC', price);
  await app.openAs(user);

  await app.navigate('Alerts');
  await captureWhenShown(app, 'Above $70,000', 'alerts');
  await app.navigate('AssetDetail', { symbol: 'BTC' });
  await app.getButton('Set an alert for Bitcoin').click();
  await captureWhenShown(app, 'Bitcoin is at', 'alert-sheet');
});

test('a first recurring buy', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.navigate('Recurring');
  await captureWhenShown(app, 'Buy on a schedule', 'recurring-empty');
  await app.getButton('Back').click();
  await placeOrder(app, 'Buy', '100');
  await captureWhenShown(app, 'Make it a habit', 'receipt-habit');
  await app.getButton(/^Make it a habit/).click();
  await captureWhenShown(app, 'at today’s price', 'recurring-form');
  await app.getButton('Review').click();
  await captureWhenShown(app, 'Charged each time', 'recurring-review');
});

test('recurring buys with runs', async ({ app, server }) => {
  const user = await server.createUser({ card: 'succeeds' });
  await createPlan(server, user, { symbol: 'ETH', fiatAmount: '200', frequency: 'monthly' });
  await createPlan(server, user, { buyNow: true });
  for (const dayCount of [0, 7, 7]) await server.advanceClock(dayCount * DAY_SECONDS);
  await app.openAs(user);

  await app.navigate('Recurring');
  await captureWhenShown(app, 'Bought so far', 'recurring');
  await app.getButton(/^\$50 of Bitcoin/).click();
  await captureWhenShown(app, /^Bought$/, 'recurring-plan');
});

test('a paused recurring buy', async ({ app, server }) => {
  const user = await server.createUser({ card: 'declines' });
  const { id } = await createPlan(server, user);
  await advanceThroughThreeAttempts(server);
  await app.openAs(user);

  await app.navigate('RecurringPlan', { planId: id });
  await captureWhenShown(app, 'Your card was declined', 'recurring-paused');
});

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
