import type { Locator, Page } from '@playwright/test';
import type { DeviceControls } from '../../dev/device/controls';
import type { DevServer, TestUser, UserOptions } from './DevServer';
import { captureVariants } from './screenshots';

const TOKENS_STORAGE_KEY = 'secure-storage:session.tokens';

/** The app's browser preview, connected to the test's server. */
export class AppPage {
  private readonly page: Page;
  private readonly server: DevServer;

  constructor(page: Page, server: DevServer) {
    this.page = page;
    this.server = server;
  }

  /** Launches the app. `linkPath` is a deep link without `sterna://`. */
  async open(linkPath = ''): Promise<void> {
    await this.page.addInitScript((apiUrl) => {
      window.sternaApiUrl = apiUrl;
    }, this.server.url);
    await this.page.goto(`${process.env.PREVIEW_URL}${linkPath}`);
    await this.page.waitForFunction(() => window.sternaPreview?.isReady());
  }

  /** Quits the app. Its storage remains for the next `open`. */
  async close(): Promise<void> {
    await this.page.goto('about:blank');
  }

  /** Launches the app with a saved session, without the sign-in form. */
  async openAs(
    { email, password }: Pick<TestUser, 'email' | 'password'>,
    totpCode?: string,
  ): Promise<void> {
    const { accessToken, refreshToken } = await this.server.request<Record<string, string>>(
      'POST',
      '/auth/login',
      { body: { email, password, totpCode, deviceName: 'iPhone' } },
    );
    await this.page.addInitScript(
      ({ origin, key, tokens }) => {
        // A reload must keep rotated or removed tokens, so each pair is written only once.
        if (location.origin === origin && !sessionStorage.getItem(tokens)) {
          sessionStorage.setItem(tokens, 'written');
          localStorage.setItem(key, tokens);
        }
      },
      {
        origin: new URL(`${process.env.PREVIEW_URL}`).origin,
        key: TOKENS_STORAGE_KEY,
        tokens: JSON.stringify({ accessToken, refreshToken }),
      },
    );
    await this.open();
  }

  async openAsNewUser(options?: UserOptions): Promise<TestUser> {
    const user = await this.server.createUser(options);
    await this.openAs(user);
    return user;
  }

  /** Opens a route of the root stack. For a tab: `navigate('Tabs', { screen: 'Markets' })`. */
  async navigate(screenName: string, params?: object): Promise<void> {
    await this.page.evaluate(
      (route) => window.sternaPreview.navigate(route.screenName, route.params),
      {
        screenName,
        params,
      },
    );
  }

  /** Changes the simulated device of the open app. */
  async setDevice(
    changes: Partial<Omit<DeviceControls, 'emitPush' | 'tapNotification'>>,
  ): Promise<void> {
    await this.page.evaluate((fields) => void Object.assign(window.sternaDevice, fields), changes);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRadio(name: string | RegExp): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  /** Unlike `page.getByText`, ignores the screens below the top one, which stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getField(label: string | RegExp): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  captureScreenshots(name: string): Promise<void> {
    return captureVariants(this.page, name);
  }
}
