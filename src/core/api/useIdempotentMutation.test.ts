import { renderHookWithProviders } from '@test/jest/render';
import { act } from '@testing-library/react-native';
import { version as getUuidVersion } from 'uuid';
import { ApiError } from './ApiError';
import { useIdempotentMutation } from './useIdempotentMutation';

const TIMEOUT = new ApiError({ kind: 'timeout', message: 'timeout' });
const SERVER_ERROR = new ApiError({ kind: 'response', status: 500, message: 'internal error' });
const REFUSAL = new ApiError({ kind: 'response', status: 422, message: 'insufficient funds' });

/** Submits each amount in turn, failing each with `error` if given, and returns the keys used. */
async function collectKeys(amounts: string[], error?: ApiError): Promise<string[]> {
  const keys: string[] = [];
  const { result } = renderHookWithProviders(() =>
    useIdempotentMutation({
      async mutationFn(_: { amount: string }, idempotencyKey) {
        keys.push(idempotencyKey);
        if (error) throw error;
      },
    }),
  );
  for (const amount of amounts) {
    await act(() => Promise.allSettled([result.current.mutateAsync({ amount })]));
  }
  return keys;
}

it('uses version 7 UUIDs', async () => {
  expect((await collectKeys(['10'])).map(getUuidVersion)).toEqual([7]);
});

it.each([TIMEOUT, SERVER_ERROR])('keeps the key after $message', async (error) => {
  const [firstKey, secondKey] = await collectKeys(['10', '10'], error);

  expect(secondKey).toBe(firstKey);
});

it('uses another key for other variables', async () => {
  expect(new Set(await collectKeys(['10', '20'], TIMEOUT)).size).toBe(2);
});

it('uses another key after a success', async () => {
  expect(new Set(await collectKeys(['10', '10'])).size).toBe(2);
});

it('uses another key after a refusal', async () => {
  expect(new Set(await collectKeys(['10', '10'], REFUSAL)).size).toBe(2);
});
