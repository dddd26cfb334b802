import type { Schemas } from '../../src/core/api/types';
import type { DevServer, TestUser } from './DevServer';

export const DAY_SECONDS = 24 * 60 * 60;

/** Creates a weekly plan for 50 USD of BTC, whose first run is in a week. */
export function createPlan(server: DevServer, user: TestUser, fields: object = {}) {
  const { paymentMethodId } = user;
  const body = { symbol: 'BTC', fiatAmount: '50', frequency: 'weekly', paymentMethodId, ...fields };
  return server.request<Schemas['RecurringBuy']>('POST', '/recurring', { body, user });
}

/** Runs a weekly plan's first buy and the two retries that follow a failure. */
export async function advanceThroughThreeAttempts(server: DevServer): Promise<void> {
  for (const dayCount of [7, 1, 1]) {
    await server.advanceClock(dayCount * DAY_SECONDS);
  }
}

/** Subscribes to the seeded USDT product of `type`. */
export async function subscribeToUsdt(
  server: DevServer,
  user: TestUser,
  { type, amount }: { type: Schemas['EarnType']; amount: string },
): Promise<void> {
  const { items } = await server.request<{ items: Schemas['EarnProduct'][] }>(
    'GET',
    '/earn/products',
    { user },
  );
  const product = items.find((item) => item.symbol === 'USDT' && item.type === type);
  const body = { productId: product?.id, amount };
  await server.request('POST', '/earn/subscribe', { body, user });
}
