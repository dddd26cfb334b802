import type { Page } from '@playwright/test';
import { type AppPage, expect, test } from '../harness';
import { submitCardForm } from '../harness/cardFlows';

const MASTERCARD_NUMBER = '5555555555554444';
const MASTERCARD_ROW = /^Mastercard •••• 4444/;

async function addMastercard(app: AppPage, page: Page) {
  await app.navigate('PaymentMethods');
  await app.getButton('Add a card').click();
  await submitCardForm(page, MASTERCARD_NUMBER);
  await expect(app.getButton(MASTERCARD_ROW)).toBeVisible();
}

test('the first card becomes the default', async ({ app, page }) => {
  await app.openAsNewUser();

  await addMastercard(app, page);

  await expect(app.getButton(MASTERCARD_ROW)).toContainText('Default');
});

test('no request carries the card number', async ({ app, page }) => {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  await app.openAsNewUser();

  await addMastercard(app, page);

  expect(requests.filter((request) => request.includes(MASTERCARD_NUMBER))).toEqual([]);
});

test('a second card can be made the default', async ({ app, page }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await addMastercard(app, page);

  await app.getButton(MASTERCARD_ROW).click();
  await app.getButton('Make default').click();

  await expect(app.getButton(/Default$/)).toHaveText(MASTERCARD_ROW);
});

test('a card is removed after confirmation', async ({ app, page }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.navigate('PaymentMethods');

  await app.getButton(/^Visa/).click();
  await app.getButton('Remove card').click();
  await page
    .getByRole('dialog', { name: /^Remove Visa/ })
    .getByRole('button', { name: 'Remove card' })
    .click();

  await expect(app.getText('No cards yet')).toBeVisible();
});

test('a failed load can be retried', async ({ app, page }) => {
  await page.route('**/payment-methods', (route) => route.fulfill({ status: 500 }));
  await app.openAsNewUser({ card: 'succeeds' });
  await app.navigate('PaymentMethods');
  await expect(app.getText('We couldn’t load your cards.')).toBeVisible();

  await page.unrouteAll();
  await app.getButton('Try again').click();

  await expect(app.getButton(/^Visa/)).toBeVisible();
});
