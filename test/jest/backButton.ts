import { act } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

/** Emits Android's event for the back button, and returns whether the press left the app. */
export async function pressBackButton(): Promise<{ hasExited: boolean }> {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear().mockImplementation();
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  return { hasExited: exitApp.mock.calls.length > 0 };
}
