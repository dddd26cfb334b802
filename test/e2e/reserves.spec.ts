import { expect, test } from '../harness';

const DAY_SECONDS = 24 * 60 * 60;

async function openReservesAfterSnapshot({ app, server }, balances) {
  const user = await server.createUser({ balances });
  await server.advanceClock(DAY_SECONDS);
  await app.openAs(user);
  await app.navigate('Reserves');
}

test('the phone verifies the balance against the snapshot', async ({ app, page, server }) => {
  await openReservesAfterSnapshot({ app, server }, { BTC: '0.12345678', USD: '20' });
  await app.getButton('Verify my balance').click();
  await expect(app.getText('Your balance is included')).toBeVisible();
  await expect(page.getByRole('dialog').getByText('0.12345678')).toBeVisible();
});

test('a tampered proof fails on the phone', async ({ app, page, server }) => {
  await openReservesAfterSnapshot({ app, server }, { BTC: '0.5' });
  await page.route('**/reserves/proof', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.balances[0].amount = '0.6';
    await route.fulfill({ response, json });
  });
  await app.getButton('Verify my balance').click();
  await expect(app.getText('The proof doesn’t match')).toBeVisible();
});

test('holdings below what users are owed show as a shortfall', async ({ app, server }) => {
  await openReservesAfterSnapshot({ app, server }, { LTC: '80000000' });
  await expect(app.getText(/Our wallets held less than we owe/)).toBeVisible();
});

test('the protection fund lists its share of the fees', async ({ app, server }) => {
  await server.advanceClock(DAY_SECONDS);
  await app.openAsNewUser();
  await app.navigate('Profile');
  await app.getButton('Protection fund').click();
  await expect(app.getText('Share of fees').first()).toBeVisible();
});
