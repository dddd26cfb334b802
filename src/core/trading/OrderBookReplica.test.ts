import type { Schemas } from '@/core/api';
import { type Level, OrderBookReplica } from './OrderBookReplica';

function createLevels(sequence: number, bids: Level[] = [], asks: Level[] = []) {
  return { symbol: 'BTC', sequence, bids, asks };
}

async function createReplica(snapshot: Schemas['BookLevels']) {
  const fetchSnapshot = jest.fn().mockResolvedValue(snapshot);
  const replica = new OrderBookReplica({ fetchSnapshot, onChange: jest.fn() });
  await replica.resynchronize();
  return { replica, fetchSnapshot };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('replaces every level with the snapshot after a reconnection', async () => {
  const { replica, fetchSnapshot } = await createReplica(
    createLevels(10, [
      ['101', '1'],
      ['100', '1'],
    ]),
  );
  fetchSnapshot.mockResolvedValue(createLevels(2, [['99', '1']]));

  await replica.resynchronize();

  expect(replica.bids).toEqual([['99', '1']]);
});

it('becomes stale and fetches a snapshot when a sequence number is skipped', async () => {
  const { replica, fetchSnapshot } = await createReplica(createLevels(10));

  replica.applyDiff(createLevels(13, [['100', '1']]));

  expect(replica).toMatchObject({ status: 'stale', bids: [] });
  expect(fetchSnapshot).toHaveBeenCalledTimes(2);
});

it('stays stale when the snapshot is older than the buffered diffs', async () => {
  const { replica, fetchSnapshot } = await createReplica(createLevels(10));

  replica.applyDiff(createLevels(13));
  await jest.advanceTimersByTimeAsync(0);

  expect(replica.status).toBe('stale');
  expect(fetchSnapshot).toHaveBeenCalledTimes(2);
});

it('inserts, replaces and removes levels, keeping the best price first', async () => {
  const { replica } = await createReplica(
    createLevels(
      1,
      [
        ['100', '1'],
        ['98', '1'],
      ],
      [['101', '1']],
    ),
  );

  replica.applyDiff(
    createLevels(
      2,
      [
        ['99', '2'],
        ['100.00', '0'],
      ],
      [
        ['102', '3'],
        ['101', '5'],
      ],
    ),
  );

  expect(replica.bids).toEqual([
    ['99', '2'],
    ['98', '1'],
  ]);
  expect(replica.asks).toEqual([
    ['101', '5'],
    ['102', '3'],
  ]);
});

it('applies only the buffered diffs that are newer than the snapshot', async () => {
  const { replica } = await createReplica(createLevels(10));

  const synchronization = replica.resynchronize();
  replica.applyDiff(createLevels(10, [['100', '1']]));
  replica.applyDiff(createLevels(11, [['99', '1']]));
  await synchronization;

  expect(replica).toMatchObject({ status: 'live', bids: [['99', '1']] });
});

it('fetches the snapshot again after a failure', async () => {
  const { replica, fetchSnapshot } = await createReplica(createLevels(10));
  fetchSnapshot.mockRejectedValueOnce(new Error('timeout'));
  await replica.resynchronize();
  expect(replica.status).toBe('stale');

  await jest.runOnlyPendingTimersAsync();

  expect(replica.status).toBe('live');
});
