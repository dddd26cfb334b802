import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';
import { createEmail, submitSignUp } from './authFlows';
import type { DevServer } from './DevServer';

export async function fillDetails(app: AppPage, { year = '1990' } = {}): Promise<void> {
  await app.getField('Full legal name').fill('Maria Keller');
  await app.getField('Day').fill('7');
  await app.getField('Month').fill('3');
  await app.getField('Year').fill(year);
}

export async function takePhoto(app: AppPage): Promise<void> {
  await app.getButton('Take photo').click();
  await app.getButton('Use this photo').click();
}

/** Starts on the details step. */
export async function submitVerification(app: AppPage): Promise<void> {
  await fillDetails(app);
  await app.getButton('Continue').click();
  await takePhoto(app);
  await takePhoto(app);
  await app.getButton('Send for review').click();
}

/** Decides the user's submission as an admin. */
export async function reviewVerification(
  server: DevServer,
  email: string,
  decision: 'approve' | 'reject',
  body?: object,
) {
  const admin = await server.createUser({ role: 'admin' });
  const { items } = await server.request<{ items: { id: string }[] }>(
    'GET',
    `/admin/kyc?search=${encodeURIComponent(email)}`,
    { user: admin },
  );
  await server.request('POST', `/admin/kyc/${items[0]?.id}/${decision}`, { user: admin, body });
}

/** Goes from the first launch to the Home of an approved user. */
export async function signUpAndVerify(app: AppPage, server: DevServer): Promise<void> {
  const email = createEmail();
  await app.open();
  await submitSignUp(app, { email });
  await app.getButton('Start verification').click();
  await submitVerification(app);
  await expect(app.getText('We’re checking your details')).toBeVisible();
  await reviewVerification(server, email, 'approve');
  await expect(app.getText('You’re verified')).toBeVisible();
  await app.getButton('Done').click();
}
