import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { t } from 'i18next';
import type { Schemas } from '@/core/api';
import type { DeviceServices } from '@/core/device';
import { createQueryClient, queryClient } from '@/core/query/client';
import { persistOptions } from '@/core/query/persistence';
import { navigationRef } from '@/navigation/navigationRef';
import { usePreferences } from '@/stores';
import { useAppLockStore } from '@/stores/appLock';
import { TOKENS_STORAGE_KEY } from '@/stores/session';
import { App } from '../../App';
import { createAsset, createBalance, createUser } from '../fakes/apiData';
import { createFakeDeviceServices } from '../fakes/deviceServices';
import { createErrorBody, mockApi } from './mockApi';

/** Longer than the interval at which the query cache is saved. */
const CACHE_SAVE_DELAY_MS = 2_000;

jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });

beforeEach(async () => {
  queryClient.clear();
  usePreferences.setState(usePreferences.getInitialState());
  useAppLockStore.setState(useAppLockStore.getInitialState());
  await AsyncStorage.clear();
});

export function advanceTime(durationMs = 100): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services = createFakeDeviceServices()): Promise<DeviceServices> {
  render(<App services={services} apiUrl="https://api.sterna.test" />);
  await advanceTime();
  return services;
}

async function saveAccountCache(user: Schemas['User']): Promise<void> {
  const savedClient = createQueryClient();
  savedClient.setQueryData(['user'], user);
  savedClient.setQueryData(['assets'], [createAsset('BTC')]);
  savedClient.setQueryData(['balances'], [createBalance('BTC', '0.5')]);
  savedClient.setQueryData(['alerts'], []);
  const prices = { BTC: { price: '60000', change24h: '0', high24h: '60000', low24h: '60000' } };
  await Promise.all([
    persistQueryClientSave({ ...persistOptions, queryClient: savedClient }),
    AsyncStorage.setItem('prices', JSON.stringify({ prices, fxRates: {}, asOf: Date.now() })),
    jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS),
  ]);
}

/** Starts from a saved session and a cache with 0.5 BTC. Requests without a handler stay pending. */
export async function launchSignedInApp({
  services = createFakeDeviceServices(),
  user = createUser(),
} = {}): Promise<DeviceServices> {
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };
  await services.secureStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens));
  await saveAccountCache(user);
  mockApi.onAny().reply(() => new Promise(() => {}));
  return launchApp(services);
}

export async function openScreen(name: string, params?: object): Promise<void> {
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
  await advanceTime();
}

export function getScreenName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}

export async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** From Welcome, submits a password that the server accepts pending a second factor. */
export async function submitCredentials(): Promise<void> {
  mockApi.onPost('/auth/login').reply(403, createErrorBody('totp_required'));
  await pressButton('Sign in');
  fireEvent.changeText(screen.getByLabelText(t('auth.email.label')), 'user@sterna.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Sign in');
}
