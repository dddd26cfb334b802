import { expect, SEEDED_HOLDER, test } from '../harness';
import { submitSignIn } from '../harness/authFlows';
import { captureWhenShown } from '../harness/captureWhenShown';
import { failRequests, stallRequests } from '../harness/requestFaults';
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
  await captureWhenShown(app, 'That code isn’t right', 'sign-in-code');

  await app.getButton('Can’t get a code?').click();
  await captureWhenShown(app, 'support@example.com', 'sign-in-lost-access');
  await app.getButton('Close').last().click();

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
  await captureWhenShown(app, 'This device', 'devices');

  await app.navigate('ChangePassword');
  await app.captureScreenshots('change-password');

  await app.navigate('Allowlist');
  await app.captureScreenshots('allowlist');

  await app.navigate('ConfirmEmail');
  await app.captureScreenshots('confirm-email');
});

test('device details', async ({ app, server }) => {
  const { email, password } = await app.openAsNewUser();
  await server.request('POST', '/auth/login', { body: { email, password, deviceName: 'iPad' } });
  await app.navigate('Devices');
  await app.getButton(/^iPad/).click();
  await captureWhenShown(app, 'Sign this device out', 'device-details');
});

test('devices that fail to load', async ({ app, page }) => {
  await app.openAsNewUser();
  await failRequests(page, '**/auth/sessions');
  await app.navigate('Devices');
  await captureWhenShown(app, 'That didn’t load', 'devices-error');
});

test('devices that are loading', async ({ app, page }) => {
  await app.openAsNewUser();
  await stallRequests(page, '**/auth/sessions');
  await app.navigate('Devices');
  await app.captureScreenshots('devices-loading');
});

test('allowlist confirmation', async ({ app, page }) => {
  await app.openAsNewUser();
  await app.navigate('Allowlist');
  await page.getByRole('switch').click();
  await captureWhenShown(app, 'Turn on the allowlist?', 'allowlist-enable');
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

test('API keys', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('ApiKeys');
  await captureWhenShown(app, 'No API keys', 'api-keys-empty');

  await app.getButton('Create a key').click();
  await app.getField('Name').fill('Trading bot');
  await app.captureScreenshots('api-key-form');

  await app.getButton('Create key').click();
  await captureWhenShown(app, 'Your key is ready', 'api-key-secret');

  await app.getButton('Done').click();
  await app.captureScreenshots('api-keys');

  await app.getButton(/^Trading bot/).click();
  await captureWhenShown(app, 'Revoke key', 'api-key-details');
});

test('account deletion', async ({ app }) => {
  await app.openAsNewUser({ balances: { BTC: '0.25', USD: '0.42', ETH: '0.00002' } });
  await app.navigate('DeleteAccount');
  await captureWhenShown(app, 'A few things come first', 'delete-account-blocked');

  await app.getButton('Give to the protection fund').click();
  await captureWhenShown(app, 'Give this away?', 'delete-account-donation');
});

test('deletion with a halted coin', async ({ app, server }) => {
  const admin = await server.createUser({ role: 'admin' });
  await server.request('POST', '/admin/assets/DOT/halt', { user: admin });
  await app.openAsNewUser({ balances: { DOT: '250' } });
  await app.navigate('DeleteAccount');
  await captureWhenShown(app, 'Can’t be sold or sent right now', 'delete-account-illiquid');
  await app.getButton('Give to the protection fund').click();
  await captureWhenShown(app, 'Give this away?', 'delete-account-donation');
  await server.request('POST', '/admin/assets/DOT/resume', { user: admin });
});

test('deletion of an empty account', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('DeleteAccount');
  await captureWhenShown(app, 'Before you go', 'delete-account');

  await app.getButton('Delete account').click();
  await captureWhenShown(app, 'Delete your account?', 'delete-account-confirm');
});

test('deletion of an account with every blocker', async ({ app }) => {
  await app.openAs(SEEDED_HOLDER);
  await app.navigate('DeleteAccount');
  await app.getText('Undertow').scrollIntoViewIfNeeded();
  await app.captureScreenshots('delete-account-blockers');
});
