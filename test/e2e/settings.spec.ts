import type { Page } from '@playwright/test';
import { type AppPage, type DevServer, expect, type TestUser, test } from '../harness';

async function openProfile(app: AppPage): Promise<TestUser> {
  const user = await app.openAsNewUser();
  await app.navigate('Profile');
  return user;
}

async function chooseOption(app: AppPage, setting: RegExp, option: RegExp) {
  await app.getButton(setting).click();
  await app.getRadio(option).click();
}

function pollAccount(server: DevServer, user: TestUser) {
  return expect.poll(() => server.request('GET', '/me', { user }));
}

test('the default mode is saved on the account', async ({ app, server }) => {
  const user = await openProfile(app);
  await chooseOption(app, /^Default mode/, /^Pro/);
  await pollAccount(server, user).toMatchObject({ uiMode: 'pro' });
});

test('the display currency applies to the balance', async ({ app }) => {
  await openProfile(app);
  await chooseOption(app, /^Display currency/, /^EUR/);
  await app.getButton('Back').click();
  await expect(app.getText('€0.00').first()).toBeVisible();
});

test('a setting that cannot be saved is taken back', async ({ app, server }) => {
  await openProfile(app);
  await app.getButton(/^Default mode/).click();
  await server.setFaults({ status: 500 });
  await app.getRadio(/^Pro/).click();
  await expect(app.getText('Something went wrong')).toBeVisible();
  await expect(app.getButton('Default mode Lite')).toBeVisible();
});

test('the chosen language becomes the language of the account', async ({ app, server }) => {
  const user = await openProfile(app);
  await chooseOption(app, /^Language/, /^Español/);
  await pollAccount(server, user).toMatchObject({ language: 'es' });
});

test('the theme overrides that of the phone', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const user = await openProfile(app);
  await chooseOption(app, /^Theme/, /^Light/);
  await expect(app.getText(user.email)).toHaveCSS('color', 'rgb(22, 23, 25)');
});

test('e-mail notifications can be turned off', async ({ app, page, server }) => {
  const user = await openProfile(app);
  await app.getButton('Notifications').click();
  await page.getByRole('switch', { name: 'By e-mail' }).click();
  await pollAccount(server, user).toMatchObject({ emailNotifications: false });
});

test('a denied notification permission leads to the system settings', async ({ app, page }) => {
  await openProfile(app);
  await app.setDevice({ notificationPermission: 'denied' });
  await app.getButton('Notifications').click();
  await expect(app.getText('Turned off in your phone’s settings')).toBeVisible();
  await page.getByRole('switch', { name: 'On this phone' }).click();
  await expect.poll(() => page.evaluate(() => window.sternaDevice.openSettingsCount)).toBe(1);
});

test('the fee tier lists its rates', async ({ app, page }) => {
  await openProfile(app);
  await app.getButton('Fee tier Standard').click();
  await expect(page.getByRole('dialog')).toContainText(/Maker.*0\.02%.*Taker.*0\.05%.*Card.*1%/);
});

test.describe('API keys', () => {
  /** Returns the key as the Copy button gives it. */
  async function createKey(app: AppPage, page: Page) {
    await openProfile(app);
    await app.getButton('API keys').click();
    await app.getButton('Create a key').click();
    await app.getField('Name').fill('Bot');
    await app.getButton('Create key').click();
    await app.getButton('Copy').click();
    await app.getButton('Done').click();
    return { accessToken: await page.evaluate(() => window.sternaDevice.clipboardText) };
  }

  test('a new key reads the account', async ({ app, page, server }) => {
    const key = await createKey(app, page);
    expect(await server.request('GET', '/orders', { user: key })).toMatchObject({ items: [] });
  });

  test('a revoked key is refused', async ({ app, page, server }) => {
    const key = await createKey(app, page);
    await app.getButton(/^Bot/).click();
    await app.getButton('Revoke key').click();
    await expect(app.getText('No API keys')).toBeVisible();
    await expect(server.request('GET', '/orders', { user: key })).rejects.toThrow('401');
  });
});
