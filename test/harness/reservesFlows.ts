import type { Page } from '@playwright/test';
import type { AppPage } from './AppPage';
import type { DevServer } from './DevServer';
import { DAY_SECONDS } from './savings';

export async function openReservesAfterSnapshot(
  app: AppPage,
  server: DevServer,
  balances: Record<string, string>,
): Promise<void> {
  const user = await server.createUser({ balances });
  await server.advanceClock(DAY_SECONDS);
  await app.openAs(user);
  await app.navigate('Reserves');
}

/** Changes the first amount of each downloaded proof, so that it no longer matches the snapshot. */
export async function tamperWithProof(page: Page): Promise<void> {
  await page.route('**/reserves/proof', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.balances[0].amount = '123';
    await route.fulfill({ response, json });
  });
}
