import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createAsset, createBalance, createUser } from '@test/fakes/apiData';
import { createFakeDeviceServices } from '@test/fakes/deviceServices';
import { FakeWebSocket } from '@test/jest/FakeWebSocket';
import { createErrorBody, mockApi } from '@test/jest/mockApi';
import {
  mockBackButtonForTests,
  PHONE_PLATFORMS,
  setAppState,
  setPlatformForTests,
} from '@test/jest/platform';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { AppState, BackHandler } from 'react-native';
import type { DeviceServices } from '@/core/device';
import { createQueryClient, persistOptions, queryClient } from '@/core/query/client';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/types';
import { setPreferences } from '@/stores';
import { TOKENS_STORAGE_KEY } from '@/stores/session';
import { App } from '../App';

const pressBackButton = mockBackButtonForTests();
let services: DeviceServices;

async function saveAccountCache() {
  const savedClient = createQueryClient();
  savedClient.setQueryData(['user'], createUser());
  savedClient.setQueryData(['assets'], [createAsset('BTC')]);
  savedClient.setQueryData(['balances'], [createBalance('BTC', '0.5')]);
  savedClient.setQueryData(['alerts'], []);
  await persistQueryClientSave({ ...persistOptions, queryClient: savedClient });
  const prices = { BTC: { price: '60000', change24h: '0', high24h: '60000', low24h: '60000' } };
  await AsyncStorage.setItem('prices', JSON.stringify({ prices, fxRates: {}, asOf: Date.now() }));
}

async function launchApp() {
  render(<App services={services} apiUrl="https://api.sterna.test" />);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Starts from a saved session and cache. No request is ever answered. */
async function launchSignedInApp() {
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };
  await services.secureStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens));
  const saving = saveAccountCache();
  await jest.advanceTimersByTimeAsync(2_000);
  await saving;
  mockApi.onAny().reply(() => new Promise(() => {}));
  await launchApp();
}

async function openScreen(name: keyof RootStackParamList, params?: object) {
  act(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
});

beforeEach(async () => {
  services = createFakeDeviceServices();
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
  queryClient.clear();
  setPreferences({ appLockTimeoutMs: null });
  await AsyncStorage.clear();
});

describe.each(PHONE_PLATFORMS)('on %s', (platform) => {
  setPlatformForTests(platform);

  it('renders Home from the cache without waiting for a request', async () => {
    await launchSignedInApp();

    expect(screen.getByTestId('total-balance')).toHaveTextContent('$30,000.00');
  });

  it('closes the stream in the background', async () => {
    await launchSignedInApp();
    FakeWebSocket.getLatest().simulateOpen();

    setAppState('background');

    expect(FakeWebSocket.getLatest().readyState).not.toBe(FakeWebSocket.OPEN);
  });

  it('opens a new stream in the foreground', async () => {
    await launchSignedInApp();
    setAppState('background');

    setAppState('active');

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('offers the settings when the camera is denied', async () => {
    jest.mocked(services.camera.requestPermission).mockResolvedValue('denied');
    jest.mocked(services.camera.getPermission).mockResolvedValue('denied');
    await launchSignedInApp();
    await openScreen('ScanAddress', { returnTo: 'Send' });

    await pressButton('Open Settings');

    expect(services.system.openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts the scanner after the camera is allowed in the settings', async () => {
    jest.mocked(services.camera.requestPermission).mockResolvedValue('denied');
    jest.mocked(services.camera.getPermission).mockResolvedValueOnce('denied');
    await launchSignedInApp();
    await openScreen('ScanAddress', { returnTo: 'Send' });

    setAppState('background');
    setAppState('active');

    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });

  it('shows a message in the app when notifications are denied', async () => {
    jest.mocked(services.notifications.getPermission).mockResolvedValue('denied');
    await launchSignedInApp();
    const [[deliverMessage]] = jest.mocked(services.push.onMessage).mock.calls;

    await act(async () => deliverMessage({ id: '1', title: 'BTC arrived', body: '', data: {} }));

    expect(await screen.findByText('BTC arrived')).toBeOnTheScreen();
  });

  it('signs in without a country when the location is denied', async () => {
    await submitCredentials();

    expect(JSON.parse(mockApi.history.post[0].data)).toMatchObject({ deviceCountry: null });
  });

  it.each([
    ['Tabs', { screen: 'Home' }],
    ['Tabs', { screen: 'Markets' }],
    ['Tabs', { screen: 'Wallet' }],
    ['AssetDetail', { symbol: 'BTC' }],
    ['LiteOrder', { side: 'sell' }],
    ['Profile', undefined],
  ] as const)('names every button of %s %j for a screen reader', async (name, params) => {
    await launchSignedInApp();
    await openScreen(name, params);

    expect(screen.getAllByRole('button', { name: /\S/ })).toHaveLength(
      screen.getAllByRole('button').length,
    );
  });
});

/** Opens Sign in, and submits a password that the server accepts pending a second factor. */
async function submitCredentials() {
  mockApi.onPost('/auth/login').reply(403, createErrorBody('totp_required'));
  await launchApp();
  await pressButton('Sign in');
  fireEvent.changeText(screen.getByLabelText(t('auth.email.label')), 'user@sterna.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Sign in');
}

describe("Android's back button", () => {
  setPlatformForTests('android');

  it('returns to the previous screen', async () => {
    await launchSignedInApp();
    await openScreen('Profile');

    pressBackButton();

    expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
  });

  it('is not taken by a sheet that was open before a link opened another screen', async () => {
    await launchSignedInApp();
    await openScreen('Profile');
    await pressButton('Sign out');
    await openScreen('Alerts');

    pressBackButton();

    expect(navigationRef.getCurrentRoute()?.name).toBe('Profile');
  });

  it('is left to the system on Home', async () => {
    await launchSignedInApp();

    expect(pressBackButton()).toBe(false);
  });

  it('returns to the previous step of a form', async () => {
    await submitCredentials();
    expect(screen.queryByLabelText('Password')).toBeNull();

    pressBackButton();

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  it('leaves a locked app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await launchSignedInApp();
    await openScreen('Profile');
    jest.mocked(services.biometrics.authenticate).mockResolvedValue(false);
    await act(async () => setPreferences({ appLockTimeoutMs: 0 }));

    pressBackButton();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
