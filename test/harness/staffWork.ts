// An admin's work: funds that wait for one, and their decisions.

import type { DevServer, TestUser } from './DevServer';
import { createCardholder, payByCard } from './spendCardFlows';

const BITCOIN_ADDRESS = 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4';

/** Worth more than the approval threshold at any BTC price from 25,001 USD. */
export async function createLargeWithdrawal(server: DevServer) {
  const user = await server.createUser({ balances: { BTC: '3' } });
  const body = { symbol: 'BTC', network: 'bitcoin', address: BITCOIN_ADDRESS, amount: '2' };
  const { id } = await server.request<{ id: string }>('POST', '/transfers', { user, body });
  const [mail] = await server.getMail(user.email);
  const code = mail?.text.match(/\d{6}/)?.[0];
  await server.request('POST', `/transfers/${id}/confirm`, { user, body: { code } });
  return { user, transferId: id };
}

/** Deposits 250 XRP without a destination tag, and returns the transaction hash. */
export async function createUnassignedDeposit(server: DevServer): Promise<string> {
  const asset = { symbol: 'XRP', network: 'xrp' };
  const { address } = await server.request<{ address: string }>('POST', '/deposit-addresses', {
    user: await server.createUser(),
    body: asset,
  });
  const body = { ...asset, address, amount: '250', confirmations: 100 };
  return (await server.request<{ txHash: string }>('POST', '/dev/deposits', { body })).txHash;
}

/** Refunds 40 USD from `merchant` to the card of a deleted account. */
export async function createUnassignedRefund(server: DevServer, merchant: string): Promise<void> {
  const user = await createCardholder(server);
  const { authorizationId } = await payByCard(server, user, merchant, '100');
  await server.request('DELETE', '/me', { user });
  await server.request('POST', '/dev/card-refunds', {
    body: { authorizationId, fiatAmount: '40' },
  });
}

export async function rejectWithdrawal(server: DevServer, transferId: string): Promise<void> {
  const user = await server.createUser({ role: 'admin' });
  await server.request('POST', `/admin/withdrawals/${transferId}/reject`, { user });
}

export async function freezeAccount(server: DevServer, { userId }: TestUser): Promise<void> {
  const user = await server.createUser({ role: 'admin' });
  const body = { reason: 'Stolen card reported' };
  await server.request('POST', `/admin/users/${userId}/freeze`, { user, body });
}
