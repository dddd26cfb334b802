import { expect, test } from '../harness';
import { placeOrder, reviewOrder, typeOnKeypad } from '../harness/liteOrder';

test.beforeEach(({ server }) => server.setPrice('BTC', '50000'));

test('a 100 USD card purchase costs 1.00 in fees and adds 0.00198 BTC', async ({ app, page }) => {
  await app.openAsNewUser({ card: 'succeeds' });

  await placeOrder(app, 'Buy', '100');

  await expect(app.getText('0.00198 BTC is in your wallet')).toBeVisible();
  await expect(page.getByTestId('order-fee')).toHaveText(['Fee (1%)$1.00']);
  await app.getButton('Done').click();
  await expect(page.getByTestId('holding-BTC')).toContainText('0.00198 BTC');
  await expect(page.getByTestId('total-balance')).toHaveText('$99.00');
});

test('a quote open for 11 s disables Confirm and offers Refresh', async ({ app, page }) => {
  await page.clock.install();
  await app.openAsNewUser({ card: 'succeeds' });
  await reviewOrder(app, 'Buy', '100');
  await expect(app.getButton('Confirm')).toBeEnabled();

  await page.clock.fastForward(11_000);

  await expect(app.getButton('Confirm')).toBeDisabled();
  await expect(app.getButton('Refresh')).toBeVisible();
});

test('Refresh replaces a quote that the server refused as expired', async ({ app, server }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await reviewOrder(app, 'Buy', '100');
  await expect(app.getButton('Confirm')).toBeEnabled();
  await server.advanceClock(11);
  await server.setPrice('BTC', '49500');
  await app.getButton('Confirm').click();

  await app.getButton('Refresh').click();
  await app.getButton('Confirm').click();

  await expect(app.getText('0.002 BTC is in your wallet')).toBeVisible();
});

test('a quote can be confirmed on a phone whose clock is an hour fast', async ({ app, page }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await page.clock.setSystemTime(Date.now() + 3_600_000);

  await placeOrder(app, 'Buy', '100');

  await expect(app.getText('You bought Bitcoin')).toBeVisible();
});

test('a declined card fails the order and leaves the balance unchanged', async ({
  app,
  page,
  server,
}) => {
  const user = await app.openAsNewUser({ card: 'declines', balances: { BTC: '0.01' } });

  await placeOrder(app, 'Buy', '100');

  await expect(app.getText('Your card was declined')).toBeVisible();
  expect(await server.request('GET', '/orders', { user })).toMatchObject({
    items: [{ status: 'failed' }],
  });
  await app.getButton('Done').click();
  await expect(page.getByTestId('holding-BTC')).toContainText('0.01 BTC');
  await expect(page.getByTestId('total-balance')).toHaveText('$500.00');
});

test('trying again after a declined card keeps the amount', async ({ app }) => {
  await app.openAsNewUser({ card: 'declines' });
  await placeOrder(app, 'Buy', '73');

  await app.getButton('Try again').click();

  await expect(app.getText(/^\$73$/)).toBeVisible();
});

test('a receipt follows a pending charge until it times out', async ({ app, server }) => {
  await app.openAsNewUser({ card: 'pending' });
  await placeOrder(app, 'Buy', '100');
  await expect(app.getText('Waiting for your bank')).toBeVisible();

  await server.advanceClock(16 * 60);

  await expect(app.getText('Your bank didn’t answer')).toBeVisible();
});

test('a rate-limited retry leaves the outcome unknown', async ({ app, page }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await reviewOrder(app, 'Buy', '100');
  await page.route('**/orders', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await app.getButton('Confirm').click();
  await expect(app.getButton('Try again')).toBeVisible();
  const json = { code: 'rate_limited', message: 'Too many requests.' };
  await page.route('**/orders', (route) => route.fulfill({ status: 429, json }));

  await Promise.all([page.waitForResponse('**/orders'), app.getButton('Try again').click()]);

  await expect(app.getText('this may have gone through')).toBeVisible();
});

test('a confirmation whose response is lost buys once when retried', async ({ app, page }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await reviewOrder(app, 'Buy', '100');
  await page.route(
    '**/orders',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await app.getButton('Confirm').click();

  await app.getButton('Try again').click();

  await app.getButton('Done').click();
  await expect(page.getByTestId('holding-BTC')).toContainText('0.00198 BTC');
});

test('a sale pays the amount less the fee into the cash balance', async ({ app, page }) => {
  await app.openAsNewUser({ balances: { BTC: '0.01' } });

  await placeOrder(app, 'Sell', '100');

  await expect(app.getText('You sold Bitcoin')).toBeVisible();
  await app.getButton('Done').click();
  await expect(page.getByTestId('holding-BTC')).toContainText('0.008 BTC');
  await expect(page.getByTestId('holding-USD')).toContainText('$99.95');
});

test('a sale can be paid to a card', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds', balances: { BTC: '0.01' } });
  await app.getButton('Sell').click();
  await app.getButton(/^Cash balance/).click();
  await app.getRadio(/^Visa/).click();
  await typeOnKeypad(app, '100');
  await app.getButton('Review order').click();
  await app.getButton('Confirm').click();

  await expect(app.getText('$99.95 is on its way to your card')).toBeVisible();
});

test('switching the unit converts the typed amount', async ({ app, page }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.getButton('Buy').click();
  await typeOnKeypad(app, '100');

  await app.getButton('Enter the amount in BTC').click();

  await expect(page.getByTestId('typed-amount')).toHaveText('0.00198 BTC');
});

test('Max sells the whole holding', async ({ app, page }) => {
  await app.openAsNewUser({ balances: { BTC: '0.01234567' } });
  await app.getButton('Sell').click();

  await app.getButton('Max').click();
  await app.getButton('Review order').click();
  await app.getButton('Confirm').click();

  await app.getButton('Done').click();
  await expect(page.getByTestId('holding-USD')).toBeVisible();
  await expect(page.getByTestId('holding-BTC')).toHaveCount(0);
});

test('Max spends the whole cents of the cash balance', async ({ app, page }) => {
  await app.openAsNewUser({ balances: { USD: '73.459' } });
  await app.getButton('Buy').click();

  await app.getButton('Max').click();
  await app.getButton('Review order').click();

  await expect(page.getByTestId('order-total')).toContainText('$73.45');
});

test('an amount typed in the display fiat is quoted in USD', async ({ app, page, server }) => {
  const user = await server.createUser({ card: 'succeeds' });
  await server.request('PATCH', '/me', { user, body: { fiat: 'EUR' } });
  await app.openAs(user);
  await expect(page.getByTestId('total-balance')).toHaveText('€0.00');

  await reviewOrder(app, 'Buy', '88.02');

  await expect(page.getByTestId('order-total')).toContainText('$100.00');
});

test('an amount below the minimum cannot be reviewed', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.getButton('Buy').click();

  await typeOnKeypad(app, '9.99');

  await expect(app.getText('The minimum is $10')).toBeVisible();
  await expect(app.getButton('Review order')).toBeDisabled();
});

test('a refused quote is explained under the amount', async ({ app, page }) => {
  await app.openAsNewUser({ card: 'succeeds' });

  await reviewOrder(app, 'Buy', '200000');

  await expect(page.getByRole('alert')).toContainText(/limit|a day/);
});

test('buying is locked until the identity check is approved', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'pending' });

  await app.getButton('Buy').click();

  await expect(app.getButton('See status')).toBeVisible();
  await expect(app.getButton('Review order')).toHaveCount(0);
});
