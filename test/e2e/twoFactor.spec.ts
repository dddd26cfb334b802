import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { type AppPage, type DevServer, expect, test } from '../harness';
import { submitSignIn } from '../harness/authFlows';
import {
  createTotpCode,
  enableTwoFactor,
  getSheetButton,
  readSetupKey,
  submitIdentityStep,
} from '../harness/securityFlows';

const RECOVERY_CODE = /^[A-Z\d]{5}-[A-Z\d]{5}$/;

async function openScanStep(app: AppPage, server: DevServer) {
  const user = await app.openAsNewUser();
  await app.navigate('TwoFactor');
  await app.getButton('Set up').click();
  await submitIdentityStep(app, server, user);
}

/** Ends on the step that asks for the code. */
async function startTwoFactorSignIn(app: AppPage, server: DevServer) {
  const user = await server.createUser();
  const secondFactor = await enableTwoFactor(server, user);
  await app.open();
  await submitSignIn(app, user);
  return { user, ...secondFactor };
}

async function openTwoFactorSettings(app: AppPage, server: DevServer) {
  const account = await startTwoFactorSignIn(app, server);
  await app.getField('Authenticator code').fill(await createTotpCode(server, account.secret));
  await expect(app.getText('Total balance')).toBeVisible();
  await app.navigate('TwoFactor');
  return account;
}

test('the QR code holds the displayed key', async ({ app, page, server }) => {
  await openScanStep(app, server);

  const { data, width, height } = PNG.sync.read(
    await page.getByRole('img', { name: 'QR code' }).screenshot(),
  );

  const uri = new URL(jsQR(new Uint8ClampedArray(data), width, height)?.data ?? '');
  expect(uri.searchParams.get('secret')).toBe(await readSetupKey(app));
});

test('the authenticator app is opened with the displayed key', async ({ app, page, server }) => {
  await openScanStep(app, server);

  await app.getButton('Open authenticator app').click();

  await expect
    .poll(() => page.evaluate(() => window.sternaDevice.openedUrls))
    .toEqual([expect.stringMatching(`[?&]secret=${await readSetupKey(app)}(&|$)`)]);
});

test('a missing code moves the focus to its field', async ({ app, server }) => {
  await openScanStep(app, server);

  await app.getButton('Turn on').click();

  await expect(app.getField('Authenticator code')).toBeFocused();
});

test('set-up ends with ten recovery codes', async ({ app, server }) => {
  await openScanStep(app, server);

  const code = await createTotpCode(server, await readSetupKey(app));
  await app.getField('Authenticator code').fill(code);

  await expect(app.getText(RECOVERY_CODE)).toHaveCount(10);
});

test('the saved file holds the displayed recovery codes', async ({ app, page, server }) => {
  await openScanStep(app, server);
  const code = await createTotpCode(server, await readSetupKey(app));
  await app.getField('Authenticator code').fill(code);

  await app.getButton('Save file').click();

  await expect
    .poll(() => page.evaluate(() => window.sternaDevice.sharedFiles[0]?.content.split('\n')))
    .toEqual(await app.getText(RECOVERY_CODE).allInnerTexts());
});

test('Copy puts the displayed recovery codes on the clipboard', async ({ app, page, server }) => {
  await openScanStep(app, server);
  const code = await createTotpCode(server, await readSetupKey(app));
  await app.getField('Authenticator code').fill(code);
  // The previous step has a Copy button too.
  await expect(app.getText(RECOVERY_CODE)).toHaveCount(10);

  await app.getButton('Copy').click();

  const copiedText = await page.evaluate(() => window.sternaDevice.clipboardText);
  expect(copiedText.split('\n')).toEqual(await app.getText(RECOVERY_CODE).allInnerTexts());
});

test('sign-in completes with an authenticator code', async ({ app, server }) => {
  const { secret } = await startTwoFactorSignIn(app, server);

  await app.getField('Authenticator code').fill(await createTotpCode(server, secret));

  await expect(app.getText('Total balance')).toBeVisible();
});

test('sign-in completes with a recovery code', async ({ app, server }) => {
  const { recoveryCodes } = await startTwoFactorSignIn(app, server);

  await app.getButton('Use a recovery code').click();
  await app.getField('Recovery code').fill(recoveryCodes[0] ?? '');
  await app.getButton('Sign in').click();

  await expect(app.getText('Total balance')).toBeVisible();
});

test('sign-in names a wrong code', async ({ app, server }) => {
  await startTwoFactorSignIn(app, server);

  await app.getField('Authenticator code').fill('000000');

  await expect(app.getText('That code isn’t right')).toBeVisible();
});

test('a user without a code can write to support', async ({ app, page, server }) => {
  await startTwoFactorSignIn(app, server);

  await app.getButton('Can’t get a code?').click();
  await app.getButton('Write to support').click();

  const openedUrls = await page.evaluate(() => window.sternaDevice.openedUrls);
  expect(openedUrls).toEqual(['mailto:support@example.com']);
});

test('without a support address the user is sent to the store', async ({ app, page, server }) => {
  const config = await server.request<object>('GET', '/config');
  await page.route(`${server.url}/config`, (route) =>
    route.fulfill({ json: { ...config, supportEmail: null } }),
  );
  await startTwoFactorSignIn(app, server);

  await app.getButton('Can’t get a code?').click();

  await expect(app.getText('Sterna’s page in your app store')).toBeVisible();
});

test('after an admin’s reset the password alone signs in', async ({
  app,
  server,
  staffConsole,
}) => {
  const user = await server.createUser();
  await enableTwoFactor(server, user);
  await staffConsole.openAsNewStaff('admin', `/users/${user.userId}`);

  await staffConsole.getButton('Reset 2-factor').click();
  await staffConsole.fillFields({
    Reason: 'Matched the passport on a video call',
    'Your 2-factor code': await server.getTotpCode(),
  });
  await staffConsole.submitDialog('Reset 2-factor');

  await app.open();
  await submitSignIn(app, user);
  await expect(app.getText('Total balance')).toBeVisible();
});

test('recovery codes can be replaced', async ({ app, page, server }) => {
  const { user, secret } = await openTwoFactorSettings(app, server);

  await app.getButton(/^New recovery codes/).click();
  await app.getField('Password').fill(user.password);
  await app.getField('Authenticator code').fill(await createTotpCode(server, secret));
  await getSheetButton(page, 'Create codes').click();

  await expect(app.getText(RECOVERY_CODE)).toHaveCount(10);
});

test('2-factor can be turned off', async ({ app, page, server }) => {
  const { user, secret } = await openTwoFactorSettings(app, server);

  await app.getButton('Turn off').click();
  await app.getField('Password').fill(user.password);
  await app.getField('Authenticator code').fill(await createTotpCode(server, secret));
  await getSheetButton(page, 'Turn off').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getButton('Set up')).toBeVisible();
});
