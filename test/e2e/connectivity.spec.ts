import { expect, test } from '../harness';

test('a start without the server shows the cached account', async ({ app, page, server }) => {
  const user = await app.openAsNewUser();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(user.email);
  await page.route(`${server.url}/**`, (route) => route.abort());

  await app.open('profile');

  await expect(app.getText('You’re offline')).toBeVisible();
  await expect(app.getText(user.email)).toBeVisible();
});

test('a stalled request times out and can be retried', async ({ app, page, server }) => {
  await app.openAsNewUser({ kycStatus: 'pending' });
  await page.route(`${server.url}/kyc`, () => {
    // Never answered.
  });
  await app.navigate('VerifyIdentity');
  await expect(app.getText('This is taking too long')).toBeVisible({ timeout: 60_000 });

  await page.unrouteAll();
  await app.getButton('Try again').click();

  await expect(app.getText('We’re checking your details')).toBeVisible();
});

test('a response that breaks a screen leads to a retry', async ({ app, page }) => {
  const items = [{ symbol: 'BTC', available: 'not a number', locked: '0', earning: '0' }];
  await page.route('**/balances', (route) => route.fulfill({ json: { items } }));
  await app.openAsNewUser();
  await expect(app.getText('That didn’t load')).toBeVisible();
  await page.unrouteAll();

  await app.getButton('Try again').click();

  await expect(app.getText('Buy your first crypto').first()).toBeVisible();
});
