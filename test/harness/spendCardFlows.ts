import type { DevServer, TestUser } from './DevServer';

/** The time that the fake issuer takes to approve an application. */
export const CARD_REVIEW_SECONDS = 20;

/** A user with 100 USDT, at 1 USD, and an active card that it funds. */
export async function createCardholder(server: DevServer): Promise<TestUser> {
  await server.setPrice('USDT', '1');
  const user = await server.createUser({ balances: { USDT: '100' } });
  await server.request('POST', '/card', { user, body: { fundingSymbol: 'USDT' } });
  await server.advanceClock(CARD_REVIEW_SECONDS);
  return user;
}

export function payByCard(
  server: DevServer,
  { userId }: TestUser,
  merchant: string,
  fiatAmount: string,
) {
  return server.request<{ approved: boolean; authorizationId: string }>(
    'POST',
    '/dev/card-spends',
    {
      body: { userId, merchant, fiatAmount },
    },
  );
}
