import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import type { DevServer, TestUser } from './DevServer';
import { SCREENSHOT_DIRECTORY } from './screenshots';

export const DESKTOP_VIEWPORT = { width: 1360, height: 850 };

/** The console's production build, as the test's server serves it, in a window of its own. */
export class ConsolePage {
  readonly page: Page;
  private readonly server: DevServer;

  constructor(page: Page, server: DevServer) {
    this.page = page;
    this.server = server;
  }

  async open(pagePath = '/'): Promise<void> {
    await this.page.goto(`${this.server.url}/console${pagePath}`);
  }

  /** Opens a page with a saved session, without the sign-in form. */
  async openAsNewStaff(role: 'agent' | 'admin', pagePath = '/'): Promise<TestUser> {
    const staff = await this.server.createUser({ role });
    await this.page.addInitScript(
      (tokens) => sessionStorage.setItem('session.tokens', tokens),
      JSON.stringify(staff),
    );
    await this.open(pagePath);
    return staff;
  }

  async submitSignIn({ email, password }: Pick<TestUser, 'email' | 'password'>): Promise<void> {
    await this.open();
    await this.fillFields({ 'E-mail': email, Password: password });
    await this.getButton('Sign in').click();
  }

  async navigate(label: string): Promise<void> {
    await this.page.getByRole('navigation').getByRole('link', { name: label }).click();
  }

  /** While a dialog is open, only its buttons match. */
  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true });
  }

  getRow(text: string): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text);
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async chooseOption(label: string, option: string): Promise<void> {
    await this.page.getByRole('combobox', { name: label, exact: true }).click();
    await this.page.getByRole('option', { name: option, exact: true }).click();
  }

  async searchTable(text: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(text);
  }

  async clickRowButton(rowText: string, name: string): Promise<void> {
    await this.getRow(rowText).getByRole('button', { name, exact: true }).click();
  }

  /** Submits the open dialog and waits until it has closed, which it does only on success. */
  async submitDialog(name: string): Promise<void> {
    const dialog = this.page.getByRole('dialog');
    await dialog.getByRole('button', { name, exact: true }).click();
    await expect(dialog).toBeHidden();
  }

  /** Writes the current page to `screenshots/console-<name>.<scheme>.png`, dark and light. */
  async captureScreenshots(name: string): Promise<void> {
    await expect(this.page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await expect(this.page.locator(`.radix-themes.${colorScheme}`).first()).toBeAttached();
      await this.page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `console-${name}.${colorScheme}.png`),
        animations: 'disabled',
      });
    }
  }
}
