import { test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { advanceThroughThreeAttempts, createPlan, DAY_SECONDS } from '../harness/savings';

test('a first recurring buy', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.navigate('Recurring');
  await captureWhenShown(app, 'Buy on a schedule', 'recurring-empty');
  await app.getButton('New recurring buy').click();
  await app.getButton('$100').click();
  await app.captureScreenshots('recurring-form');
  await app.getButton('Every week').click();
  await captureWhenShown(app, 'Every two weeks', 'recurring-frequency');
  await app.getRadio('Every two weeks').click();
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
  await app.getButton('Delete recurring buy').click();
  await captureWhenShown(app, 'Nothing more will be bought', 'recurring-delete');
});

test('a paused recurring buy', async ({ app, server }) => {
  const user = await server.createUser({ card: 'declines' });
  const { id } = await createPlan(server, user);
  await advanceThroughThreeAttempts(server);
  await app.openAs(user);

  await app.navigate('RecurringPlan', { planId: id });
  await captureWhenShown(app, 'Your card was declined', 'recurring-paused');
});
