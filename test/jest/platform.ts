import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler, Platform } from 'react-native';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;

/** Sets `Platform.OS` for each test of the enclosing `describe` block. */
export function setPlatformForTests(os: (typeof PHONE_PLATFORMS)[number]) {
  let replacedProperty: jest.ReplaceProperty<typeof Platform.OS>;
  beforeEach(() => {
    replacedProperty = jest.replaceProperty(Platform, 'OS', os);
  });
  afterEach(() => replacedProperty.restore());
}

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Replaces `BackHandler` for each test of the enclosing block. The returned function presses
 * Android's back button, and tells whether the app handled the press.
 */
export function mockBackButtonForTests(): () => boolean {
  let listeners: BackListener[] = [];

  beforeEach(() => {
    listeners = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
      listeners.unshift(listener);
      return {
        remove() {
          listeners = listeners.filter((other) => other !== listener);
        },
      };
    });
  });

  return () => {
    let isHandled = false;
    act(() => {
      isHandled = listeners.some((listener) => listener());
    });
    return isHandled;
  };
}

export function setAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      listener(status);
    }
  });
}
