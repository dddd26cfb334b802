import { createFakeDeviceServices } from '@test/fakes/deviceServices';
import {
  advanceTime,
  getScreenName,
  launchApp,
  launchSignedInApp,
  openScreen,
} from '@test/jest/launchApp';
import { mockApi } from '@test/jest/mockApi';
import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { endSession, startSession } from '@/stores/session';
import { navigationRef } from './navigationRef';

async function openLink(url: string) {
  act(() => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url }));
  await advanceTime();
}

function getStackNames(): string[] | undefined {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

it('opens the link that launched the app above the tabs', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('sterna://alerts');

  await launchSignedInApp();

  expect(getStackNames()).toEqual(['Tabs', 'Alerts']);
});

it('returns to the existing tabs', async () => {
  await launchSignedInApp();
  await openScreen('Profile');

  await openLink('sterna://wallet');

  expect(getStackNames()).toEqual(['Tabs']);
});

it('reads a symbol in lower case', async () => {
  await launchSignedInApp();

  await openLink('sterna://asset/btc');

  expect(navigationRef.getCurrentRoute()?.params).toEqual({ symbol: 'BTC' });
});

it('passes no query parameter to a screen', async () => {
  await launchSignedInApp();

  await openLink('sterna://activity?category=unknown');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Activity' });
  expect(navigationRef.getCurrentRoute()?.params).not.toHaveProperty('category');
});

it.each(['sterna://nft/owned', 'sterna://asset/..', 'sterna://asset/%E0%A4%A', 'sterna://send'])(
  'ignores %s',
  async (url) => {
    await launchSignedInApp();

    await openLink(url);

    expect(getScreenName()).toBe('Home');
  },
);

describe('a link that arrives while signed out', () => {
  async function signIn(options?: { isNewAccount: boolean }) {
    mockApi.onAny().reply(() => new Promise(() => {}));
    await act(() => startSession({ accessToken: 'access', refreshToken: 'refresh' }, options));
    await advanceTime();
  }

  // Signing in consumes the link, which would otherwise reach the next test.
  afterEach(() => signIn());

  it('opens no screen before sign-in', async () => {
    await launchApp();

    await openLink('sterna://alerts');

    expect(getScreenName()).toBe('Welcome');
  });

  it('opens above the tabs after sign-in', async () => {
    await launchApp();
    await openLink('sterna://asset/btc');

    await signIn();

    expect(getStackNames()).toEqual(['Tabs', 'AssetDetail']);
  });

  it('selects its tab after sign-in when it launched the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('sterna://wallet');
    await launchApp();

    await signIn();

    expect(getScreenName()).toBe('Wallet');
  });

  it('loses its query parameters', async () => {
    await launchApp();
    await openLink('sterna://nft/7?price=1');

    await signIn();

    expect(navigationRef.getCurrentRoute()?.params).toEqual({ id: '7' });
  });

  it('is ignored when it is invalid', async () => {
    await launchApp();
    await openLink('sterna://send');

    await signIn();

    expect(getScreenName()).toBe('Home');
  });

  it('opens beneath the verification of a new account', async () => {
    await launchApp();
    await openLink('sterna://alerts');

    await signIn({ isNewAccount: true });

    expect(getStackNames()).toEqual(['Tabs', 'Alerts', 'VerifyIdentity']);
  });

  it('is not opened again by a later sign-in', async () => {
    await launchApp();
    await openLink('sterna://alerts');
    await signIn();
    await act(() => endSession());

    await signIn();

    expect(getScreenName()).toBe('Home');
  });
});

it('opens a link to another coin on a new screen, so that an open form keeps its coin', async () => {
  await launchSignedInApp();
  await openScreen('AssetDetail', { symbol: 'BTC' });

  await openLink('sterna://asset/ETH');

  expect(getStackNames()).toEqual(['Tabs', 'AssetDetail', 'AssetDetail']);
});

it('opens the screen of the notification that launched the app', async () => {
  const services = createFakeDeviceServices();
  jest.mocked(services.notifications.getLaunchTap).mockResolvedValue({ link: 'nft/7' });

  await launchSignedInApp({ services });

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'NftDetail', params: { id: '7' } });
});
