import {
  hashKey,
  type MutationKey,
  type UseMutationOptions,
  useMutation,
} from '@tanstack/react-query';
import { v7 as createUuidV7 } from 'uuid';
import { isRefusal } from './ApiError';
import {
  findUnansweredRequest,
  removeUnansweredRequest,
  saveUnansweredRequest,
  type UnansweredRequest,
} from './unansweredRequests';

interface IdempotentMutationOptions<Data, Variables>
  extends Omit<UseMutationOptions<Data, Error, Variables>, 'mutationFn'> {
  /** Identifies the operation, including the parameters of its path. */
  mutationKey: MutationKey;
  mutationFn(variables: Variables, idempotencyKey: string): Promise<Data>;
  /** Selects what the user chose, without values that change between attempts, such as a quote id. */
  getIntent?(variables: Variables): unknown;
}

/**
 * `useMutation` for a request that moves money. While a request is unanswered, a call with the same
 * intent repeats it with its idempotency key, also from another screen or after a restart.
 */
export function useIdempotentMutation<Data, Variables = void>({
  mutationFn,
  getIntent = (variables) => variables,
  ...options
}: IdempotentMutationOptions<Data, Variables>) {
  async function sendRequest(intent: string, request: UnansweredRequest<Variables>): Promise<Data> {
    await saveUnansweredRequest(intent, request);
    try {
      const data = await mutationFn(request.variables, request.idempotencyKey);
      await removeUnansweredRequest(intent);
      return data;
    } catch (error) {
      if (isRefusal(error)) await removeUnansweredRequest(intent);
      throw error;
    }
  }

  return useMutation<Data, Error, Variables>({
    ...options,
    async mutationFn(variables) {
      const intent = hashKey([options.mutationKey, getIntent(variables)]);
      const earlierRequest = findUnansweredRequest<Variables>(intent);
      if (earlierRequest) {
        try {
          return await sendRequest(intent, earlierRequest);
        } catch (error) {
          // A refusal proves that the earlier request was never executed, so a newer one can follow.
          const isSameRequest = hashKey([earlierRequest.variables]) === hashKey([variables]);
          if (isSameRequest || !isRefusal(error)) throw error;
        }
      }
      return sendRequest(intent, {
        idempotencyKey: createUuidV7(),
        variables,
        sentAtMs: Date.now(),
      });
    },
  });
}
