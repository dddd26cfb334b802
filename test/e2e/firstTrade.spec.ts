import { expect, test } from '../harness';
import { submitCardForm } from '../harness/cardFlows';
import { typeOnKeypad } from '../harness/liteOrder';
import { placeLimitBuy, switchToPro } from '../harness/tradeFlows';
import { signUpAndVerify } from '../harness/verificationFlows';

test('a new user is approved, adds cash, places a limit order in Pro and cancels it', async ({
  app,
  page,
  server,
}) => {
  const availableFunds = page.getByTestId('available-funds');
  await server.setPrice('BTC', '60000');
  await signUpAndVerify(app, server);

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
