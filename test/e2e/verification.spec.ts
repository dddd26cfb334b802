import { type AppPage, expect, test } from '../harness';
import { createEmail, submitSignUp } from '../harness/authFlows';
import {
  fillDetails,
  reviewVerification,
  submitVerification,
  takePhoto,
} from '../harness/verificationFlows';

const PENDING_TITLE = 'We’re checking your details';

async function openDetailsStep(app: AppPage) {
  await app.openAsNewUser({ kycStatus: 'none' });
  await app.navigate('VerifyIdentity');
  await app.getButton('Start verification').click();
}

test('a new user goes from sign-up to pending to approved', async ({ app, server }) => {
  const email = createEmail();
  await app.open();
  await submitSignUp(app, { email });
  await app.getButton('Start verification').click();

  await submitVerification(app);
  await expect(app.getText(PENDING_TITLE)).toBeVisible();

  await reviewVerification(server, email, 'approve');
  await expect(app.getText('You’re verified')).toBeVisible();
});

test('a rejected user reads the reason and resubmits', async ({ app, server }) => {
  const user = await app.openAsNewUser({ kycStatus: 'pending' });
  await app.navigate('VerifyIdentity');
  await reviewVerification(server, user.email, 'reject', { reason: 'The ID photo is blurred.' });
  await expect(app.getText('The ID photo is blurred.')).toBeVisible();

  await app.getButton('Try again').click();
  await submitVerification(app);

  await expect(app.getText(PENDING_TITLE)).toBeVisible();
});

test.describe('the review step', () => {
  test.beforeEach(async ({ app }) => {
    await openDetailsStep(app);
    await fillDetails(app);
    await app.getButton('Continue').click();
    await takePhoto(app);
    await takePhoto(app);
  });

  test('shows an edited name', async ({ app }) => {
    await app.getButton('Edit details').click();
    await app.getField('Full legal name').fill('Maria Weber');

    await app.getButton('Continue').click();

    await expect(app.getButton('Send for review')).toBeVisible();
    await expect(app.getText('Maria Weber')).toBeVisible();
  });

  test('returns after a retaken photo', async ({ app }) => {
    await app.getButton('Retake the photo of your ID').click();

    await takePhoto(app);

    await expect(app.getButton('Send for review')).toBeVisible();
  });
});

test('a person under 18 cannot continue', async ({ app }) => {
  await openDetailsStep(app);
  await fillDetails(app, { year: `${new Date().getFullYear() - 10}` });

  await app.getButton('Continue').click();

  await expect(app.getText('You must be at least 18')).toBeVisible();
});

test('a denied camera permission leads to system settings', async ({ app, page }) => {
  await openDetailsStep(app);
  await app.setDevice({ cameraPermission: 'denied' });
  await fillDetails(app);
  await app.getButton('Continue').click();

  await app.getButton('Open settings').click();

  await expect.poll(() => page.evaluate(() => window.sternaDevice.openSettingsCount)).toBe(1);
});

test('a photo can be chosen when the camera is denied', async ({ app }) => {
  await openDetailsStep(app);
  await app.setDevice({ cameraPermission: 'denied' });
  await fillDetails(app);
  await app.getButton('Continue').click();

  await app.getButton('Choose from photos').click();

  await expect(app.getButton('Use this photo')).toBeVisible();
});

test('leaving with typed details asks first', async ({ app, page }) => {
  await openDetailsStep(app);
  await fillDetails(app);

  await app.getButton('Back').click();
  await app.getButton('Do this later').click();
  await app.getButton('Leave').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
