import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { renderWithProviders } from '@test/jest/render';
import { fireEvent, screen, within } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Screen } from './Screen';
import { TextField } from './TextField';

jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView: 'KeyboardAvoidingView',
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
  KeyboardStickyView: 'KeyboardStickyView',
}));

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

function renderScreen(props: Partial<ComponentProps<typeof Screen>> = {}, tabBarHeight?: number) {
  renderWithProviders(
    <SafeAreaInsetsContext value={INSETS}>
      <BottomTabBarHeightContext value={tabBarHeight}>
        <Screen testID="screen" footer={<Button label="Save" onPress={jest.fn()} />} {...props}>
          <TextField label="Name" />
        </Screen>
      </BottomTabBarHeightContext>
    </SafeAreaInsetsContext>,
  );
}

function getKeyboardView(name: string) {
  return screen.root.find(({ type }) => type === name);
}

it('keeps its content inside the safe area', () => {
  renderScreen();

  expect(screen.getByTestId('screen')).toHaveStyle({ paddingTop: 59, paddingBottom: 34 });
});

it('leaves the bottom inset to the tab bar', () => {
  renderScreen({}, 90);

  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 0 });
});

it('moves the footer with the keyboard', () => {
  renderScreen();

  expect(within(getKeyboardView('KeyboardStickyView')).getByText('Save')).toBeOnTheScreen();
});

it('scrolls the focused field clear of the footer', () => {
  renderScreen();

  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 120 } } });

  expect(getKeyboardView('KeyboardAwareScrollView').props.bottomOffset).toBeGreaterThan(120);
});

it('keeps the footer of a list above the keyboard', () => {
  renderScreen({ scroll: false });

  expect(within(getKeyboardView('KeyboardAvoidingView')).getByText('Save')).toBeOnTheScreen();
});
