import { randomUUID } from 'node:crypto';
import type { AppPage } from './AppPage';

export const PASSWORD = 'correct horse battery';

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Starts on Welcome. */
export async function submitSignUp(
  app: AppPage,
  { email = createEmail(), country = 'Germany', isUsPerson = false } = {},
): Promise<void> {
  await app.getButton('Create account').click();
  await app.getField('E-mail').fill(email);
  await app.getField('Password').fill(PASSWORD);
  await app.getButton('Country of residence').click();
  await app.getField('Search countries').fill(country);
  await app.getRadio(country).click();
  await app.getRadio(isUsPerson ? 'Yes' : 'No').click();
  await app.getButton('Create account').click();
}

/** Starts on Welcome. */
export async function submitSignIn(
  app: AppPage,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await app.getButton('Sign in').click();
  await app.getField('E-mail').fill(email);
  await app.getField('Password').fill(password);
  await app.getButton('Sign in').click();
}
