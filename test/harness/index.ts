import { cp, rm } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { ConsolePage, DESKTOP_VIEWPORT } from './ConsolePage';
import { DevServer } from './DevServer';
import { createDataDirectory, startServerProcess } from './serverProcess';

export type { AppPage } from './AppPage';
export type { ConsolePage } from './ConsolePage';
export type { DevServer, TestUser } from './DevServer';
export { SEEDED_HOLDER } from './DevServer';
export { expect };

const SEED_TIMEOUT_MS = 120_000;

interface TestFixtures {
  /** Moves prices and runs market makers. Without it, prices stay constant. */
  isSimulatorEnabled: boolean;
  /** The test's own server, on a copy of the seed data. */
  server: DevServer;
  app: AppPage;
  staffConsole: ConsolePage;
}

interface WorkerFixtures {
  /** Seeding takes seconds, so each worker does it once. */
  seedDirectory: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  isSimulatorEnabled: [false, { option: true }],

  seedDirectory: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright requires a destructuring pattern.
    async ({}, use) => {
      const directory = await createDataDirectory();
      const serverProcess = await startServerProcess(directory);
      await serverProcess.stop();
      await use(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker', timeout: SEED_TIMEOUT_MS },
  ],

  server: [
    async ({ seedDirectory, isSimulatorEnabled }, use) => {
      const directory = await createDataDirectory();
      await cp(seedDirectory, directory, { recursive: true });
      const serverProcess = await startServerProcess(directory, { isSimulatorEnabled });
      const server = new DevServer(serverProcess.url);
      try {
        await use(server);
        expect(await server.getAuditViolations()).toEqual([]);
      } finally {
        await serverProcess.stop();
        await rm(directory, { recursive: true });
      }
    },
    // An automatic fixture is set up before `page`, so the server outlives the page's requests.
    { auto: true },
  ],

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
