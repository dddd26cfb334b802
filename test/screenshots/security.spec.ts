import { expect, SEEDED_HOLDER, test } from '../harness';
import { submitSignIn } from '../harness/authFlows';
import {
  createTotpCode,
  enableTwoFactor,
  readSetupKey,
  submitIdentityStep,
} from '../harness/securityFlows';

test('2-factor set-up', async ({ app, page, server }) => {
  const user = await app.openAsNewUser();
  await app.navigate('TwoFactor');
  await app.captureScreenshots('two-factor-intro');

  await app.getButton('Set up').click();
  await app.captureScreenshots('two-factor-identity');

  await submitIdentityStep(app, server, user);
  const secret = await readSetupKey(app);
  await app.captureScreenshots('two-factor-scan');

  await app.getField('Authenticator code').fill(await createTotpCode(server, secret));
  await page.getByRole('checkbox').click();
  await app.captureScreenshots('two-factor-recovery-codes');

  await app.getButton('Done').click();
  await app.captureScreenshots('two-factor-on');

  await app.getButton('Turn off').click();
  await app.captureScreenshots('two-factor-disable');
});

test('sign-in code and forgotten password', async ({ app, server }) => {
  const user = await server.createUser();
  await enableTwoFactor(server, user);
  await app.open();
  await submitSignIn(app, user);
  await app.getField('Authenticator code').fill('123456');
  await expect(app.getText('That code isn’t right')).toBeVisible();
  await app.captureScreenshots('sign-in-code');

  await app.getButton('Back').click();
  await app.getButton('Forgot password?').click();
  await app.getButton('Send code').click();
  await app.captureScreenshots('reset-password');
});

test('security settings', async ({ app, server }) => {
  const { email, password } = await app.openAsNewUser({ emailConfirmed: false });
  await server.request('POST', '/auth/login', {
    body: { email, password, deviceName: 'Google Pixel 8' },
  });
  await app.navigate('Security');
  await app.captureScreenshots('security');

  await app.navigate('Devices');
  await expect(app.getText('This device')).toBeVisible();
  await app.captureScreenshots('devices');

  await app.navigate('ChangePassword');
  await app.captureScreenshots('change-password');

  await app.navigate('Allowlist');
  await app.captureScreenshots('allowlist');

  await app.navigate('ConfirmEmail');
  await app.captureScreenshots('confirm-email');
});

test('app lock', async ({ app, page }) => {
  await app.openAsNewUser();
  await app.navigate('Security');
  await app.getButton(/^App lock/).click();
  await app.captureScreenshots('app-lock-setting');

  await app.getRadio('Immediately').click();
  await expect(app.getButton('App lock Immediately')).toBeVisible();
  await page.addInitScript(() => {
    window.sternaDeviceOverrides = { isAuthenticationSuccessful: false };
  });
  await app.open();
  await app.captureScreenshots('app-lock');
});

test('notifications', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Profile');
  await app.getButton('Notifications').click();
  await app.captureScreenshots('notification-settings');
});

test('API keys', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('ApiKeys');
  await app.getButton('Create a key').click();
  await app.getField('Name').fill('Trading bot');
  await app.captureScreenshots('api-key-form');

  await app.getButton('Create key').click();
  await expect(app.getText('Your key is ready')).toBeVisible();
  await app.captureScreenshots('api-key-secret');

  await app.getButton('Done').click();
  await app.captureScreenshots('api-keys');
});

test('account deletion', async ({ app }) => {
  await app.openAsNewUser({ balances: { BTC: '0.25', USD: '0.42', ETH: '0.00002' } });
  await app.navigate('DeleteAccount');
  await expect(app.getText('A few things come first')).toBeVisible();
  await app.captureScreenshots('delete-account-blocked');
});

test('deletion of an empty account', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('DeleteAccount');
  await expect(app.getText('Before you go')).toBeVisible();
  await app.captureScreenshots('delete-account');
});

test('deletion of an account with every blocker', async ({ app }) => {
  await app.openAs(SEEDED_HOLDER);
  await app.navigate('DeleteAccount');
  await app.getText('Undertow').scrollIntoViewIfNeeded();
  await app.captureScreenshots('delete-account-blockers');
});
