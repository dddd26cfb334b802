import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { ConsolePage, DESKTOP_VIEWPORT } from './ConsolePage';
import { DevServer } from './DevServer';
import { startServerProcess } from './serverProcess';

export type { AppPage } from './AppPage';
export type { ConsolePage } from './ConsolePage';
export type { DevServer, TestUser } from './DevServer';
export { SEEDED_HOLDER } from './DevServer';
export { expect };

const SERVER_START_TIMEOUT_MS = 120_000;

interface TestFixtures {
  /** Shared by the tests of one worker, so a test sets every price that it depends on. */
  server: DevServer;
  app: AppPage;
  staffConsole: ConsolePage;
}

interface WorkerFixtures {
  /** `test.use({ serverFlags })` at the top of a file gives it a separate server. */
  serverFlags: string[];
  serverUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverFlags: [['--no-simulator', '--no-rate-limit'], { scope: 'worker', option: true }],

  serverUrl: [
    async ({ serverFlags }, use) => {
      const serverProcess = await startServerProcess(serverFlags);
      await use(serverProcess.url);
      await serverProcess.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  server: async ({ serverUrl }, use) => {
    const server = new DevServer(serverUrl);
    await use(server);
    await server.setFaults({});
    expect(await server.getAuditViolations()).toEqual([]);
  },

  app: async ({ page, server }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(new AppPage(page, server));
    expect(uncaughtErrors).toEqual([]);
  },

  staffConsole: async ({ browser, server }, use) => {
    const page = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) errors.push(message.text());
    });
    await use(new ConsolePage(page, server));
    await page.close();
    expect(errors).toEqual([]);
  },
});
