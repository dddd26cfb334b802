import { setAppState } from '@test/jest/appState';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PrivacyCover } from './PrivacyCover';

jest.mock('@react-native-community/blur', () => ({ BlurView: require('react-native').View }));

const isCovered = () => screen.queryByTestId('privacy-cover') !== null;

it('covers an inactive app on iOS only', async () => {
  render(<PrivacyCover />);

  await setAppState('inactive');

  expect(isCovered()).toBe(Platform.OS === 'ios');
});

it('uncovers the app when it becomes active', async () => {
  render(<PrivacyCover />);
  await setAppState('background');

  await setAppState('active');

  expect(isCovered()).toBe(false);
});
