import { type AppPage, expect, SEEDED_HOLDER, test } from '../harness';
import { submitSignIn } from '../harness/authFlows';

async function openDeletion(app: AppPage, balances: Record<string, string>) {
  const user = await app.openAsNewUser({ balances });
  await app.navigate('Profile');
  await app.getButton('Delete account').click();
  return user;
}

async function submitDonation(app: AppPage, password: string) {
  await app.getButton('Give to the protection fund').click();
  await app.getField('Password').fill(password);
  await app.getButton('Give away').click();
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
  const user = await openDeletion(app, { BTC: '0.00000001', USD: '0.4' });

  await submitDonation(app, user.password);

  await expect(app.getButton('Delete account')).toBeEnabled();
});

test('a wrong password refuses the donation', async ({ app }) => {
  await openDeletion(app, { USD: '0.4' });

  await submitDonation(app, 'a wrong password');

  await expect(app.getText('That password isn’t right.')).toBeVisible();
});

test('giving a halted coin to the fund enables deletion', async ({ app, server }) => {
  const admin = await server.createUser({ role: 'admin' });
  await server.request('POST', '/admin/assets/DOT/halt', { user: admin });
  const user = await openDeletion(app, { DOT: '10000' });
  await expect(app.getText('Can’t be sold or sent right now')).toBeVisible();

  await submitDonation(app, user.password);

  await expect(app.getButton('Delete account')).toBeEnabled();
});

test('a pending transfer leads to Activity', async ({ app, page }) => {
  await app.openAs(SEEDED_HOLDER);
  await app.navigate('DeleteAccount');

  await app.getButton(/pending transfer/).click();

  await expect(page.getByRole('heading', { name: 'Activity' })).toBeVisible();
});

test('a cash balance leads to Cash out', async ({ app, page }) => {
  await openDeletion(app, { USD: '20' });

  await app.getButton(/^\$20\.00/).click();

  await expect(page.getByRole('heading', { name: 'Cash out' })).toBeVisible();
});

test('funds in Earn lead to the Earn tab', async ({ app, page }) => {
  await app.openAs(SEEDED_HOLDER);
  await app.navigate('DeleteAccount');

  await app.getButton(/^Funds in Earn/).click();

  await expect(page.getByRole('heading', { name: 'Earn', exact: true })).toBeVisible();
});
