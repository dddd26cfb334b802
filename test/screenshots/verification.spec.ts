import { expect, test } from '../harness';
import { fillDetails } from '../harness/verificationFlows';

test('verification steps', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'none' });
  await app.navigate('VerifyIdentity');
  await expect(app.getButton('Start verification')).toBeVisible();
  await app.captureScreenshots('verify-intro');

  await app.getButton('Start verification').click();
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
