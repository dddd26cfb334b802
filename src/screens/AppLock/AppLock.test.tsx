import { createFakeDeviceServices } from '@test/fakes/deviceServices';
import { renderWithProviders } from '@test/jest/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { Text } from '@/components';
import { setPreferences } from '@/stores';
import { useAppLockStore } from '@/stores/appLock';
import { useSessionStore } from '@/stores/session';
import { AppLock } from './AppLock';

const TIMEOUT_MS = 60_000;
const START_TIME_MS = Date.UTC(2027, 0, 15);
const BALANCE = '$1,000';

async function launchApp({ isAuthenticated = true, isSignedIn = true } = {}) {
  const services = createFakeDeviceServices();
  const authenticate = jest.mocked(services.biometrics.authenticate);
  authenticate.mockResolvedValue(isAuthenticated);
  useSessionStore.setState({ tokens: isSignedIn ? { accessToken: 'a', refreshToken: 'r' } : null });
  renderWithProviders(
    <AppLock>
      <Text>{BALANCE}</Text>
    </AppLock>,
    { services },
  );
  await act(async () => {});
  return authenticate;
}

/** Launches and unlocks the app. Every later prompt fails. */
async function launchUnlockedApp() {
  const authenticate = await launchApp();
  return authenticate.mockClear().mockResolvedValue(false);
}

async function changeAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    for (const [, listener] of calls) listener(status);
  });
}

/** Only the wall clock moves, as when the phone sleeps: no timer fires. */
async function leaveApp(durationMs: number) {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await changeAppState('active');
}

function isBalanceShown() {
  return screen.queryByText(BALANCE) !== null;
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['queueMicrotask', 'nextTick'] });
  jest.mocked(AppState.addEventListener).mockClear();
  useAppLockStore.setState(useAppLockStore.getInitialState(), true);
  setPreferences({ appLockTimeoutMs: TIMEOUT_MS });
});

afterEach(() => {
  jest.useRealTimers();
});

it('stays locked at launch when authentication fails', async () => {
  await launchApp({ isAuthenticated: false });
  expect(isBalanceShown()).toBe(false);
});

it('opens at launch when authentication succeeds', async () => {
  await launchApp();
  expect(isBalanceShown()).toBe(true);
});

it('does not prompt when the lock is off', async () => {
  setPreferences({ appLockTimeoutMs: null });
  expect(await launchApp()).not.toHaveBeenCalled();
});

it('does not prompt when nobody is signed in', async () => {
  expect(await launchApp({ isSignedIn: false })).not.toHaveBeenCalled();
});

it('stays open after less than the timeout in the background', async () => {
  await launchUnlockedApp();
  await leaveApp(TIMEOUT_MS - 1);
  expect(isBalanceShown()).toBe(true);
});

it('locks after the timeout in the background', async () => {
  await launchUnlockedApp();
  await leaveApp(TIMEOUT_MS);
  expect(isBalanceShown()).toBe(false);
});

it('locks when the clock was set back', async () => {
  await launchUnlockedApp();
  await leaveApp(-1_000);
  expect(isBalanceShown()).toBe(false);
});

it('covers the content while in the background', async () => {
  await launchUnlockedApp();
  await changeAppState('background');
  expect(isBalanceShown()).toBe(false);
});

it('ignores a system dialog that only makes the app inactive', async () => {
  setPreferences({ appLockTimeoutMs: 0 });
  await launchUnlockedApp();
  await changeAppState('inactive');
  await changeAppState('active');
  expect(isBalanceShown()).toBe(true);
});

it('does not prompt again by itself after a cancelled passcode prompt', async () => {
  const authenticate = await launchApp({ isAuthenticated: false });
  await leaveApp(1_000);
  expect(authenticate).toHaveBeenCalledTimes(1);
});

it('stays open after a passcode prompt that put the app in the background', async () => {
  setPreferences({ appLockTimeoutMs: 0 });
  const authenticate = await launchApp({ isAuthenticated: false });
  await changeAppState('background');
  authenticate.mockResolvedValueOnce(true);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));
  await changeAppState('active');
  expect(isBalanceShown()).toBe(true);
});
