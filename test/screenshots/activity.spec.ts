import { expect, SEEDED_HOLDER, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { createDeposit, createSend } from '../harness/transferFlows';

test('activity', async ({ app, server }) => {
  const user = await app.openAsNewUser({ balances: { BTC: '0.1', ETH: '1' }, card: 'succeeds' });
  const post = <Body>(path: string, body: object) =>
    server.request<Body>('POST', path, { body, user });
  const { paymentMethodId } = user;
  await post('/cash/deposits', { amount: '150', paymentMethodId });
  for (const quote of [
    { side: 'sell', symbol: 'ETH', coinAmount: '0.1' },
    { side: 'buy', symbol: 'BTC', fiatAmount: '100', paymentMethodId },
  ]) {
    await post('/orders', { quoteId: (await post<{ id: string }>('/quotes', quote)).id });
  }
  const send = await createSend(server, user, '0.02');
  await post(`/transfers/${send.id}/cancel`, {});
  await (await createDeposit(server, user, '0.25'))(2);

  await app.navigate('Activity');
  await captureWhenShown(app, '2 of 3 confirmations', 'activity');
  await app.getButton(/^Bought Bitcoin/).click();
  await captureWhenShown(app, 'Completed', 'activity-detail');
  await app.open('activity');
  await app.getButton('Export a statement').click();
  await app.getRadio('7 days').click();
  await app.captureScreenshots('activity-statement');
});

test('activity by category', async ({ app, page, server }) => {
  // This price is above the target of the holder's Bitcoin alert.
  await server.setPrice('BTC', '67412.08');
  await app.openAs(SEEDED_HOLDER);
  await app.navigate('Activity');
  for (const category of ['All', 'Earn', 'Card', 'NFTs', 'Alerts']) {
    await app.getRadio(category).click();
    await expect(page.getByTestId('activity-row').first()).toBeVisible();
    await app.captureScreenshots(`activity-${category.toLowerCase()}`);
  }
});

test('activity without entries', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Activity');
  await captureWhenShown(app, 'No activity yet', 'activity-empty');
  await app.getButton('All time').click();
  await app.getRadio('30 days').click();
  await app.captureScreenshots('activity-period');
  await app.getButton('Show activity').click();
  await captureWhenShown(app, 'No activity matches', 'activity-no-matches');
});
