import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

beforeEach(() => {
  AppState.currentState = 'active';
});

export function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  return act(async () => {
    for (const listener of [...listeners]) listener(status);
  });
}
