import { setPlatformForTests } from '@test/jest/platform';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { PrivacyCover } from './PrivacyCover';

jest.mock('@react-native-community/blur', () => ({ BlurView: require('react-native').View }));

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state));
}

describe('on ios', () => {
  setPlatformForTests('ios');

  it('covers the screen when the app becomes inactive', () => {
    AppState.currentState = 'active';
    render(<PrivacyCover />);
    setAppState('inactive');

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });

  it('uncovers the screen when the app becomes active', () => {
    AppState.currentState = 'background';
    render(<PrivacyCover />);
    setAppState('active');

    expect(screen.queryByTestId('privacy-cover')).toBeNull();
  });
});

describe('on android', () => {
  setPlatformForTests('android');

  it('renders nothing in the background', () => {
    AppState.currentState = 'background';
    render(<PrivacyCover />);

    expect(screen.toJSON()).toBeNull();
  });
});
