import { type AppPage, expect, test } from '../harness';
import { submitSignIn } from '../harness/authFlows';
import { getSheetButton, waitForMailedCode } from '../harness/securityFlows';

const NEW_PASSWORD = 'a new long password';

test.describe('password', () => {
  async function submitChange(app: AppPage, currentPassword: string) {
    await app.navigate('Security');
    await app.getButton('Change password').click();
    await app.getField('Current password').fill(currentPassword);
    await app.getField('New password').fill(NEW_PASSWORD);
    await app.getButton('Change password').click();
  }

  test('a change shows the withdrawal pause', async ({ app }) => {
    const user = await app.openAsNewUser();

    await submitChange(app, user.password);

    await expect(app.getText('showing your card number are paused until')).toBeVisible();
  });

  test('a change names a wrong current password', async ({ app }) => {
    await app.openAsNewUser();

    await submitChange(app, 'wrong password');

    await expect(app.getText('That password isn’t right.')).toBeVisible();
  });

  test('a forgotten one is replaced with a mailed code', async ({ app, server }) => {
    const { email } = await server.createUser();
    await app.open();
    await app.getButton('Sign in').click();
    await app.getField('E-mail').fill(email);

    await app.getButton('Forgot password?').click();
    await app.getButton('Send code').click();
    await app.getField('Code from the e-mail').fill(await waitForMailedCode(server, email));
    await app.getField('New password').fill(NEW_PASSWORD);
    await app.getButton('Save password').click();
    await app.getField('Password').fill(NEW_PASSWORD);
    await app.getButton('Sign in').click();

    await expect(app.getText('Total balance')).toBeVisible();
  });
});

test('the e-mail address is confirmed with a mailed code', async ({ app, server }) => {
  const { email } = await app.openAsNewUser({ emailConfirmed: false });
  await app.navigate('Security');

  await app.getButton(/Not confirmed/).click();
  await app.getField('Code from the e-mail').fill(await waitForMailedCode(server, email));

  await expect(app.getText(/^Confirmed$/)).toBeVisible();
});

test('the e-mail address is confirmed with a resent code', async ({ app, page, server }) => {
  await page.clock.install();
  const { email } = await app.openAsNewUser({ emailConfirmed: false });
  await app.navigate('Security');
  await app.getButton(/Not confirmed/).click();
  await expect(app.getText(/^New code in/)).toBeVisible();
  await server.advanceClock(60);
  await page.clock.fastForward(60_000);

  await app.getButton('Send a new code').click();
  await expect(async () => {
    const mail = await server.getMail(email);
    expect(mail.filter(({ subject }) => subject === 'Confirm your e-mail address')).toHaveLength(2);
  }).toPass();
  await app.getField('Code from the e-mail').fill(await waitForMailedCode(server, email));

  await expect(app.getText(/^Confirmed$/)).toBeVisible();
});

test('the summary counts a protection that is turned on', async ({ app }) => {
  await app.openAsNewUser({ emailConfirmed: true });
  await app.navigate('Security');

  await app.getButton(/^App lock/).click();
  await app.getRadio('After 1 minute').click();

  await expect(app.getText('Protections on: 2 of 4')).toBeVisible();
});

test.describe('devices', () => {
  test('another device can be signed out', async ({ app, page, server }) => {
    const { email, password } = await app.openAsNewUser();
    const tablet = await server.request<{ accessToken: string }>('POST', '/auth/login', {
      body: { email, password, deviceName: 'Tablet' },
    });
    await app.navigate('Devices');

    await app.getButton(/^Tablet/).click();
    await getSheetButton(page, 'Sign this device out').click();

    await expect(app.getText('Tablet')).toHaveCount(0);
    await expect(server.request('GET', '/me', { user: tablet })).rejects.toThrow('401');
  });

  test('only the first sign-in on a device is mailed', async ({ app, page, server }) => {
    const user = await server.createUser();
    await app.open();

    for (let signInCount = 0; signInCount < 2; signInCount += 1) {
      await submitSignIn(app, user);
      await expect(app.getText('Total balance')).toBeVisible();
      await app.navigate('Profile');
      await app.getButton('Sign out').click();
      await getSheetButton(page, 'Sign out').click();
    }

    expect(await server.getMail(user.email)).toHaveLength(1);
  });
});

test('the allowlist still applies after it is turned off', async ({ app, page }) => {
  await app.openAsNewUser();
  await app.navigate('Allowlist');

  await page.getByRole('switch').click();
  await getSheetButton(page, 'Turn on').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('switch').click();
  await getSheetButton(page, 'Turn off').click();

  await expect(app.getText('The allowlist still applies until')).toBeVisible();
});

test.describe('app lock', () => {
  async function selectTimeout(app: AppPage) {
    await app.navigate('Security');
    await app.getButton(/^App lock/).click();
    await app.getRadio('After 1 minute').click();
  }

  test('a relaunch stays locked until authentication succeeds', async ({ app, page }) => {
    await app.openAsNewUser();
    await selectTimeout(app);
    await expect(app.getButton('App lock After 1 minute')).toBeVisible();
    await page.addInitScript(() => {
      window.sternaDeviceOverrides = { isAuthenticationSuccessful: false };
    });

    await app.open();
    await expect(app.getText('We couldn’t confirm it’s you')).toBeVisible();
    await app.setDevice({ isAuthenticationSuccessful: true });
    await app.getButton('Unlock').click();

    await expect(app.getButton('Hide balance')).toBeVisible();
  });

  test('the setting does not change without authentication', async ({ app }) => {
    await app.openAsNewUser();
    await app.setDevice({ isAuthenticationSuccessful: false });

    await selectTimeout(app);

    await expect(app.getText('so nothing changed')).toBeVisible();
    await expect(app.getButton('App lock Off')).toBeVisible();
  });
});
