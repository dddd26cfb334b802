import { shallow } from 'zustand/shallow';

interface MutationOutcome<Variables> {
  variables: Variables | undefined;
  error: Error | null;
}

/** Returns the mutation's error for as long as the form still holds the request that caused it. */
export function getCurrentError<Variables>(
  { variables, error }: MutationOutcome<Variables>,
  request: Variables | undefined,
): Error | null {
  return shallow(variables, request) ? error : null;
}
