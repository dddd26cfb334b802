import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

export async function captureWhenShown(app: AppPage, text: string | RegExp, name: string) {
  await expect(app.getText(text).first()).toBeVisible();
  await app.captureScreenshots(name);
}
