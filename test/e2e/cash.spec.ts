import { expect, test } from '../harness';
import { typeOnKeypad } from '../harness/liteOrder';

test('adding cash credits the amount less the card fee', async ({ app, page }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.getButton('Add cash').click();

  await typeOnKeypad(app, '200');
  await app.getButton('Review').click();
  await app.getButton('Confirm').click();

  await expect(app.getText('Cash added')).toBeVisible();
  await app.getButton('Done').click();
  await expect(page.getByTestId('holding-USD')).toContainText('$198.00');
});

test('cashing out debits the amount without a fee', async ({ app, page }) => {
  await app.openAsNewUser({ card: 'succeeds', balances: { USD: '100' } });
  await app.getButton('Cash out').click();

  await typeOnKeypad(app, '40');
  await app.getButton('Review').click();
  await app.getButton('Confirm').click();

  await expect(app.getText('$40.00 is on its way to your card')).toBeVisible();
  await app.getButton('Done').click();
  await expect(page.getByTestId('holding-USD')).toContainText('$60.00');
});

test('more than the cash balance cannot be cashed out', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds', balances: { USD: '100' } });
  await app.getButton('Cash out').click();

  await typeOnKeypad(app, '101');

  await expect(app.getText('You can cash out up to $100.00')).toBeVisible();
  await expect(app.getButton('Review')).toBeDisabled();
});
