import type { Page } from '@playwright/test';
import { expect, test } from '../harness';
import { createEmail, PASSWORD, submitSignIn, submitSignUp } from '../harness/authFlows';

const US_NOTICE = 'Sterna isn’t available in the United States';

function getHomeTab(page: Page) {
  return page.getByRole('tab', { name: 'Home' });
}

test.describe('sign-up', () => {
  for (const [description, answers] of [
    ['a US country', { country: 'United States' }],
    ['a US territory', { country: 'Puerto Rico' }],
    ['a declared US citizen', { isUsPerson: true }],
  ] as const) {
    test(`blocks ${description} and creates no account`, async ({ app, server }) => {
      const email = createEmail();
      await app.open();

      await submitSignUp(app, { email, ...answers });

      await expect(app.getText(US_NOTICE)).toBeVisible();
      await expect(
        server.request('POST', '/auth/login', { body: { email, password: PASSWORD } }),
      ).rejects.toThrow('invalid_credentials');
    });
  }

  test('names each missing field', async ({ app, page }) => {
    await app.open();
    await app.getButton('Create account').click();

    await app.getButton('Create account').click();

    await expect(page.getByRole('alert')).toHaveText([
      'Enter your e-mail address.',
      'Use at least 8 characters.',
      'Choose the country you live in.',
      'Answer yes or no.',
    ]);
  });

  test('asks before it discards typed input', async ({ app }) => {
    await app.open();
    await app.getButton('Create account').click();
    await app.getField('E-mail').fill(createEmail());

    await app.getButton('Back').click();

    await expect(app.getText('Leave this screen?')).toBeVisible();
  });

  test('returns from the US notice to Welcome', async ({ app }) => {
    await app.open();
    await submitSignUp(app, { isUsPerson: true });

    await app.getButton('Back to start').click();

    await expect(app.getButton('Sign in')).toBeVisible();
  });

  test('says when the e-mail address has an account', async ({ app, server }) => {
    const { email } = await server.createUser();
    await app.open();

    await submitSignUp(app, { email });

    await expect(app.getText('already has an account')).toBeVisible();
  });
});

test.describe('sign-in', () => {
  test('accepts an e-mail address with capitals and spaces', async ({ app, page, server }) => {
    const { email, password } = await server.createUser();
    await app.open();

    await submitSignIn(app, { email: ` ${email.toUpperCase()} `, password });

    await expect(getHomeTab(page)).toBeVisible();
  });

  test('shows the server’s message for a wrong password', async ({ app, server }) => {
    const { email } = await server.createUser();
    await app.open();

    await submitSignIn(app, { email, password: 'wrong password' });

    await expect(app.getText('The e-mail address or password is wrong.')).toBeVisible();
  });

  test('is blocked on a device in the US', async ({ app, server }) => {
    const user = await server.createUser();
    await app.open();
    await app.setDevice({ countryCode: 'US' });

    await submitSignIn(app, user);

    await expect(app.getText(US_NOTICE)).toBeVisible();
  });
});

test.describe('session', () => {
  test('outlives its access token and a restart', async ({ app, page, server }) => {
    const user = await app.openAsNewUser();
    await app.close();
    await server.advanceClock(3600);
    const refreshResponse = page.waitForResponse(
      (response) => response.url().endsWith('/auth/refresh') && response.ok(),
    );

    await app.open('profile');
    await refreshResponse;

    await expect(app.getText(user.email)).toBeVisible();
  });

  test('leaves no account data on the device after sign-out', async ({ app, page }) => {
    const user = await app.openAsNewUser();
    const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
    await app.navigate('Profile');
    await expect.poll(readStorage).toContain(user.email);

    await app.getButton('Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await expect(app.getButton('Create account')).toBeVisible();
    await expect.poll(readStorage).not.toMatch(new RegExp(`${user.email}|refreshToken`));
  });

  test('returns to Welcome when it is revoked', async ({ app, page, server }) => {
    const request = page.waitForRequest('**/me');
    await app.openAsNewUser();
    const accessToken = (await request).headers().authorization?.replace('Bearer ', '') ?? '';

    await server.request('POST', '/auth/logout', { user: { accessToken } });

    await expect(app.getText('Your session has ended')).toBeVisible();
  });
});
