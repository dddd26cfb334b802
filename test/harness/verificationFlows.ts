import type { AppPage } from './AppPage';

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
