import { type UseMutationOptions, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { v7 as createUuidV7 } from 'uuid';
import { isRefusal } from './ApiError';

interface IdempotentMutationOptions<Data, Variables>
  extends Omit<UseMutationOptions<Data, Error, Variables>, 'mutationFn'> {
  mutationFn(variables: Variables, idempotencyKey: string): Promise<Data>;
}

/**
 * `useMutation` for a request that moves money. Calls with equal variables share one idempotency
 * key until the outcome is known, so neither a retry nor a double tap can execute twice.
 */
export function useIdempotentMutation<Data, Variables = void>({
  mutationFn,
  ...options
}: IdempotentMutationOptions<Data, Variables>) {
  const keysByVariables = useRef(new Map<string, string>()).current;

  return useMutation<Data, Error, Variables>({
    ...options,
    async mutationFn(variables) {
      const serializedVariables = JSON.stringify(variables);
      const idempotencyKey = keysByVariables.get(serializedVariables) ?? createUuidV7();
      keysByVariables.set(serializedVariables, idempotencyKey);
      try {
        const data = await mutationFn(variables, idempotencyKey);
        keysByVariables.delete(serializedVariables);
        return data;
      } catch (error) {
        if (isRefusal(error)) {
          keysByVariables.delete(serializedVariables);
        }
        throw error;
      }
    },
  });
}
