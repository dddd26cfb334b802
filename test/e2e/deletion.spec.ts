import { type AppPage, expect, test } from '../harness';
import { submitSignIn } from '../harness/authFlows';

async function openDeletion(app: AppPage, balances: Record<string, string>) {
  const user = await app.openAsNewUser({ balances });
  await app.navigate('Profile');
  await app.getButton('Delete account').click();
  return user;
}

test('an empty account is deleted, and can no longer sign in', async ({ app }) => {
  const user = await openDeletion(app, {});
  await expect(app.getText('Before you go')).toBeVisible();

  await app.getButton('Delete account').click();
  await app.getButton('Delete for good').click();
  await expect(app.getText('Your account is deleted.')).toBeVisible();

  await expect(app.getText('Your session has ended')).toBeHidden();
  await submitSignIn(app, user);
  await expect(app.getText('The e-mail address or password is wrong.')).toBeVisible();
});

test('a balance is listed and disables deletion', async ({ app }) => {
  await openDeletion(app, { BTC: '0.5' });

  await expect(app.getButton(/^0\.5\sBTC/)).toBeVisible();
  await expect(app.getButton('Delete account')).toBeDisabled();
});

test('giving small balances to the fund enables deletion', async ({ app }) => {
  await openDeletion(app, { BTC: '0.00000001', USD: '0.4' });

  await app.getButton('Give to the protection fund').click();
  await app.getButton('Give away').click();

  await expect(app.getButton('Delete account')).toBeEnabled();
});
