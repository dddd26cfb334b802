import type { Page } from '@playwright/test';

/** Fills in and submits the fake payment provider's form. */
export async function submitCardForm(
  page: Page,
  cardNumber = '4242 4242 4242 4242',
): Promise<void> {
  const form = page.frameLocator('iframe[title="Secure card form"]');
  await form.getByLabel('Card number').fill(cardNumber);
  await form.getByLabel('Expiry').fill('12/39');
  await form.getByLabel('Security code').fill('123');
  await form.getByRole('button', { name: 'Save card' }).click();
}
