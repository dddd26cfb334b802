import { expect, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { submitCardForm } from '../harness/cardFlows';
import { typeOnKeypad } from '../harness/liteOrder';
import { expireAuthentication } from '../harness/securityFlows';

test('payment methods', async ({ app, page }) => {
  await app.openAsNewUser();
  await app.navigate('PaymentMethods');
  await expect(app.getText('No cards yet')).toBeVisible();
  await app.captureScreenshots('payment-methods-empty');

  await app.getButton('Add a card').click();
  await expect(page.frameLocator('iframe').getByLabel('Card number')).toBeVisible();
  await app.captureScreenshots('add-card');

  await submitCardForm(page);
  await expect(app.getButton(/^Visa/)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await app.captureScreenshots('payment-methods');

  await app.getButton(/^Visa/).click();
  await expect(app.getButton('Remove card')).toBeInViewport();
  await app.captureScreenshots('payment-method-actions');
});

test('payment method removal', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.navigate('PaymentMethods');
  await app.getButton(/^Visa/).click();
  await app.getButton('Remove card').click();
  await captureWhenShown(app, /^Remove Visa/, 'payment-method-removal');
});

test('payment methods before verification', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'none' });
  await app.navigate('PaymentMethods');
  await captureWhenShown(app, 'Verify now', 'payment-methods-locked');
});

test('cash out', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds', balances: { USD: '100' } });
  await app.getButton('Cash out').click();
  await typeOnKeypad(app, '40');
  await app.captureScreenshots('cash-out');

  await app.getButton('Review').click();
  await app.getButton('Confirm').click();
  await captureWhenShown(app, 'Cash sent', 'cash-out-receipt');
});

test('password before a new card', async ({ app, server }) => {
  await app.openAsNewUser();
  await expireAuthentication(app, server);
  await app.navigate('AddCard');
  await captureWhenShown(app, 'Confirm it’s you', 'reauthentication');

  await app.getButton('Cancel').click();
  await captureWhenShown(app, 'Confirm your password to continue.', 'reauthentication-dismissed');
});
