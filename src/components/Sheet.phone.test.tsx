import { renderWithProviders } from '@test/jest/render';
import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

function renderSheet(keyboardHeight: number) {
  jest.mocked(useKeyboardState).mockReturnValue(keyboardHeight);
  renderWithProviders(
    <SafeAreaInsetsContext value={{ top: 59, right: 0, bottom: 34, left: 0 }}>
      <Sheet visible title="Rename" onClose={jest.fn()}>
        <TextField label="Name" />
      </Sheet>
    </SafeAreaInsetsContext>,
  );
  return screen.findByLabelText('Rename');
}

it('ends above the safe area', async () => {
  const dialog = await renderSheet(0);

  expect(dialog).toHaveStyle({ paddingBottom: 34 });
});

it('ends above an open keyboard', async () => {
  const dialog = await renderSheet(300);

  expect(dialog).toHaveStyle({ paddingBottom: 300 });
});
