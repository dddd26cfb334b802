import { mockBackButtonForTests, PHONE_PLATFORMS, setPlatformForTests } from '@test/jest/platform';
import { renderWithProviders } from '@test/jest/render';
import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const pressBackButton = mockBackButtonForTests();

async function renderSheet({ dismissible = true, keyboardHeight = 0 } = {}) {
  const onClose = jest.fn();
  jest.mocked(useKeyboardState).mockReturnValue(keyboardHeight);
  renderWithProviders(
    <SafeAreaInsetsContext value={{ top: 59, right: 0, bottom: 34, left: 0 }}>
      <Sheet visible title="Rename" dismissible={dismissible} onClose={onClose}>
        <TextField label="Name" />
      </Sheet>
    </SafeAreaInsetsContext>,
  );
  return { dialog: await screen.findByLabelText('Rename'), onClose };
}

describe.each(PHONE_PLATFORMS)('on %s', (platform) => {
  setPlatformForTests(platform);

  it('ends above the safe area', async () => {
    const { dialog } = await renderSheet();

    expect(dialog).toHaveStyle({ paddingBottom: 34 });
  });

  it('ends above an open keyboard', async () => {
    const { dialog } = await renderSheet({ keyboardHeight: 300 });

    expect(dialog).toHaveStyle({ paddingBottom: 300 });
  });
});

describe("Android's back button", () => {
  setPlatformForTests('android');

  it('closes the sheet', async () => {
    const { onClose } = await renderSheet();

    pressBackButton();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('is swallowed while a request is in flight', async () => {
    const { onClose } = await renderSheet({ dismissible: false });

    expect(pressBackButton()).toBe(true);
    expect(onClose).not.toHaveBeenCalled();
  });
});
