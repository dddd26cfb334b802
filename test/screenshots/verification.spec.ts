import { expect, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { fillDetails, reviewVerification } from '../harness/verificationFlows';

test('verification steps', async ({ app, server }) => {
  const user = await app.openAsNewUser({ kycStatus: 'none' });
  await app.navigate('VerifyIdentity');
  await expect(app.getButton('Start verification')).toBeVisible();
  await app.captureScreenshots('verify-intro');

  await app.getButton('Start verification').click();
  await app.getButton('Continue').click();
  await captureWhenShown(app, 'Enter the day', 'verify-details-errors');

  await fillDetails(app);
  await app.captureScreenshots('verify-details');

  await app.getButton('Continue').click();
  await app.captureScreenshots('verify-id-camera');

  await app.getButton('Take photo').click();
  await app.getButton('Use this photo').click();
  await app.getButton('Take photo').click();
  await app.captureScreenshots('verify-selfie');

  await app.getButton('Use this photo').click();
  await app.captureScreenshots('verify-review');

  await app.getButton('Send for review').click();
  await expect(app.getButton('Done')).toBeVisible();
  await app.captureScreenshots('verify-pending');

  await reviewVerification(server, user.email, 'approve');
  await captureWhenShown(app, 'You’re verified', 'verify-approved');
});

test('rejected verification', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'rejected' });
  await app.navigate('VerifyIdentity');
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreenshots('verify-rejected');

  await app.setDevice({ cameraPermission: 'denied' });
  await app.getButton('Try again').click();
  await fillDetails(app);
  await app.getButton('Continue').click();
  await expect(app.getButton('Open settings')).toBeVisible();
  await app.captureScreenshots('verify-camera-denied');
});
