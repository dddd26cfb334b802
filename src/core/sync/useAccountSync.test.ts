import { createBalance } from '@test/fakes/apiData';
import { FakeWebSocket } from '@test/jest/FakeWebSocket';
import { renderHookWithProviders } from '@test/jest/render';
import { stream } from '@/core/api';
import { balancesQuery } from '@/core/query/balances';
import { useAccountSync } from './useAccountSync';

function renderSync() {
  const { queryClient } = renderHookWithProviders(useAccountSync);
  stream.connect();
  return { queryClient, socket: FakeWebSocket.getLatest() };
}

afterEach(() => stream.disconnect());

it('keeps the balances that a message does not mention', () => {
  const { queryClient, socket } = renderSync();
  queryClient.setQueryData(balancesQuery.queryKey, [
    createBalance('BTC', '1'),
    createBalance('USD', '5'),
  ]);

  socket.simulateMessage({ type: 'balances', items: [createBalance('BTC', '2')] });

  expect(queryClient.getQueryData(balancesQuery.queryKey)).toEqual([
    createBalance('BTC', '2'),
    createBalance('USD', '5'),
  ]);
});

it('invalidates the queries of a changed resource', () => {
  const { queryClient, socket } = renderSync();
  queryClient.setQueryData(['activity', 'orders'], []);

  socket.simulateMessage({ type: 'changed', resource: 'activity' });

  expect(queryClient.getQueryState(['activity', 'orders'])?.isInvalidated).toBe(true);
});

it('invalidates every query after a reconnection', () => {
  const { queryClient, socket } = renderSync();
  queryClient.setQueryData(['alerts'], []);

  socket.simulateMessage({ type: 'authenticated' });

  expect(queryClient.getQueryState(['alerts'])?.isInvalidated).toBe(true);
});
