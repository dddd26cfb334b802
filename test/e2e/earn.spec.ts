import { type AppPage, expect, test } from '../harness';
import { typeOnKeypad } from '../harness/liteOrder';
import { DAY_SECONDS, subscribeToUsdt } from '../harness/savings';

const SAVER = { balances: { USDT: '2000' } };

function openEarn(app: AppPage) {
  return app.navigate('Tabs', { screen: 'Earn' });
}

async function typeAmount(app: AppPage, product: RegExp, amount: string) {
  await openEarn(app);
  await app.getButton(product).click();
  await typeOnKeypad(app, amount);
}

test('Redeem is disabled until a locked 30-day position matures', async ({ app, server }) => {
  await app.openAsNewUser(SAVER);
  await typeAmount(app, /^USDT 30 days/, '1000');
  await app.getButton('Review').click();
  await app.getButton('Start earning').click();
  await app.getButton('Done').click();
  const redeemButton = app.getButton('Redeem 1,000 USDT');
  await expect(redeemButton).toBeDisabled();

  await server.advanceClock(29 * DAY_SECONDS);
  await expect(app.getText('Earned 5.402739 USDT')).toBeVisible();
  await expect(redeemButton).toBeDisabled();

  await server.advanceClock(DAY_SECONDS);
  await redeemButton.click();
  await app.getButton('Confirm').click();
  await expect(app.getText('1,000 USDT is back in your wallet')).toBeVisible();
  await expect(redeemButton).toBeHidden();
});

test('the form previews the interest', async ({ app }) => {
  await app.openAsNewUser(SAVER);
  await typeAmount(app, /^USDT Flexible/, '1000');

  await expect(app.getText('+0.147945 USDT')).toBeVisible();
  await expect(app.getText('+4.438356 USDT')).toBeVisible();
});

test('an amount below the minimum cannot be reviewed', async ({ app }) => {
  await app.openAsNewUser(SAVER);
  await typeAmount(app, /^USDT Flexible/, '9');

  await expect(app.getText('The minimum is 10 USDT.')).toBeVisible();
  await expect(app.getButton('Review')).toBeDisabled();
});

test('part of a flexible position is redeemed the next day', async ({ app, server }) => {
  const user = await app.openAsNewUser(SAVER);
  await subscribeToUsdt(server, user, { type: 'flexible', amount: '1000' });
  await openEarn(app);
  await app.getButton('Redeem 1,000 USDT').click();
  await app.getField('Amount').fill('400,5');
  await app.getButton('Confirm').click();
  const arrivalNotice = app.getText('400.5 USDT arrives in your wallet by');
  await expect(arrivalNotice).toBeVisible();

  await server.advanceClock(DAY_SECONDS);

  await expect(arrivalNotice).toBeHidden();
  await expect(app.getButton('Redeem 599.5 USDT')).toBeEnabled();
});

test('an unverified user sees the products but cannot subscribe', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'none' });
  await openEarn(app);
  await app.getButton(/^USDT Flexible/).click();

  await expect(app.getButton('Verify now')).toBeVisible();
});

test('a saver without the coin buys it and returns to the form', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await openEarn(app);
  await app.getButton(/^USDT Flexible/).click();
  await app.getButton('Buy USDT to start').click();
  await app.getButton('$100').click();
  await app.getButton('Review order').click();
  await app.getButton('Confirm').click();
  await app.getButton('Done').click();

  await app.getButton('Max').click();

  await expect(app.getButton('Review')).toBeEnabled();
});

test('a fully redeemed flexible position shows when it arrives', async ({ app, server }) => {
  await subscribeToUsdt(server, await app.openAsNewUser(SAVER), {
    type: 'flexible',
    amount: '1000',
  });
  await openEarn(app);
  await app.getButton('Redeem 1,000 USDT').click();
  await app.getButton('Max').click();
  await app.getButton('Confirm').click();

  await expect(app.getText('Redeeming · arrives')).toBeVisible();
});
