import { renderWithProviders } from '@test/jest/render';
import { act, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { create } from 'zustand';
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

it('does not render its modal again when the keyboard hides as it closes', async () => {
  const useTestState = create(() => ({ visible: true, keyboardHeight: 300 }));
  jest
    .mocked(useKeyboardState)
    .mockImplementation(() => useTestState((state) => state.keyboardHeight));
  function RenameSheet() {
    const visible = useTestState((state) => state.visible);
    return (
      <Sheet visible={visible} title="Rename" onClose={jest.fn()}>
        {null}
      </Sheet>
    );
  }
  const getModalProps = () => screen.UNSAFE_getByProps({ stackBehavior: 'push' }).props;
  renderWithProviders(<RenameSheet />);
  await screen.findByLabelText('Rename');
  act(() => useTestState.setState({ visible: false }));
  const closingProps = getModalProps();

  act(() => useTestState.setState({ keyboardHeight: 0 }));

  expect(getModalProps() === closingProps).toBe(true);
});
