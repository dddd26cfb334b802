import { createFakeDeviceServices } from '@test/fakes/deviceServices';
import { renderHookWithProviders } from '@test/jest/render';
import { act } from '@testing-library/react-native';
import { version as getUuidVersion } from 'uuid';
import type { SecureStorage } from '@/core/device';
import { endSession, startSession } from '@/stores/session';
import { ApiError } from './ApiError';
import { RETRY_WINDOW_MS, restoreUnansweredRequests } from './unansweredRequests';
import { useIdempotentMutation } from './useIdempotentMutation';

const TIMEOUT = new ApiError({ kind: 'timeout', message: 'timeout' });
const SERVER_ERROR = new ApiError({ kind: 'response', status: 500, message: 'internal error' });
const RATE_LIMIT = new ApiError({
  kind: 'response',
  status: 429,
  code: 'rate_limited',
  message: 'rate limit',
});
const PROXY_RATE_LIMIT = new ApiError({ kind: 'response', status: 429, message: "a proxy's 429" });
const PROXY_TIMEOUT = new ApiError({ kind: 'response', status: 408, message: "a proxy's 408" });
const REFUSAL = new ApiError({ kind: 'response', status: 422, message: 'quote expired' });

interface Purchase {
  amount: string;
  quoteId: string;
}

const sendPurchase = jest.fn<Promise<void>, [Purchase, string]>();
let storage: SecureStorage;

/** Submits from a newly mounted component, as when the user leaves the screen and returns. */
async function submitPurchase({ amount = '10', quoteId = 'first', operation = 'buy' } = {}) {
  const { result, unmount } = renderHookWithProviders(() =>
    useIdempotentMutation({
      mutationKey: [operation],
      mutationFn: sendPurchase,
      getIntent: (purchase) => purchase.amount,
    }),
  );
  await act(() => Promise.allSettled([result.current.mutateAsync({ amount, quoteId })]));
  unmount();
}

function countKeys(): number {
  return new Set(sendPurchase.mock.calls.map(([, key]) => key)).size;
}

function getSentQuoteIds(): string[] {
  return sendPurchase.mock.calls.map(([{ quoteId }]) => quoteId);
}

beforeEach(async () => {
  sendPurchase.mockReset();
  storage = createFakeDeviceServices().secureStorage;
  await restoreUnansweredRequests(storage);
});

it('uses version 7 UUIDs', async () => {
  await submitPurchase();

  expect(sendPurchase.mock.calls.map(([, key]) => getUuidVersion(key))).toEqual([7]);
});

it.each([TIMEOUT, SERVER_ERROR, RATE_LIMIT, PROXY_RATE_LIMIT, PROXY_TIMEOUT])(
  'keeps the key after $message',
  async (error) => {
    sendPurchase.mockRejectedValueOnce(error);
    await submitPurchase();
    await submitPurchase();

    expect(sendPurchase.mock.calls[1]).toEqual(sendPurchase.mock.calls[0]);
  },
);

it('uses another key after a success', async () => {
  await submitPurchase();
  await submitPurchase();

  expect(countKeys()).toBe(2);
});

it('uses another key after a refusal', async () => {
  sendPurchase.mockRejectedValueOnce(REFUSAL);
  await submitPurchase();
  await submitPurchase();

  expect(countKeys()).toBe(2);
});

describe('after an unanswered request', () => {
  beforeEach(async () => {
    sendPurchase.mockRejectedValueOnce(TIMEOUT);
    await submitPurchase();
  });

  it('keeps the key across a restart', async () => {
    await restoreUnansweredRequests(storage);
    await submitPurchase();

    expect(sendPurchase.mock.calls[1]).toEqual(sendPurchase.mock.calls[0]);
  });

  it('repeats it in place of a new quote', async () => {
    await submitPurchase({ quoteId: 'second' });

    expect(getSentQuoteIds()).toEqual(['first', 'first']);
  });

  it('sends a new quote once the earlier one is refused', async () => {
    sendPurchase.mockRejectedValueOnce(REFUSAL);
    await submitPurchase({ quoteId: 'second' });

    expect(getSentQuoteIds()).toEqual(['first', 'first', 'second']);
  });

  it('withholds a new quote while the earlier one stays unanswered', async () => {
    sendPurchase.mockRejectedValueOnce(TIMEOUT);
    await submitPurchase({ quoteId: 'second' });

    expect(getSentQuoteIds()).toEqual(['first', 'first']);
  });

  it.each([{ amount: '20' }, { operation: 'sell' }])('uses another key for %j', async (change) => {
    await submitPurchase(change);

    expect(countKeys()).toBe(2);
  });

  it('uses another key after the retry window', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + RETRY_WINDOW_MS);
    await submitPurchase();
    now.mockRestore();

    expect(countKeys()).toBe(2);
  });

  it('uses another key in the next session', async () => {
    await startSession({ accessToken: 'access', refreshToken: 'refresh' });
    await endSession();
    await submitPurchase();

    expect(countKeys()).toBe(2);
  });
});
