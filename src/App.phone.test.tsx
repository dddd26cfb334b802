import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeDeviceServices } from '@test/fakes/deviceServices';
import { setAppState } from '@test/jest/appState';
import { FakeWebSocket } from '@test/jest/FakeWebSocket';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  openScreen,
  pressButton,
  submitCredentials,
} from '@test/jest/launchApp';
import { mockApi } from '@test/jest/mockApi';
import { act, screen } from '@testing-library/react-native';
import { endSession, setPreferences } from '@/stores';

it('renders Home from the cache without waiting for a request', async () => {
  await launchSignedInApp();

  expect(screen.getByTestId('total-balance')).toHaveTextContent('$30,000.00');
});

describe('at sign-out', () => {
  it('removes the saved balances', async () => {
    await launchSignedInApp();

    await act(() => endSession());
    await advanceTime(2_000);

    expect(`${await AsyncStorage.getItem('queries')}`).not.toContain('balances');
  });

  it("removes the account's notifications", async () => {
    const { notifications } = await launchSignedInApp();

    await act(() => endSession());

    expect(notifications.dismissAll).toHaveBeenCalledTimes(1);
  });
});

describe('background and foreground', () => {
  it('closes the stream in the background', async () => {
    await launchSignedInApp();
    FakeWebSocket.getLatest().simulateOpen();

    await setAppState('background');

    expect(FakeWebSocket.getLatest().readyState).not.toBe(FakeWebSocket.OPEN);
  });

  it('opens a new stream in the foreground', async () => {
    await launchSignedInApp();
    await setAppState('background');

    await setAppState('active');

    expect(FakeWebSocket.instances).toHaveLength(2);
  });
});

describe('with the camera denied', () => {
  async function openScanner() {
    const services = createFakeDeviceServices();
    jest.mocked(services.camera.requestPermission).mockResolvedValue('denied');
    jest.mocked(services.camera.getPermission).mockResolvedValue('denied');
    await launchSignedInApp({ services });
    await openScreen('ScanAddress', { returnTo: 'Send' });
    return services;
  }

  it('offers the settings', async () => {
    const { system } = await openScanner();

    await pressButton('Open Settings');

    expect(system.openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts the scanner after the camera is allowed in the settings', async () => {
    const { camera } = await openScanner();
    await setAppState('background');

    jest.mocked(camera.getPermission).mockResolvedValue('granted');
    await setAppState('active');

    expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
  });
});

describe('a push message is shown in the app', () => {
  async function deliverMessage(services: ReturnType<typeof createFakeDeviceServices>) {
    await launchSignedInApp({ services });
    const listener = jest.mocked(services.push.onMessage).mock.lastCall?.[0];
    await act(async () => listener?.({ id: '1', title: 'BTC arrived', body: '', data: {} }));
    await advanceTime();
  }

  it('when notifications are denied', async () => {
    const services = createFakeDeviceServices();
    jest.mocked(services.notifications.getPermission).mockResolvedValue('denied');

    await deliverMessage(services);

    expect(screen.getByText('BTC arrived')).toBeOnTheScreen();
  });

  it('when the system fails to show it', async () => {
    const services = createFakeDeviceServices();
    jest.mocked(services.notifications.show).mockRejectedValue(new Error('No channel'));

    await deliverMessage(services);

    expect(screen.getByText('BTC arrived')).toBeOnTheScreen();
  });
});

it('signs in without a country when the location is denied', async () => {
  await launchApp();

  await submitCredentials();

  expect(JSON.parse(mockApi.history.post[0]?.data)).toMatchObject({ deviceCountry: null });
});

it('stays locked when the biometric prompt is refused', async () => {
  const services = createFakeDeviceServices();
  jest.mocked(services.biometrics.authenticate).mockResolvedValue(false);
  setPreferences({ appLockTimeoutMs: 0 });

  await launchSignedInApp({ services });

  expect(screen.queryByTestId('total-balance')).toBeNull();
});
