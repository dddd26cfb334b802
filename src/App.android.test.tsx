import { setAppState } from '@test/jest/appState';
import { pressBackButton } from '@test/jest/backButton';
import {
  getScreenName,
  launchApp,
  launchSignedInApp,
  openScreen,
  pressButton,
  submitCredentials,
} from '@test/jest/launchApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { setPreferences } from '@/stores';

describe('the back button', () => {
  it('returns to the previous screen', async () => {
    await launchSignedInApp();
    await openScreen('Profile');

    await pressBackButton();

    expect(getScreenName()).toBe('Home');
  });

  it('is not taken by a sheet that was open before a link opened another screen', async () => {
    await launchSignedInApp();
    await openScreen('Profile');
    await pressButton('Sign out');
    await openScreen('Alerts');

    await pressBackButton();

    expect(getScreenName()).toBe('Profile');
  });

  it('leaves the app from Home', async () => {
    await launchSignedInApp();

    expect(await pressBackButton()).toEqual({ hasExited: true });
  });

  it('returns to the previous step of a form', async () => {
    await launchApp();
    await submitCredentials();
    expect(screen.queryByLabelText('Password')).toBeNull();

    await pressBackButton();

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await launchApp();
    await openScreen('SignUp');
    fireEvent.changeText(screen.getByLabelText(t('auth.email.label')), 'user@sterna.test');

    await pressBackButton();

    expect(await screen.findByText('Leave this screen?')).toBeOnTheScreen();
  });

  it('leaves a locked app', async () => {
    const { biometrics } = await launchSignedInApp();
    await openScreen('Profile');
    jest.mocked(biometrics.authenticate).mockResolvedValue(false);
    await act(async () => setPreferences({ appLockTimeoutMs: 0 }));

    expect(await pressBackButton()).toEqual({ hasExited: true });
  });
});

// The JavaScript runtime outlives the activity, as after a change of the system's font size.
it('lifts the app lock when the activity is recreated in the background', async () => {
  setPreferences({ appLockTimeoutMs: 60_000 });
  const services = await launchSignedInApp();
  await setAppState('background');
  screen.unmount();

  await setAppState('active');
  await launchApp(services);

  expect(screen.getByTestId('total-balance')).toBeOnTheScreen();
});
