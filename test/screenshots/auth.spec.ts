import { expect, test } from '../harness';
import { submitSignIn, submitSignUp } from '../harness/authFlows';
import { captureWhenShown } from '../harness/captureWhenShown';

test('welcome and sign-up', async ({ app }) => {
  await app.open();
  await app.captureScreenshots('welcome');

  await submitSignUp(app, { isUsPerson: true });
  await captureWhenShown(app, 'Back to start', 'region-blocked');

  await app.getButton('Back').click();
  await app.captureScreenshots('sign-up');
});

test('end of the sign-up form', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await app.getButton('Create account').click();
  await page.getByRole('link', { name: 'Privacy policy' }).waitFor();
  await app.getButton('Create account').scrollIntoViewIfNeeded();
  await app.captureScreenshots('sign-up-end');
});

test('sign-up errors and sheets', async ({ app, page }) => {
  await app.open();
  await app.getButton('Create account').click();
  await app.getField('E-mail').fill('maria');
  await app.getButton('Create account').click();
  await captureWhenShown(app, 'Answer yes or no.', 'sign-up-errors');

  await app.getButton('Country of residence').click();
  await captureWhenShown(app, 'Albania', 'sign-up-country');

  await app.getField('Search countries').fill('Germany');
  await app.getRadio('Germany').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.getButton('Back').click();
  await captureWhenShown(app, 'Leave this screen?', 'discard-input');
});

test('sign-in', async ({ app }) => {
  await app.open();
  await submitSignIn(app, { email: 'maria@example.com', password: 'wrong password' });
  await captureWhenShown(app, 'password is wrong', 'sign-in');

  await app.getButton('Forgot password?').click();
  await captureWhenShown(app, 'Reset your password', 'forgot-password');
});

test('expired session', async ({ app, server }) => {
  const user = await app.openAsNewUser();
  await server.request('POST', '/auth/password', {
    user,
    body: { currentPassword: user.password, newPassword: 'a new long password' },
  });
  await captureWhenShown(app, 'Your session has ended', 'welcome-session-expired');
});
