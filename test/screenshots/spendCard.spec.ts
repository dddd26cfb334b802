import { expect, SEEDED_HOLDER, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { createCardholder } from '../harness/spendCardFlows';

test('card application', async ({ app }) => {
  await app.openAsNewUser({ balances: { USDT: '250' } });
  await app.getButton('Card').click();
  await expect(app.getButton('Apply for the card')).toBeVisible();
  await app.captureScreenshots('card-application');

  await app.getButton('Apply for the card').click();
  await expect(app.getText('Your application is being reviewed')).toBeVisible();
  await app.captureScreenshots('card-pending');
});

test('issued card', async ({ app, page }) => {
  await app.openAs(SEEDED_HOLDER);
  await app.getButton('Card').click();
  await expect(app.getText('Corner Coffee')).toBeVisible();
  await app.captureScreenshots('card');

  await app.getButton('Freeze').click();
  await expect(app.getButton('Unfreeze')).toBeVisible();
  await app.captureScreenshots('card-frozen');
  await app.getButton('Unfreeze').click();

  await app.getButton('See all').click();
  await expect(app.getText('Harbour Cinema')).toBeVisible();
  await app.captureScreenshots('card-spends');

  await app.getButton('Back').click();
  await app.getButton('Details').click();
  await expect(page.frameLocator('iframe').getByText('Security code')).toBeVisible();
  await app.captureScreenshots('card-details');
});

test('new card', async ({ app, server, context }) => {
  await app.openAs(await createCardholder(server));
  await app.getButton('Card').click();
  await captureWhenShown(app, 'No payments yet', 'card-empty');

  await app.getButton(/^Pays with/).click();
  await captureWhenShown(app, /^Pay with$/, 'card-funding-coin');
  await app.getRadio(/^Tether/).click();

  await context.setOffline(true);
  await captureWhenShown(app, 'You’re offline', 'card-offline');
});

test('card before verification', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'none' });
  await app.navigate('SpendCard');
  await captureWhenShown(app, 'Spend your crypto', 'card-locked');
});

test('card after an error', async ({ app, page }) => {
  await page.route('**/card', (route) => route.fulfill({ status: 500 }));
  await app.openAsNewUser();
  await app.navigate('SpendCard');
  await captureWhenShown(app, 'We couldn’t load your card.', 'card-error');
});
