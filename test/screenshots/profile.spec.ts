import { expect, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';

const SHEETS = [
  { row: /^Fee tier/, name: 'profile-fees' },
  { row: /^Default mode/, name: 'profile-mode' },
  { row: /^Display currency/, name: 'profile-currency' },
  { row: /^Language/, name: 'profile-language' },
  { row: /^Theme/, name: 'profile-theme' },
  { row: /^Notifications/, name: 'profile-notifications' },
  { row: /^Sign out/, name: 'profile-sign-out' },
];

test('profile', async ({ app }) => {
  const user = await app.openAsNewUser();
  await app.navigate('Profile');
  await captureWhenShown(app, user.email, 'profile');

  await app.getButton('Delete account').scrollIntoViewIfNeeded();
  await app.captureScreenshots('profile-end');
});

test('profile of a new account', async ({ app }) => {
  const user = await app.openAsNewUser({ kycStatus: 'none', emailConfirmed: false });
  await app.navigate('Profile');
  await captureWhenShown(app, user.email, 'profile-unverified');
});

test('security while offline', async ({ app, context, server }) => {
  await app.openAsNewUser();
  await expect(app.getText('Total balance')).toBeVisible();
  await context.route(`${server.url}/**`, (route) => route.abort());
  await app.navigate('Security');
  await captureWhenShown(app, 'You’re offline', 'security-offline');
});

for (const { row, name } of SHEETS) {
  test(`${name} sheet`, async ({ app, page }) => {
    await app.openAsNewUser();
    await app.navigate('Profile');
    await app.getButton(row).click();
    await page.getByRole('dialog').waitFor();
    await app.captureScreenshots(name);
  });
}
