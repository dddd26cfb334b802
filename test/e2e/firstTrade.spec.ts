import { expect, test } from '../harness';
import { createEmail, submitSignUp } from '../harness/authFlows';
import { submitCardForm } from '../harness/cardFlows';
import { typeOnKeypad } from '../harness/liteOrder';
import { placeLimitBuy, switchToPro } from '../harness/tradeFlows';
import { reviewVerification, submitVerification } from '../harness/verificationFlows';

test('a new user is approved, adds cash, places a limit order in Pro and cancels it', async ({
  app,
  page,
  server,
}) => {
  const email = createEmail();
  const availableFunds = page.getByTestId('available-funds');
  await server.setPrice('BTC', '60000');
  await app.open();
  await submitSignUp(app, { email });
  await app.getButton('Start verification').click();
  await submitVerification(app);
  await expect(app.getText('We’re checking your details')).toBeVisible();
  await reviewVerification(server, email, 'approve');
  await expect(app.getText('You’re verified')).toBeVisible();
  await app.getButton('Done').click();

  await app.getButton('Add cash').click();
  await typeOnKeypad(app, '500');
  await app.getButton('Add a card to continue').click();
  await submitCardForm(page);
  await app.getButton('Review').click();
  await app.getButton('Confirm').click();
  await expect(app.getText('Cash added')).toBeVisible();
  await app.getButton('Done').click();

  await switchToPro(app);
  await expect(availableFunds).toContainText('$495.00');
  await placeLimitBuy(app, '40000', '0.01');
  await expect(app.getText('0.01 BTC at $40,000.00')).toBeVisible();
  await expect(availableFunds).toContainText('$94.');

  await app.getButton('Cancel order').click();
  await expect(app.getText('No open orders')).toBeVisible();
  await expect(availableFunds).toContainText('$495.00');
});
