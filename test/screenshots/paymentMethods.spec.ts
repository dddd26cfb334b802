import { expect, test } from '../harness';
import { submitCardForm } from '../harness/cardFlows';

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
