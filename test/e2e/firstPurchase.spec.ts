import { expect, test } from '../harness';
import { submitCardForm } from '../harness/cardFlows';
import { typeOnKeypad } from '../harness/liteOrder';
import { signUpAndVerify } from '../harness/verificationFlows';

test('a new user is approved, adds a card, buys BTC and sees it on Home', async ({
  app,
  page,
  server,
}) => {
  await server.setPrice('BTC', '50000');
  await signUpAndVerify(app, server);

  await app.getButton('Buy your first crypto').click();
  await typeOnKeypad(app, '100');
  await app.getButton('Add a card to continue').click();
  await submitCardForm(page);
  await app.getButton('Review order').click();
  await app.getButton('Confirm').click();
  await expect(app.getText('You bought Bitcoin')).toBeVisible();
  await app.getButton('Done').click();

  await expect(page.getByTestId('holding-BTC')).toContainText('0.00198 BTC');
});
