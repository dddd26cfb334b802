import { createFakeDeviceServices } from '@test/fakes/deviceServices';
import {
  advanceTime,
  getScreenName,
  launchApp,
  launchSignedInApp,
  openScreen,
} from '@test/jest/launchApp';
import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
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

it('ignores a link while signed out', async () => {
  await launchApp();

  await openLink('sterna://alerts');

  expect(getScreenName()).toBe('Welcome');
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
