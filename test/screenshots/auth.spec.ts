import { expect, test } from '../harness';
import { submitSignIn, submitSignUp } from '../harness/authFlows';

test('welcome and sign-up', async ({ app }) => {
  await app.open();
  await app.captureScreenshots('welcome');

  await submitSignUp(app, { isUsPerson: true });
  await expect(app.getButton('Back to start')).toBeVisible();
  await app.captureScreenshots('region-blocked');

  await app.getButton('Back').click();
  await app.captureScreenshots('sign-up');
});

test('sign-in', async ({ app }) => {
  await app.open();
  await submitSignIn(app, { email: 'maria@example.com', password: 'wrong password' });
  await expect(app.getText('password is wrong')).toBeVisible();
  await app.captureScreenshots('sign-in');
});

test('profile', async ({ app }) => {
  const user = await app.openAsNewUser();
  await app.navigate('Profile');
  await expect(app.getText(user.email)).toBeVisible();
  await app.captureScreenshots('profile');
});
